import * as fc from 'fast-check';

import { reconcileState } from '~/features/reconcile/reconcileState';
import { findWindowDate } from '~test/unit/referenceRules';

import { ENFORCERS, launchBlocker } from './launchBlocker';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 30 };

function buildCommand(type, value = fc.constant(null)) {
  return fc.record({ type: fc.constant(type), value });
}

const configChanges = fc.oneof(
  fc.record({ mode: fc.constantFrom('earn', 'hard') }),
  fc.record({ selectionToken: fc.constantFrom('feed', 'news,chat', null) }),
  fc.record({ minutesPerCheckIn: fc.integer({ min: 5, max: 60 }) }),
  fc.record({ weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }) }),
  fc.record({
    windowStart: fc.constantFrom('00:00', '09:00', '12:10', '22:00'),
    windowEnd: fc.constantFrom('07:00', '08:59', '12:25', '23:59'),
  }),
);

const USER_COMMANDS = [
  buildCommand('checkIn'),
  buildCommand('usage', fc.integer({ min: 1, max: 25 })),
  buildCommand('edit', configChanges),
  buildCommand('escape'),
  buildCommand('terminate'),
  buildCommand('relaunch'),
  buildCommand(
    'elapse',
    fc.oneof(
      fc.nat(900),
      fc.nat(30).map((hours) => hours * 3600),
    ),
  ),
];

const FAULT_COMMANDS = [
  buildCommand('delivery', fc.constantFrom('once', 'lost', 'repeated')),
  buildCommand('earlyThresholds'),
  buildCommand('dropMonitors'),
  buildCommand('elapse', fc.constant(8 * 86_400)),
];

function sumSeconds(entries) {
  return entries.reduce((sum, entry) => sum + entry.deltaSeconds, 0);
}

/** States the rules independently of src/domain. */
function isShieldExpected({ blockConfig, escapeUses }, balanceSeconds, now) {
  if (blockConfig.selectionToken === null) return false;
  if (blockConfig.mode === 'earn') return balanceSeconds === 0;

  const windowDate = findWindowDate(blockConfig, now);
  const isEscaped = escapeUses.some(
    (escapeUse) => escapeUse.windowDate === windowDate && now - new Date(escapeUse.at) < 600_000,
  );
  return windowDate !== null && !isEscaped;
}

/** Runs `commands`, and calls `assertState(device, model)` after each. */
async function runCommands(enforcer, mode, commands, assertState) {
  const device = await launchBlocker(enforcer, { mode, windowStart: '12:00' });
  const model = { isAppRunning: true, balanceSeconds: 0, launchedAt: device.clock.getNow() };
  const handlers = {
    async checkIn() {
      const creditSeconds = device.getState().blockConfig.minutesPerCheckIn * 60;
      model.balanceSeconds = Math.min(10_800, model.balanceSeconds + creditSeconds);
      await device.completeCheckIn();
    },
    async usage(maxMinutes) {
      const { blockConfig } = device.getState();
      const minuteCount = await device.simulateUsage(maxMinutes);
      if (blockConfig.mode === 'earn' && blockConfig.selectionToken !== null) {
        model.balanceSeconds -= minuteCount * 60;
      }
    },
    edit: device.saveConfig,
    escape: () => device.openEscapeHatch(),
    terminate() {
      device.terminateApp();
      model.isAppRunning = false;
    },
    async relaunch() {
      await device.relaunchApp();
      Object.assign(model, { isAppRunning: true, launchedAt: device.clock.getNow() });
    },
    elapse: (seconds) => device.clock.advanceBy(seconds * 1000),
    delivery: device.screenTime.setCallbackDelivery,
    earlyThresholds: device.screenTime.fireThresholdsEarly,
    dropMonitors: device.screenTime.dropMonitors,
  };

  for (const { type, value } of [...commands, { type: 'relaunch' }]) {
    if (!model.isAppRunning && ['checkIn', 'edit', 'escape'].includes(type)) {
      await handlers.relaunch();
    }
    await device.runAndWait(() => handlers[type](value));
    await assertState(device, model);
  }
}

function assertProperty(enforcer, commandArbitraries, assertState) {
  const commandLists = fc.array(fc.oneof(...commandArbitraries), { maxLength: 60, size: 'max' });
  return fc.assert(
    fc.asyncProperty(fc.constantFrom('earn', 'hard'), commandLists, (mode, commands) =>
      runCommands(enforcer, mode, commands, assertState),
    ),
    PROPERTY_OPTIONS,
  );
}

describe.each(ENFORCERS)('random commands on the %s enforcer', (enforcer) => {
  it('debits exactly the minutes used, and shields by the rules even with the app terminated', async () => {
    await assertProperty(enforcer, USER_COMMANDS, (device, model) => {
      const now = device.clock.getNow();
      // A usage monitor has at least 94 hours left at a launch, and shields when it expires.
      const canMonitorBeExpired = !model.isAppRunning && now - model.launchedAt >= 94 * 3_600_000;

      expect(model.balanceSeconds).toBeGreaterThanOrEqual(0);
      if (model.isAppRunning) {
        expect(sumSeconds(device.getState().earnLedger)).toBe(model.balanceSeconds);
      }
      if (!canMonitorBeExpired) {
        expect(device.screenTime.isShieldActive()).toBe(
          isShieldExpected(device.getState(), model.balanceSeconds, now),
        );
      }
    });
  });

  it('has valid records and the expected shield after reconcileState, despite faulty callbacks', async () => {
    await assertProperty(enforcer, [...USER_COMMANDS, ...FAULT_COMMANDS], async (device, model) => {
      if (!model.isAppRunning) return;
      await reconcileState(device.app);
      const state = device.getState();
      const { earnLedger, escapeUses, stepErrors } = state;
      const balanceSeconds = sumSeconds(earnLedger);

      expect(stepErrors.blocker).toBeUndefined();
      expect(balanceSeconds).toBeGreaterThanOrEqual(0);
      expect(balanceSeconds).toBeLessThanOrEqual(10_800);
      expect(new Set(earnLedger.map(({ id }) => id)).size).toBe(earnLedger.length);
      expect(new Set(escapeUses.map(({ windowDate }) => windowDate)).size).toBe(escapeUses.length);
      expect(device.screenTime.isShieldActive()).toBe(
        isShieldExpected(state, balanceSeconds, device.clock.getNow()),
      );
    });
  });
});
