import { completeCheckIn } from '~/features/blocker/blockerActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { DEFAULT_DATA } from '~/state/storageCatalog';

import { IN_WINDOW, launchBlocker } from './launchBlocker';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

async function advancePastTimeout(device) {
  await jest.advanceTimersByTimeAsync(0);
  device.clock.advanceBy(10_000);
  await jest.runAllTimersAsync();
}

describe('failing framework', () => {
  it('lifts the shield outside a window although its monitors are refused', async () => {
    const device = await launchBlocker('fake');
    device.screenTime.startMonitor = () => Promise.reject(new Error('startMonitor failed'));

    await device.saveConfig({ mode: 'hard' });

    expect(device.screenTime.isShieldActive()).toBe(false);
  });

  it('keeps a credit, and opens the apps at the next launch', async () => {
    const device = await launchBlocker('fake');
    device.screenTime.isFailing = true;
    await device.completeCheckIn();
    expect(device.screenTime.isShieldActive()).toBe(true);

    device.screenTime.isFailing = false;
    await device.relaunchApp();

    expect(await device.simulateUsage(60)).toBe(15);
  });

  it('keeps debiting through the previous monitor if the new one is refused', async () => {
    const device = await launchBlocker('fake', { balanceMinutes: 5 });
    device.screenTime.isFailing = true;
    await device.completeCheckIn();

    await device.simulateUsage(3);

    expect(device.getBalanceSeconds()).toBe(1020);
  });

  it('shields a positive balance that no monitor can count', async () => {
    const device = await launchBlocker('native', { balanceMinutes: 5 });
    device.screenTime.dropMonitors();
    jest.spyOn(device.screenTime, 'startMonitoring').mockRejectedValue(new Error('unauthorized'));

    await reconcileState(device.app);

    expect(device.screenTime.isShieldActive()).toBe(true);
    expect(device.getState().stepErrors.blocker).toBe('Error: unauthorized');
  });

  it.each([
    ['a monitor is refused', 'startMonitoring', () => Promise.reject(new Error('unauthorized'))],
    ['the shield stays active', 'resetBlocks', () => undefined],
  ])('does not consume the escape if %s', async (_, functionName, implementation) => {
    const device = await launchBlocker('native', IN_WINDOW);
    jest.spyOn(device.screenTime, functionName).mockImplementationOnce(implementation);

    expect(await device.openEscapeHatch()).toBe('failed');

    expect(device.screenTime.isShieldActive()).toBe(true);
    expect(device.screenTime.getActivities()).toHaveLength(5);
    expect(await device.openEscapeHatch()).toBe('opened');
  });
});

describe('hanging framework', () => {
  async function checkInUntilTimeout() {
    const device = await launchBlocker('native');
    const resumeStarts = device.screenTime.suspendMonitorStarts();
    completeCheckIn(device.app);
    await advancePastTimeout(device);
    return { device, resumeStarts };
  }

  it('stores the credit', async () => {
    const { device } = await checkInUntilTimeout();

    expect(JSON.parse(device.storage.getItem('earnLedger'))).toMatchObject([{ deltaSeconds: 900 }]);
  });

  it('reports the timeout', async () => {
    const { device } = await checkInUntilTimeout();

    expect(device.getState().stepErrors.blocker).toMatch(/^TimeoutError/);
  });

  it('opens the apps on the two monitors of one session once it responds', async () => {
    const { device, resumeStarts } = await checkInUntilTimeout();

    resumeStarts();
    await jest.runAllTimersAsync();

    expect(device.screenTime.getActivities()).toHaveLength(2);
    expect(await device.simulateUsage(60)).toBe(15);
  });

  it('restores nothing if it responds after the data was erased', async () => {
    const { device, resumeStarts } = await checkInUntilTimeout();
    device.app.store.setState(DEFAULT_DATA);
    await device.app.services.blockEnforcer.clearAll();

    resumeStarts();
    await jest.runAllTimersAsync();

    expect(device.screenTime.getActivities()).toEqual([]);
    expect(device.getState().usageSession).toBeNull();
  });

  it('does not consume an escape that it starts after the timeout', async () => {
    const device = await launchBlocker('native', IN_WINDOW);
    const resumeStarts = device.screenTime.suspendMonitorStarts();
    const result = device.openEscapeHatch();
    await advancePastTimeout(device);

    resumeStarts();
    await jest.runAllTimersAsync();

    expect(await result).toBe('failed');
    expect(device.getState().escapeUses).toEqual([]);
    expect(device.screenTime.isShieldActive()).toBe(true);
  });

  it('stores no escape if the data is erased while its monitors start', async () => {
    const device = await launchBlocker('native', IN_WINDOW);
    const resumeStarts = device.screenTime.suspendMonitorStarts();
    const result = device.openEscapeHatch();
    await jest.advanceTimersByTimeAsync(0);
    device.app.store.setState(DEFAULT_DATA);

    resumeStarts();

    expect(await result).toBe('refused');
    expect(device.getState().escapeUses).toEqual([]);
  });

  it('restores no escape if the data is erased while the shield lifts', async () => {
    const device = await launchBlocker('fake', IN_WINDOW);
    const { unshield } = device.screenTime;
    device.screenTime.unshield = () => {
      device.app.store.setState(DEFAULT_DATA);
      return unshield();
    };

    await device.openEscapeHatch();

    expect(device.getState().escapeUses).toEqual([]);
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
    const device = await launchBlocker('native');
    const { blockConfig } = device.getState();

    await expect(device.saveConfig(changes)).rejects.toMatchObject({ name: 'ZodError' });

    expect(device.getState().blockConfig).toBe(blockConfig);
    expect(device.screenTime.listShieldedApps()).toEqual(['feed', 'clips']);
  });
});

describe('interrupted write', () => {
  it('debits no minute again if the ledger was written and the session was not', async () => {
    const device = await launchBlocker('native', { balanceMinutes: 15 });
    const sessionJson = device.storage.getItem('usageSession');
    await device.simulateUsage(3);
    device.storage.setItem('usageSession', sessionJson);

    await device.relaunchApp();

    expect(device.getBalanceSeconds()).toBe(720);
  });
});
