import type { DateComponents, DeviceActivitySchedule } from 'react-native-device-activity';

import type { MonitorSchedule, WeeklyTime } from '~/domain/blockMonitor';
import { getRecordedTime, MS_PER_MINUTE, MS_PER_SECOND } from '~/domain/time';

const MIN_INTERVAL_MS = 15 * MS_PER_MINUTE;
const MS_PER_WEEK = 7 * 24 * 60 * MS_PER_MINUTE;

/** Components without a date resolve within the week that starts on Sunday 1 January 2023. */
function toDate(components: DateComponents): Date {
  const {
    year = 2023,
    month = 1,
    weekday,
    day = weekday,
    hour = 0,
    minute = 0,
    second = 0,
  } = components;
  const offsetMs = (components.timeZoneOffsetInSeconds ?? 0) * MS_PER_SECOND;
  return new Date(Date.UTC(year, month - 1, day, hour, minute, second) - offsetMs);
}

function toWeeklyTime(components: DateComponents): WeeklyTime {
  const { weekday = 0 } = components;
  if (weekday < 1 || weekday > 7) throw new Error(`invalidDateComponents: weekday ${weekday}`);
  return { weekday: weekday - 1, time: getRecordedTime(toDate(components).toISOString()) };
}

/** Converts `schedule`, and throws where DeviceActivityCenter refuses it. */
export function parseSchedule({
  intervalStart,
  intervalEnd,
  repeats,
}: DeviceActivitySchedule): MonitorSchedule {
  if (Object.keys(intervalStart).sort().join() !== Object.keys(intervalEnd).sort().join()) {
    throw new Error('invalidDateComponents: intervalStart and intervalEnd have different fields');
  }
  const start = toDate(intervalStart);
  const end = toDate(intervalEnd);
  const differenceMs = end.getTime() - start.getTime();
  const durationMs = repeats ? (differenceMs + MS_PER_WEEK) % MS_PER_WEEK : differenceMs;
  if (durationMs < MIN_INTERVAL_MS) throw new Error(`intervalTooShort: ${durationMs} ms`);
  if (durationMs > MS_PER_WEEK) throw new Error(`intervalTooLong: ${durationMs} ms`);

  return repeats
    ? { kind: 'weekly', start: toWeeklyTime(intervalStart), end: toWeeklyTime(intervalEnd) }
    : { kind: 'dated', start, end };
}
