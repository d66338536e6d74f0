import { z } from 'zod';

import { timeOfDaySchema, weekdaysSchema } from './time';

export const MIN_MINUTES_PER_CHECK_IN = 5;
export const MAX_MINUTES_PER_CHECK_IN = 60;

export const blockConfigSchema = z.object({
  /** Opaque token from the system picker. Null if nothing is selected, which disables the blocker. */
  selectionToken: z.string().nullable(),
  appCount: z.int().min(0),
  categoryCount: z.int().min(0),
  websiteCount: z.int().min(0),
  mode: z.enum(['earn', 'hard']),
  minutesPerCheckIn: z.int().min(MIN_MINUTES_PER_CHECK_IN).max(MAX_MINUTES_PER_CHECK_IN),
  windowStart: timeOfDaySchema,
  windowEnd: timeOfDaySchema,
  /** Weekdays on which a window starts. */
  weekdays: weekdaysSchema,
});
export type BlockConfig = z.infer<typeof blockConfigSchema>;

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
