import { completeCheckIn, saveBlockConfig } from '~/features/blocker/blockerActions';
import { selectBalanceSeconds } from '~/features/blocker/blockerSelectors';
import { openEscapeHatch } from '~/features/blocker/escape/openEscapeHatch';
import { createNativeBlockEnforcer } from '~/services/native/screenTime/nativeBlockEnforcer';
import { buildBlockConfig, buildLedgerEntry } from '~test/builders/blockerBuilders';
import { createFakeServices } from '~test/fakes/fakeServices';
import { createFakeDeviceActivity } from '~test/fakes/libraries/fakeDeviceActivity';
import { launchApp, waitUntilIdle } from '~test/launchApp';

/** `native` is the real adapter on a fake of its library. `fake` is FakeBlockEnforcer. */
export const ENFORCERS = ['native', 'fake'];

/** The options of a launch inside a Hard Block window. */
export const IN_WINDOW = { mode: 'hard', now: '2027-01-11T23:00' };

/** Launches the app on Monday 11 January 2027. `config` overrides buildBlockConfig(). */
export async function launchBlocker(
  enforcer,
  { now = '2027-01-11T12:00:00', balanceMinutes = 0, ...config } = {},
) {
  const earnLedger = balanceMinutes > 0 ? [buildLedgerEntry(balanceMinutes)] : [];
  const services = createFakeServices({
    now,
    data: { blockConfig: buildBlockConfig(config), earnLedger },
  });
  const { clock } = services;
  const screenTime =
    enforcer === 'native' ? createFakeDeviceActivity(clock) : services.blockEnforcer;

  async function runAndWait(action) {
    const result = await action();
    await waitUntilIdle(device.app);
    return result;
  }

  const device = {
    app: null,
    clock,
    screenTime,
    storage: services.storage,
    runAndWait,
    getState: () => device.app.store.getState(),
    getBalanceSeconds: () => selectBalanceSeconds(device.getState()),
    terminateApp: () => device.app?.terminate(),
    async relaunchApp() {
      device.terminateApp();
      const blockEnforcer =
        enforcer === 'native' ? createNativeBlockEnforcer(screenTime, clock) : screenTime;
      device.app = await launchApp({ ...services, blockEnforcer });
    },
    completeCheckIn: () => runAndWait(() => completeCheckIn(device.app)),
    saveConfig: (changes) => runAndWait(() => saveBlockConfig(device.app, changes)),
    openEscapeHatch: (reason = 'Need the address') =>
      runAndWait(() => openEscapeHatch(device.app, reason)),
    /**
     * Uses a selected app until it is shielded, for at most `maxMinutes`. Returns the minutes used.
     */
    async simulateUsage(maxMinutes) {
      let minuteCount = 0;
      while (minuteCount < maxMinutes && (await runAndWait(screenTime.simulateUsageMinute))) {
        minuteCount += 1;
      }
      return minuteCount;
    },
    /** Moves the clock to each of `times`, and returns whether the shield was active at each. */
    sampleShield: (...times) =>
      times.map((time) => {
        clock.jumpTo(time);
        return screenTime.isShieldActive();
      }),
  };
  await device.relaunchApp();
  return device;
}
