import { enablePermissions } from '~/features/permissions/requestPermissions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { createNativeBlockEnforcer } from '~/services/native/screenTime/nativeBlockEnforcer';
import { createFakeClock } from '~test/fakes/fakeClock';
import {
  AUTHORIZATION_STATUS,
  createFakeDeviceActivity,
} from '~test/fakes/libraries/fakeDeviceActivity';

import { IN_WINDOW, launchBlocker } from './launchBlocker';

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
    const device = await launchBlocker('native', IN_WINDOW);
    device.terminateApp();
    device.screenTime.setAuthorizationStatus(AUTHORIZATION_STATUS.notDetermined);

    await device.relaunchApp();
    expect(device.getState().permissions.screenTime).toBe('granted');

    await device.runAndWait(() => device.clock.advanceBy(2500));
    expect(device.getState().permissions.screenTime).toBe('undetermined');
  });

  it('updates the store when it is revoked while the app runs', async () => {
    const device = await launchBlocker('native');

    await device.runAndWait(() =>
      device.screenTime.setAuthorizationStatus(AUTHORIZATION_STATUS.denied),
    );

    expect(device.getState().permissions.screenTime).toBe('denied');
  });

  it('enforces the saved settings after a revoked permission is requested again', async () => {
    const device = await launchBlocker('native', IN_WINDOW);
    device.screenTime.setAuthorizationStatus(AUTHORIZATION_STATUS.denied);

    await device.runAndWait(() => enablePermissions(device.app, ['screenTime']));
    device.terminateApp();

    expect(device.sampleShield('2027-01-11T23:00', '2027-01-12T07:00')).toEqual([true, false]);
  });
});

describe('shield', () => {
  it('covers only the new selection after a change', async () => {
    const device = await launchBlocker('native');

    await device.saveConfig({ selectionToken: 'news' });

    expect(device.screenTime.listShieldedApps()).toEqual(['news']);
  });

  it('rejects if iOS shields nothing', async () => {
    const { enforcer } = createEnforcer();
    await enforcer.applySelection(Array.from({ length: 51 }, (_, index) => `app${index}`).join());

    await expect(enforcer.shield()).rejects.toThrow('unshielded');
  });

  it('shows the check-in credit in Earn mode', async () => {
    const device = await launchBlocker('native');

    await device.saveConfig({ minutesPerCheckIn: 20 });

    expect(device.screenTime.userDefaults.get('shieldConfiguration')).toMatchObject({
      subtitle: 'Open Daymark and check in to earn 20 minutes.',
      backgroundColor: { red: 16, green: 66, blue: 63 },
    });
  });

  it('shows the window end in Hard Block mode', async () => {
    const device = await launchBlocker('native', IN_WINDOW);

    expect(device.screenTime.userDefaults.get('shieldConfiguration')).toMatchObject({
      title: 'Blocked until 7:00 AM',
      backgroundColor: { red: 23, green: 27, blue: 63 },
    });
  });
});

describe('monitors', () => {
  async function stopFirstOfTwoMonitors() {
    const { library, enforcer } = createEnforcer();
    await enforcer.applySelection('feed');
    await enforcer.startMonitor(buildMonitor('usage-1'));
    await enforcer.startMonitor(buildMonitor('usage-10'));
    library.simulateUsageMinute();
    await enforcer.stopMonitor('usage-1');
    return enforcer;
  }

  it('does not run the end action of a stopped monitor', async () => {
    const enforcer = await stopFirstOfTwoMonitors();

    expect(enforcer.isShieldActive()).toBe(false);
  });

  it('discards the reports of a stopped monitor', async () => {
    const enforcer = await stopFirstOfTwoMonitors();

    expect(enforcer.listUsageReports('usage-1')).toEqual([]);
  });

  it('keeps the reports of a monitor whose id starts with that of a stopped one', async () => {
    const enforcer = await stopFirstOfTwoMonitors();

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
    const device = await launchBlocker('native');
    const keyCounts = [];

    for (let count = 0; count < 4; count += 1) {
      await device.completeCheckIn();
      await device.simulateUsage(15);
      keyCounts.push(device.screenTime.userDefaults.size);
    }

    expect(keyCounts).toEqual([6, 6, 6, 6]);
  });

  it('ignores an early end callback of an escape', async () => {
    const device = await launchBlocker('native', IN_WINDOW);
    await device.openEscapeHatch();
    device.terminateApp();
    const activityName = device.screenTime
      .getActivities()
      .find((name) => name.startsWith('escape'));

    device.screenTime.runExtension(activityName, 'intervalDidEnd');

    expect(await device.simulateUsage(60)).toBe(10);
  });

  it('repairs an early end callback of a window at the next launch', async () => {
    const device = await launchBlocker('native', IN_WINDOW);
    device.terminateApp();
    device.screenTime.runExtension(device.screenTime.getActivities()[0], 'intervalDidEnd');
    expect(device.screenTime.isShieldActive()).toBe(false);

    await device.relaunchApp();

    expect(device.screenTime.isShieldActive()).toBe(true);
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
    const device = await launchBlocker('native', options);
    const writeSpies = WRITE_FUNCTION_NAMES.map((name) => jest.spyOn(device.screenTime, name));
    device.clock.advanceBy(600_000);

    await reconcileState(device.app);
    await device.relaunchApp();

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
