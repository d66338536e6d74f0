import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

export const MS_PER_SECOND = 1000;
export const SECONDS_PER_MINUTE = 60;
export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;

/** Local wall-clock time, "HH:mm". */
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** Calendar date, "yyyy-MM-dd". String order equals date order. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** ISO 8601 with the UTC offset in effect when it was recorded. */
export const dateTimeSchema = z.iso.datetime({ offset: true });
export type DateTime = z.infer<typeof dateTimeSchema>;

/** 0 is Sunday. */
export const weekdaysSchema = z.array(z.int().min(0).max(6));

/** Rounds up. */
export function toWholeMinutes(seconds: number): number {
  return Math.ceil(seconds / SECONDS_PER_MINUTE);
}

export function toDateTime(date: Date): DateTime {
  return formatISO(date);
}

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

export function toTimeOfDay(date: Date): TimeOfDay {
  return getRecordedTime(toDateTime(date));
}

/** Returns the date of `dateTime` in the time zone in which it was recorded. */
export function getRecordedDate(dateTime: DateTime): LocalDate {
  return dateTime.slice(0, 10);
}

/** Returns the time of `dateTime` in the time zone in which it was recorded. */
export function getRecordedTime(dateTime: DateTime): TimeOfDay {
  return dateTime.slice(11, 16);
}

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/**
 * Returns `time` on the local date of `day`. A time that daylight saving skips moves forward by the
 * length of the gap; a repeated time resolves to its first instant.
 */
export function setTimeOfDay(day: Date, time: TimeOfDay): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hour, minute);
}

/** Returns the start of the date of `now` and of the 6 dates before it, oldest first. */
export function listLastSevenDays(now: Date): Date[] {
  return eachDayOfInterval({ start: subDays(now, 6), end: now });
}
