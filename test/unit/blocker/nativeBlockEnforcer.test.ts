import { enablePermissions } from '~/features/permissions/requestPermissions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { createNativeBlockEnforcer } from '~/services/native/screenTime/nativeBlockEnforcer';
import { createFakeClock } from '~test/fakes/fakeClock';
import {
  AUTHORIZATION_STATUS,
  createFakeDeviceActivity,
} from '~test/fakes/libraries/fakeDeviceActivity';

import { launchBlocker } from './launchBlocker';

const IN_WINDOW = { mode: 'hard', now: '2027-01-11T23:00' };
const WRITE_FUNCTION_NAMES = [
  'blockSelection',
  'resetBlocks',
  'startMonitoring',
  'stopMonitoring',
  'userDefaultsSet',
  'userDefaultsClearWithPrefix',
];

function createEnforcer() {
  const clock = createFakeClock('2027-01-11T12:00');
  const library = createFakeDeviceActivity(clock);
  return { library, enforcer: createNativeBlockEnforcer(library, clock) };
}

function buildMonitor(id, end = '2027-01-11T13:00') {
  return {
    id,
    schedule: { kind: 'dated', start: new Date('2027-01-11T12:00'), end: new Date(end) },
    startActions: [],
    endActions: [{ type: 'shield' }],
    thresholds: [{ minute: 1, actions: [] }],
  };
}

describe('permission', () => {
  it.each([
    ['approved', 'granted'],
    ['denied', 'denied'],
  ])('resolves a prompt that ends in %s to %s', async (status, expected) => {
    const { library, enforcer } = createEnforcer();
    library.promptResult = AUTHORIZATION_STATUS[status];

    expect(await enforcer.requestPermission()).toBe(expected);
  });

  it('is granted with the status approvedWithDataAccess', () => {
    const { library, enforcer } = createEnforcer();

    library.setAuthorizationStatus(3);

    expect(enforcer.getPermission()).toBe('granted');
  });

  it('rejects if the request fails without a denial', async () => {
    const { library, enforcer } = createEnforcer();
    library.promptResult = AUTHORIZATION_STATUS.notDetermined;

    await expect(enforcer.requestPermission()).rejects.toThrow('FamilyControlsError');
  });

  it('stays granted for 2.5 s while iOS loads the status after a launch', async () => {
    const phone = await launchBlocker('native', IN_WINDOW);
    phone.terminateApp();
    phone.screenTime.setAuthorizationStatus(AUTHORIZATION_STATUS.notDetermined);

    await phone.relaunchApp();
    expect(phone.getState().permissions.screenTime).toBe('granted');

    await phone.runAndWait(() => phone.clock.advanceBy(2500));
    expect(phone.getState().permissions.screenTime).toBe('undetermined');
  });

  it('is noticed when it is revoked while the app runs', async () => {
    const phone = await launchBlocker('native');

    await phone.runAndWait(() =>
      phone.screenTime.setAuthorizationStatus(AUTHORIZATION_STATUS.denied),
    );

    expect(phone.getState().permissions.screenTime).toBe('denied');
  });

  it('enforces the saved settings after a revoked permission is requested again', async () => {
    const phone = await launchBlocker('native', IN_WINDOW);
    phone.screenTime.setAuthorizationStatus(AUTHORIZATION_STATUS.denied);

    await phone.runAndWait(() => enablePermissions(phone.app, ['screenTime']));
    phone.terminateApp();

    expect(phone.sampleShield('2027-01-11T23:00', '2027-01-12T07:00')).toEqual([true, false]);
  });
});

