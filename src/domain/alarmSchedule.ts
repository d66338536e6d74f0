import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { Alarm } from './alarm';
import { setTimeOfDay } from './time';

interface AlarmOccurrence {
  alarm: Alarm;
  fireAt: Date;
}

export function isOneTimeAlarm(alarm: Pick<Alarm, 'weekdays'>): boolean {
  return alarm.weekdays.length === 0;
}

/** Returns the first instant strictly after `after` that matches `schedule`. */
export function getNextFireTime(schedule: Pick<Alarm, 'time' | 'weekdays'>, after: Date): Date {
  for (let dayOffset = 0; dayOffset <= 7; dayOffset += 1) {
    const day = addDays(startOfDay(after), dayOffset);
    const fireAt = setTimeOfDay(day, schedule.time);
    if (fireAt > after && (isOneTimeAlarm(schedule) || schedule.weekdays.includes(day.getDay()))) {
      return fireAt;
    }
  }
  throw new RangeError(`weekdays must be integers from 0 to 6, got [${schedule.weekdays}]`);
}

/** Returns the first fire time of `alarm` strictly after `after`, or null if it is disabled. */
export function getNextOccurrence(alarm: Alarm, after: Date): Date | null {
  return alarm.enabled ? getNextFireTime(alarm, after) : null;
}

/** Returns the fire times of `alarm` in the interval (`after`, `until`], ascending. */
export function listOccurrences(alarm: Alarm, after: Date, until: Date): Date[] {
  const occurrences: Date[] = [];
  let fireAt = getNextOccurrence(alarm, after);
  while (fireAt !== null && fireAt <= until) {
    occurrences.push(fireAt);
    fireAt = isOneTimeAlarm(alarm) ? null : getNextOccurrence(alarm, fireAt);
  }
  return occurrences;
}

/** Returns the earliest occurrence of any of `alarms` strictly after `after`. */
export function findNearestOccurrence(
  alarms: readonly Alarm[],
  after: Date,
): AlarmOccurrence | null {
  let nearest: AlarmOccurrence | null = null;
  for (const alarm of alarms) {
    const fireAt = getNextOccurrence(alarm, after);
    if (fireAt !== null && (nearest === null || fireAt < nearest.fireAt)) {
      nearest = { alarm, fireAt };
    }
  }
  return nearest;
}
