import { z } from 'zod';

import {
  MINUTES_PER_HOUR,
  parseTimeOfDay,
  type TimeOfDay,
  timeOfDaySchema,
  weekdaysSchema,
} from './time';

export const MIN_MINUTES_PER_CHECK_IN = 5;
export const MAX_MINUTES_PER_CHECK_IN = 60;
/** Screen Time monitors no shorter interval. */
export const MIN_WINDOW_MINUTES = 15;
/** Screen Time shields at most this many apps, and this many websites. */
export const MAX_SELECTION_COUNT = 50;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface WindowSettings {
  windowStart: TimeOfDay;
  windowEnd: TimeOfDay;
  weekdays: number[];
}
export type WindowIssue = 'equalTimes' | 'tooShort' | 'noWeekday';

/** Returns the length of a window on a day without a daylight saving change. */
export function getWindowMinutes({ windowStart, windowEnd }: WindowSettings): number {
  const start = parseTimeOfDay(windowStart);
  const end = parseTimeOfDay(windowEnd);
  const minutes = (end.hour - start.hour) * MINUTES_PER_HOUR + end.minute - start.minute;
  return (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function findWindowIssue(settings: WindowSettings): WindowIssue | null {
  if (settings.windowStart === settings.windowEnd) return 'equalTimes';
  if (getWindowMinutes(settings) < MIN_WINDOW_MINUTES) return 'tooShort';
  return settings.weekdays.length === 0 ? 'noWeekday' : null;
}

export const minutesPerCheckInSchema = z
  .int()
  .min(MIN_MINUTES_PER_CHECK_IN)
  .max(MAX_MINUTES_PER_CHECK_IN);

export const blockConfigSchema = z
  .object({
    /**
     * Opaque token from the system picker. Null if nothing is selected, which disables the blocker.
     */
    selectionToken: z.string().nullable(),
    appCount: z.int().min(0).max(MAX_SELECTION_COUNT),
    categoryCount: z.int().min(0),
    websiteCount: z.int().min(0).max(MAX_SELECTION_COUNT),
    mode: z.enum(['earn', 'hard']),
    minutesPerCheckIn: minutesPerCheckInSchema,
    windowStart: timeOfDaySchema,
    windowEnd: timeOfDaySchema,
    /** Weekdays on which a window starts. */
    weekdays: weekdaysSchema,
  })
  .refine((config) => findWindowIssue(config) === null, {
    error: `A window needs at least ${MIN_WINDOW_MINUTES} minutes and 1 weekday`,
  });
export type BlockConfig = z.infer<typeof blockConfigSchema>;
export type BlockMode = BlockConfig['mode'];

export type AppSelection = Pick<
  BlockConfig,
  'selectionToken' | 'appCount' | 'categoryCount' | 'websiteCount'
>;

export const DEFAULT_BLOCK_CONFIG: BlockConfig = {
  selectionToken: null,
  appCount: 0,
  categoryCount: 0,
  websiteCount: 0,
  mode: 'earn',
  minutesPerCheckIn: 15,
  windowStart: '22:00',
  windowEnd: '07:00',
  weekdays: [1, 2, 3, 4, 5],
};