describe('shield', () => {
  it('covers only the new selection after a change', async () => {
    const phone = await launchBlocker('native');

    await phone.saveConfig({ selectionToken: 'news' });

    expect(phone.screenTime.listShieldedApps()).toEqual(['news']);
  });

  it('rejects if iOS shields nothing', async () => {
    const { enforcer } = createEnforcer();
    await enforcer.applySelection(Array.from({ length: 51 }, (_, index) => `app${index}`).join());

    await expect(enforcer.shield()).rejects.toThrow('unshielded');
  });

  it('says how it lifts in Earn mode', async () => {
    const phone = await launchBlocker('native');

    await phone.saveConfig({ minutesPerCheckIn: 20 });

    expect(phone.screenTime.userDefaults.get('shieldConfiguration')).toMatchObject({
      subtitle: 'Open Daymark and check in to earn 20 minutes.',
      backgroundColor: { red: 16, green: 66, blue: 63 },
    });
  });

  it('says when it lifts in Hard Block mode', async () => {
    const phone = await launchBlocker('native', IN_WINDOW);

    expect(phone.screenTime.userDefaults.get('shieldConfiguration')).toMatchObject({
      title: 'Blocked until 7:00 AM',
      backgroundColor: { red: 23, green: 27, blue: 63 },
    });
  });
});

describe('monitors', () => {
  it('stops a monitor without its end action, and keeps one whose id has the same prefix', async () => {
    const { library, enforcer } = createEnforcer();
    await enforcer.applySelection('feed');
    await enforcer.startMonitor(buildMonitor('usage-1'));
    await enforcer.startMonitor(buildMonitor('usage-10'));
    library.simulateUsageMinute();

    await enforcer.stopMonitor('usage-1');

    expect(enforcer.isShieldActive()).toBe(false);
    expect(enforcer.listUsageReports('usage-1')).toEqual([]);
    expect(enforcer.listUsageReports('usage-10')).toEqual([
      { minute: 1, reportedAt: new Date('2027-01-11T12:01') },
    ]);
  });

  it('stores no action of a monitor that iOS refuses', async () => {
    const { library, enforcer } = createEnforcer();
    await enforcer.applySelection('feed');

    await expect(enforcer.startMonitor(buildMonitor('usage', '2027-01-11T12:14'))).rejects.toThrow(
      'intervalTooShort',
    );

    expect([...library.userDefaults.keys()]).toEqual(['selection_chosenApps']);
  });

  it('does not accumulate stored values over check-ins', async () => {
    const phone = await launchBlocker('native');
    const keyCounts = [];

    for (let count = 0; count < 4; count += 1) {
      await phone.completeCheckIn();
      await phone.simulateUsage(15);
      keyCounts.push(phone.screenTime.userDefaults.size);
    }

    expect(keyCounts).toEqual([6, 6, 6, 6]);
  });

  it('ignores an early end callback of an escape', async () => {
    const phone = await launchBlocker('native', IN_WINDOW);
    await phone.openEscapeHatch();
    phone.terminateApp();
    const activityName = phone.screenTime.getActivities().find((name) => name.startsWith('escape'));

    phone.screenTime.runExtension(activityName, 'intervalDidEnd');

    expect(await phone.simulateUsage(60)).toBe(10);
  });

  it('repairs an early end callback of a window at the next launch', async () => {
    const phone = await launchBlocker('native', IN_WINDOW);
    phone.terminateApp();
    phone.screenTime.runExtension(phone.screenTime.getActivities()[0], 'intervalDidEnd');
    expect(phone.screenTime.isShieldActive()).toBe(false);

    await phone.relaunchApp();

    expect(phone.screenTime.isShieldActive()).toBe(true);
  });
});

describe.each([
  ['no selection', { selectionToken: null }],
  ['a balance of 0', {}],
  ['a positive balance', { balanceMinutes: 15 }],
  ['an upcoming window', { mode: 'hard' }],
  ['an active window', IN_WINDOW],
])('with %s', (_, options) => {
  it('writes nothing when there is nothing to repair', async () => {
    const phone = await launchBlocker('native', options);
    const writeSpies = WRITE_FUNCTION_NAMES.map((name) => jest.spyOn(phone.screenTime, name));
    phone.clock.advanceBy(600_000);

    await reconcileState(phone.app);
    await phone.relaunchApp();

    expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  it('leaves no monitor, shield or stored value after clearAll', async () => {
    const { app, screenTime } = await launchBlocker('native', options);
    app.terminate();

    await app.services.blockEnforcer.clearAll();

    expect(screenTime.getActivities()).toEqual([]);
    expect(screenTime.isShieldActive()).toBe(false);
    expect(screenTime.userDefaults.size).toBe(0);
  });
});
