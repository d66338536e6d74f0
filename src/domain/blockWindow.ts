import { addDays } from 'date-fns/addDays';

import type { BlockConfig, WindowSettings } from './blockConfig';
import { setTimeOfDay } from './time';
import { DAYS_PER_WEEK } from './weekdays';

/** `start` is inclusive and `end` is exclusive. */
export interface BlockWindow {
  start: Date;
  end: Date;
}

export function isOvernightWindow({ windowStart, windowEnd }: WindowSettings): boolean {
  return windowEnd < windowStart;
}

/** Returns the first window that ends after `now`, which may have started already. */
export function findNextWindow(settings: WindowSettings, now: Date): BlockWindow | null {
  // Noon exists on every date, whatever daylight saving skips.
  const today = setTimeOfDay(now, '12:00');
  // Daylight saving can reduce a short window to nothing, so the search covers two weeks.
  for (let dayOffset = -1; dayOffset <= 2 * DAYS_PER_WEEK; dayOffset += 1) {
    const startDay = addDays(today, dayOffset);
    if (!settings.weekdays.includes(startDay.getDay())) continue;
    const endDay = isOvernightWindow(settings) ? addDays(startDay, 1) : startDay;
    const start = setTimeOfDay(startDay, settings.windowStart);
    const end = setTimeOfDay(endDay, settings.windowEnd);
    if (end > now && end > start) return { start, end };
  }
  return null;
}

/** Returns the Hard Block window that contains `now`. Always null in Earn mode. */
export function getActiveBlockWindow(config: BlockConfig, now: Date): BlockWindow | null {
  const window = config.mode === 'hard' ? findNextWindow(config, now) : null;
  return window !== null && window.start <= now ? window : null;
}
