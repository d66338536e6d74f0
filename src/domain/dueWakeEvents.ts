import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';

import type { Alarm } from './alarm';
import { isOneTimeAlarm, listOccurrences } from './alarmSchedule';
import { type Checkpoint, getAdjustedCheckpointTime, getDueIntervalStart } from './checkpoint';
import { toDateTime } from './time';
import { createWakeEvent, WAKE_TIMEOUT_MINUTES, type WakeEvent } from './wakeEvent';

/**
 * If the clock was set back between the checkpoints, moves `alarm.activeSince` back to the time of
 * `previous` on the new clock, since the system rings from then on. Otherwise returns `alarm`
 * itself.
 */
export function clampActiveSince(
  alarm: Alarm,
  previous: Checkpoint | null,
  current: Checkpoint,
): Alarm {
  if (previous === null) return alarm;
  const previousTime = getAdjustedCheckpointTime(previous, current);
  const wasSetBack = previousTime.getTime() < previous.epochMs;
  return wasSetBack && previousTime < new Date(alarm.activeSince)
    ? { ...alarm, activeSince: toDateTime(previousTime) }
    : alarm;
}

/**
 * Always includes the last WAKE_TIMEOUT_MINUTES since `previous` on the wall clock. A reboot looks
 * like a clock change once the new uptime exceeds the old one, and must not hide a ringing alarm.
 */
function getIntervalStart(previous: Checkpoint, current: Checkpoint): Date {
  const wallClockStart = max([previous.epochMs, subMinutes(current.epochMs, WAKE_TIMEOUT_MINUTES)]);
  return min([getDueIntervalStart(previous, current, WAKE_TIMEOUT_MINUTES), wallClockStart]);
}

/** Returns a pending event for each occurrence of `alarm` between the two checkpoints. */
export function listDueWakeEvents(
  alarm: Alarm,
  previous: Checkpoint | null,
  current: Checkpoint,
): WakeEvent[] {
  const now = new Date(current.epochMs);
  const activeSince = new Date(clampActiveSince(alarm, previous, current).activeSince);
  const intervalStart = previous === null ? activeSince : getIntervalStart(previous, current);
  return listOccurrences(alarm, max([intervalStart, activeSince]), now).map((fireAt) =>
    createWakeEvent(alarm, toDateTime(fireAt)),
  );
}

/**
 * Appends the `candidates` whose id is new, oldest first. Returns `wakeEvents` itself if none is.
 */
export function appendWakeEvents(
  wakeEvents: WakeEvent[],
  candidates: readonly WakeEvent[],
): WakeEvent[] {
  if (candidates.length === 0) return wakeEvents;
  const newEventById = new Map(candidates.map((event) => [event.id, event]));
  wakeEvents.forEach((event) => newEventById.delete(event.id));
  const newEvents = [...newEventById.values()].sort(
    (first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt),
  );
  return newEvents.length === 0 ? wakeEvents : [...wakeEvents, ...newEvents];
}

/**
 * Disables each one-time alarm that has an event in `dueEvents`. Returns `alarms` itself if none
 * has.
 */
export function disableFiredAlarms(alarms: Alarm[], dueEvents: readonly WakeEvent[]): Alarm[] {
  function hasFired(alarm: Alarm): boolean {
    return (
      alarm.enabled &&
      isOneTimeAlarm(alarm) &&
      dueEvents.some((event) => event.alarmId === alarm.id)
    );
  }
  if (!alarms.some(hasFired)) return alarms;
  return alarms.map((alarm) =>
    hasFired(alarm)
      ? { ...alarm, enabled: false, systemAlarmId: null, refusalReason: null }
      : alarm,
  );
}
