import assert from 'node:assert/strict';

import { deleteAlarm, saveAlarm, setAlarmEnabled } from '~/features/alarms/alarmActions';
import { completeCheckIn, saveBlockConfig } from '~/features/blocker/blockerActions';
import { openEscapeHatch } from '~/features/blocker/escape/openEscapeHatch';
import { eraseAllData } from '~/features/settings/eraseAllData';
import { completeWakeMission } from '~/features/wake/completeWakeMission';
import { completeRun, endStepEarly, startRun } from '~/features/windDown/run/runActions';
import { saveWindDown } from '~/features/windDown/setup/saveWindDown';
import { selectActiveWakeEvent } from '~/state/selectors';
import { buildAlarm } from '~test/builders/alarmBuilders';
import { buildWindDown } from '~test/builders/windDownBuilders';
import { findWindowDate, MINUTE_MS } from '~test/unit/referenceRules';
import { FIFTEEN_SQUATS } from '~test/unit/wake/launchWithAlarms';

import { leaveApp, openApp, terminateApp } from './lifecycleHandlers';
import { recordErase } from './model';
import { recordElapsedTime } from './timeHandlers';
import { verifyReconciliation } from './verifyReconciliation';

async function completeMission(simulation) {
  await openApp(simulation);
  if (selectActiveWakeEvent(simulation.app.store.getState()) === null) return;
  await completeWakeMission(simulation.app, FIFTEEN_SQUATS);
  await verifyReconciliation(simulation);
}

/** The app shows no other screen during a mission, so the handler completes it first. */
function createScreenHandler(applyEvent) {
  return async (simulation, event) => {
    await completeMission(simulation);
    await applyEvent({ ...simulation, state: simulation.app.store.getState() }, event);
  };
}

function pressStop({ services, outcomes }, { canScheduleRetry }) {
  if (services.alarmScheduler.getRingingAlarm() === null) return;
  services.alarmScheduler.pressStop({ canScheduleRetry });
  outcomes.add('alarm stopped');
}

async function simulateUsage(simulation, { minutes, isAppTerminated }) {
  const { services, model } = simulation;
  await leaveApp(simulation);
  if (isAppTerminated) terminateApp(simulation);
  const { mode, selectionToken } = model.previousState.blockConfig;
  for (let minute = 0; minute < minutes && !services.blockEnforcer.isShieldActive(); minute += 1) {
    recordElapsedTime(simulation, MINUTE_MS);
    services.blockEnforcer.simulateUsageMinute();
    if (model.isUsageExact && mode === 'earn' && selectionToken !== null) {
      assert.ok(model.balanceMinutes > 0, 'The apps are open at a balance of 0');
      model.balanceMinutes -= 1;
    }
    await verifyReconciliation(simulation);
  }
}

export const userHandlers = {
  pressStop,
  completeMission,
  simulateUsage,
  saveAlarm: createScreenHandler(({ app, state }, { index, settings }) =>
    saveAlarm(app, state.alarms[index]?.id ?? null, buildAlarm(settings)),
  ),
  toggleAlarm: createScreenHandler(async ({ app, state }, { index }) => {
    const alarm = state.alarms[index];
    if (alarm) await setAlarmEnabled(app, alarm.id, !alarm.enabled);
  }),
  deleteAlarm: createScreenHandler(async ({ app, state }, { index }) => {
    const alarm = state.alarms[index];
    if (alarm) await deleteAlarm(app, alarm.id);
  }),
  completeCheckIn: createScreenHandler(({ app, model, state }) => {
    model.balanceMinutes = Math.min(
      180,
      model.balanceMinutes + state.blockConfig.minutesPerCheckIn,
    );
    completeCheckIn(app);
  }),
  selectApps: createScreenHandler(({ app }, { selectionToken }) =>
    saveBlockConfig(app, { selectionToken }),
  ),
  configureEarn: createScreenHandler(({ app }, { minutesPerCheckIn }) =>
    saveBlockConfig(app, { mode: 'earn', minutesPerCheckIn }),
  ),
  configureHardBlock: createScreenHandler(
    ({ app, outcomes }, { windowStart, windowEnd, weekdays }) => {
      const isSaved = saveBlockConfig(app, { mode: 'hard', windowStart, windowEnd, weekdays });
      outcomes.add(isSaved ? 'window saved' : 'window locked');
    },
  ),
  openEscapeHatch: createScreenHandler(async ({ app, model, outcomes, state }) => {
    const result = await openEscapeHatch(app, 'Need the address');
    outcomes.add(`escape ${result}`);
    if (result !== 'opened') return;
    const windowDate = findWindowDate(state.blockConfig, app.services.clock.getNow());
    model.lastEscape = { windowDate, elapsedMs: model.elapsedMs, isInterrupted: false };
  }),
  saveWindDown: createScreenHandler(({ app }, { startTime, enabled }) =>
    saveWindDown(app, buildWindDown({ startTime, enabled })),
  ),
  startWindDown: createScreenHandler(({ app }) => startRun(app)),
  completeWindDown: createScreenHandler(({ app, state }) => {
    startRun(app);
    state.windDown?.steps.forEach(() => endStepEarly(app));
    completeRun(app);
  }),
  eraseAllData: createScreenHandler(({ app, model }) => {
    recordErase(model);
    return eraseAllData(app);
  }),
};
