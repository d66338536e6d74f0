import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import {
  type DateTime,
  getRecordedTime,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  parseTimeOfDay,
  SECONDS_PER_MINUTE,
  type TimeOfDay,
  toTimeOfDay,
} from './time';
import { getWeekdayName } from './weekdays';

const HOURS_PER_DAY = 24;
const MIN_DISPLAYED_DAYS = 2;

export interface ClockTimeParts {
  digits: string;
  /** Null on a 24-hour clock. */
  period: 'AM' | 'PM' | null;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getClockTimeParts(time: TimeOfDay, is24HourClock: boolean): ClockTimeParts {
  if (is24HourClock) return { digits: time, period: null };
  const { hour, minute } = parseTimeOfDay(time);
  return { digits: `${hour % 12 || 12}:${padTwoDigits(minute)}`, period: hour < 12 ? 'AM' : 'PM' };
}

/** Returns "7:00 AM" or "07:00". */
export function formatClockTime(time: TimeOfDay, is24HourClock: boolean): string {
  const { digits, period } = getClockTimeParts(time, is24HourClock);
  return period === null ? digits : `${digits} ${period}`;
}

/** Formats the time of `date` in the current time zone. */
export function formatLocalTime(date: Date, is24HourClock: boolean): string {
  return formatClockTime(toTimeOfDay(date), is24HourClock);
}

/** Formats the time of `dateTime` in the time zone in which it was recorded. */
export function formatRecordedTime(dateTime: DateTime, is24HourClock: boolean): string {
  return formatClockTime(getRecordedTime(dateTime), is24HourClock);
}

/** Returns the two largest units: "45 min", "9 h 20 min", "8 h" or "2 d 3 h". */
export function formatDuration(totalMinutes: number): string {
  const totalHours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const days = Math.floor(totalHours / HOURS_PER_DAY);
  const hours = totalHours % HOURS_PER_DAY;
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (days >= MIN_DISPLAYED_DAYS) return hours === 0 ? `${days} d` : `${days} d ${hours} h`;
  if (totalHours > 0) return minutes === 0 ? `${totalHours} h` : `${totalHours} h ${minutes} min`;
  return `${minutes} min`;
}

/** Shortens a formatted duration such as "7 h 5 min" to "7 h 05", for large numerals. */
export function shortenDuration(duration: string): string {
  return duration.replace(
    /h (\d+) min$/,
    (_, minutes: string) => `h ${padTwoDigits(Number(minutes))}`,
  );
}

/** Formats the duration from `now` to `target`, rounded up to whole minutes. */
export function formatTimeUntil(target: Date, now: Date): string {
  return formatDuration(Math.ceil((target.getTime() - now.getTime()) / MS_PER_MINUTE));
}

/** Returns "mm:ss". The minutes can exceed 59. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  return `${padTwoDigits(minutes)}:${padTwoDigits(totalSeconds % SECONDS_PER_MINUTE)}`;
}

/** Names a `date` within the next week: "Today", "Tomorrow" or its weekday. */
export function formatUpcomingDay(date: Date, now: Date): string {
  const dayOffset = differenceInCalendarDays(date, now);
  if (dayOffset === 0) return 'Today';
  return dayOffset === 1 ? 'Tomorrow' : getWeekdayName(date.getDay());
}
