import { setTimeZone } from '~test/timeZone';
import { DAY_MS, getOccurrenceKey, listFireTimes, MINUTE_MS } from '~test/unit/referenceRules';

import { leaveApp, terminateApp } from './lifecycleHandlers';
import { markEscapeInterrupted, recordRing, recordTimeChange } from './model';

const AUTO_LOCK_TIMEOUT_MS = 30 * MINUTE_MS;

/** Also fixes the clock's zone: reading it from Intl would take a third of the run time. */
export function setDeviceTimeZone({ clock }, timeZone) {
  setTimeZone(timeZone);
  clock.getTimeZone = () => timeZone;
}

/** Returns each time that the system rings in the next `durationMs`. */
function listRings({ services, model }, durationMs) {
  const now = services.clock.getNow();
  const until = new Date(now.getTime() + durationMs);
  return services.alarmScheduler
    .listPermittedEntries()
    .filter(({ systemAlarmId }) => !model.firedOneTimeAlarmIds.has(systemAlarmId))
    .flatMap((entry) =>
      listFireTimes(entry.alarm, now, until).map((fireAt) => ({
        ...entry,
        fireAt,
        delayMs: fireAt - now,
      })),
    );
}

/** Must be called before the clock advances by `durationMs`. */
export function recordElapsedTime(simulation, durationMs) {
  const { services, model } = simulation;
  for (const ring of listRings(simulation, durationMs)) {
    const { alarm, systemAlarmId } = ring;
    const key = getOccurrenceKey(alarm.id, ring.fireAt);
    recordRing(model, { key, systemAlarmId, elapsedMs: model.elapsedMs + ring.delayMs });
    if (alarm.weekdays.length > 0) continue;
    model.firedOneTimeAlarmIds.add(systemAlarmId);
    // A system alarm stays listed until it is stopped.
    if (ring.delivery === 'notification') services.alarmScheduler.entries.delete(alarm.id);
  }
  model.elapsedMs += durationMs;
}

async function advanceTime(simulation, durationMs) {
  const { clock } = simulation.services;
  if (durationMs > AUTO_LOCK_TIMEOUT_MS) await leaveApp(simulation);
  recordElapsedTime(simulation, durationMs);
  clock.jumpTo(new Date(clock.getNow().getTime() + durationMs));
}

/** Runs `applyChange` outside the app. The system rings for no local time that the change skips. */
async function changeLocalTime(simulation, applyChange) {
  const { alarmScheduler, clock } = simulation.services;
  await leaveApp(simulation);
  await alarmScheduler.stopRinging();
  applyChange();
  for (const entry of alarmScheduler.entries.values()) entry.stoppedAt = clock.getNow();
  recordTimeChange(simulation.model);
}

export const timeHandlers = {
  waitMinutes: (simulation, { minutes }) => advanceTime(simulation, minutes * MINUTE_MS),
  async waitForAlarm(simulation, { offsetMinutes }) {
    const delaysMs = listRings(simulation, 7 * DAY_MS).map(({ delayMs }) => delayMs);
    if (delaysMs.length === 0) return;
    await advanceTime(simulation, Math.max(0, Math.min(...delaysMs) + offsetMinutes * MINUTE_MS));
  },
  async closeForDays(simulation, { days }) {
    terminateApp(simulation);
    await advanceTime(simulation, days * DAY_MS);
  },
  async changeTimeZone(simulation, { flightHours, timeZone }) {
    await advanceTime(simulation, flightHours * 60 * MINUTE_MS);
    await changeLocalTime(simulation, () => setDeviceTimeZone(simulation.services, timeZone));
  },
  async changeClock(simulation, { minutes }) {
    const { clock } = simulation.services;
    await changeLocalTime(simulation, () =>
      clock.setWallClock(new Date(clock.getNow().getTime() + minutes * MINUTE_MS)),
    );
    simulation.model.isUsageExact = false;
    markEscapeInterrupted(simulation.model);
  },
  rebootPhone(simulation) {
    terminateApp(simulation);
    simulation.services.clock.setMonotonicMs(0);
    recordTimeChange(simulation.model);
  },
};
