import { completeCheckIn } from '~/features/blocker/blockerActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { DEFAULT_DATA } from '~/state/storageCatalog';

import { launchBlocker } from './launchBlocker';

const IN_WINDOW = { mode: 'hard', now: '2027-01-11T23:00' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function advancePastTimeout(phone) {
  await jest.advanceTimersByTimeAsync(0);
  phone.clock.advanceBy(10_000);
  await jest.runAllTimersAsync();
}

describe('failing framework', () => {
  it('lifts the shield outside a window although its monitors are refused', async () => {
    const phone = await launchBlocker('fake');
    phone.screenTime.startMonitor = () => Promise.reject(new Error('startMonitor failed'));

    await phone.saveConfig({ mode: 'hard' });

    expect(phone.screenTime.isShieldActive()).toBe(false);
  });

  it('keeps a credit, and opens the apps at the next launch', async () => {
    const phone = await launchBlocker('fake');
    phone.screenTime.isFailing = true;
    await phone.completeCheckIn();
    expect(phone.screenTime.isShieldActive()).toBe(true);

    phone.screenTime.isFailing = false;
    await phone.relaunchApp();

    expect(await phone.simulateUsage(60)).toBe(15);
  });

  it('keeps debiting through the previous monitor if the new one is refused', async () => {
    const phone = await launchBlocker('fake', { balanceMinutes: 5 });
    phone.screenTime.isFailing = true;
    await phone.completeCheckIn();

    await phone.simulateUsage(3);

    expect(phone.getBalanceSeconds()).toBe(1020);
  });

  it('shields a positive balance that no monitor can count', async () => {
    const phone = await launchBlocker('native', { balanceMinutes: 5 });
    phone.screenTime.dropMonitors();
    jest.spyOn(phone.screenTime, 'startMonitoring').mockRejectedValue(new Error('unauthorized'));

    await reconcileState(phone.app);

    expect(phone.screenTime.isShieldActive()).toBe(true);
    expect(phone.getState().stepErrors.blocker).toBe('Error: unauthorized');
  });

  it.each([
    ['a monitor is refused', 'startMonitoring', () => Promise.reject(new Error('unauthorized'))],
    ['the shield stays active', 'resetBlocks', () => undefined],
  ])('does not consume the escape if %s', async (_, functionName, implementation) => {
    const phone = await launchBlocker('native', IN_WINDOW);
    jest.spyOn(phone.screenTime, functionName).mockImplementationOnce(implementation);

    expect(await phone.openEscapeHatch()).toBe('failed');

    expect(phone.screenTime.isShieldActive()).toBe(true);
    expect(phone.screenTime.getActivities()).toHaveLength(5);
    expect(await phone.openEscapeHatch()).toBe('opened');
  });
});

describe('hanging framework', () => {
  async function checkInUntilTimeout() {
    const phone = await launchBlocker('native');
    const resumeStarts = phone.screenTime.suspendMonitorStarts();
    completeCheckIn(phone.app);
    await advancePastTimeout(phone);
    return { phone, resumeStarts };
  }

  it('stores the credit and reports the timeout', async () => {
    const { phone } = await checkInUntilTimeout();

    expect(JSON.parse(phone.storage.getItem('earnLedger'))).toMatchObject([{ deltaSeconds: 900 }]);
    expect(phone.getState().stepErrors.blocker).toMatch(/^TimeoutError/);
  });

  it('opens the apps on the two monitors of one session once it responds', async () => {
    const { phone, resumeStarts } = await checkInUntilTimeout();

    resumeStarts();
    await jest.runAllTimersAsync();

    expect(phone.screenTime.getActivities()).toHaveLength(2);
    expect(await phone.simulateUsage(60)).toBe(15);
  });

  it('restores nothing if it responds after the data was erased', async () => {
    const { phone, resumeStarts } = await checkInUntilTimeout();
    phone.app.store.setState(DEFAULT_DATA);
    await phone.app.services.blockEnforcer.clearAll();

    resumeStarts();
    await jest.runAllTimersAsync();

    expect(phone.screenTime.getActivities()).toEqual([]);
    expect(phone.getState().usageSession).toBeNull();
  });

  it('does not consume an escape that it starts after the timeout', async () => {
    const phone = await launchBlocker('native', IN_WINDOW);
    const resumeStarts = phone.screenTime.suspendMonitorStarts();
    const result = phone.openEscapeHatch();
    await advancePastTimeout(phone);

    resumeStarts();
    await jest.runAllTimersAsync();

    expect(await result).toBe('failed');
    expect(phone.getState().escapeUses).toEqual([]);
    expect(phone.screenTime.isShieldActive()).toBe(true);
  });

  it('stores no escape if the data is erased while its monitors start', async () => {
    const phone = await launchBlocker('native', IN_WINDOW);
    const resumeStarts = phone.screenTime.suspendMonitorStarts();
    const result = phone.openEscapeHatch();
    await jest.advanceTimersByTimeAsync(0);
    phone.app.store.setState(DEFAULT_DATA);

    resumeStarts();

    expect(await result).toBe('refused');
    expect(phone.getState().escapeUses).toEqual([]);
  });

  it('restores no escape if the data is erased while the shield lifts', async () => {
    const phone = await launchBlocker('fake', IN_WINDOW);
    const { unshield } = phone.screenTime;
    phone.screenTime.unshield = () => {
      phone.app.store.setState(DEFAULT_DATA);
      return unshield();
    };

    await phone.openEscapeHatch();

    expect(phone.getState().escapeUses).toEqual([]);
  });
});

describe('invalid settings', () => {
  it.each([
    { minutesPerCheckIn: 4 },
    { minutesPerCheckIn: 61 },
    { windowEnd: '22:14' },
    { weekdays: [] },
    { selectionToken: 'news', appCount: 51 },
  ])('rejects %j and keeps the previous settings enforced', async (changes) => {
    const phone = await launchBlocker('native');
    const { blockConfig } = phone.getState();

    await expect(phone.saveConfig(changes)).rejects.toMatchObject({ name: 'ZodError' });

    expect(phone.getState().blockConfig).toBe(blockConfig);
    expect(phone.screenTime.listShieldedApps()).toEqual(['feed', 'clips']);
  });
});

describe('interrupted write', () => {
  it('debits no minute again if the ledger was written and the session was not', async () => {
    const phone = await launchBlocker('native', { balanceMinutes: 15 });
    const sessionJson = phone.storage.getItem('usageSession');
    await phone.simulateUsage(3);
    phone.storage.setItem('usageSession', sessionJson);

    await phone.relaunchApp();

    expect(phone.getBalanceSeconds()).toBe(720);
  });
});
