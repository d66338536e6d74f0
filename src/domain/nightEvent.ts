import { z } from 'zod';

import { getCurrentNight } from './nightSchedule';
import { dateTimeSchema, type LocalDate, localDateSchema, toDateTime } from './time';
import type { WindDown } from './windDown';

export const nightEventSchema = z.object({
  id: z.string(),
  /** The date of the night's evening. Unique among the events. */
  date: localDateSchema,
  outcome: z.enum(['pending', 'completed', 'missed']),
  completedAt: dateTimeSchema.nullable(),
});
export type NightEvent = z.infer<typeof nightEventSchema>;

export function createNightEvent(date: LocalDate): NightEvent {
  return { id: date, date, outcome: 'pending', completedAt: null };
}

export function findNightEvent(
  nightEvents: readonly NightEvent[],
  date: LocalDate,
): NightEvent | undefined {
  return nightEvents.findLast((event) => event.date === date);
}

/** Returns the date of the unresolved night that is open at `now`, or null if a run is practice. */
export function findOpenNightDate(
  windDown: WindDown,
  nightEvents: readonly NightEvent[],
  now: Date,
): LocalDate | null {
  const { date, opensAt } = getCurrentNight(windDown.startTime, now);
  const outcome = findNightEvent(nightEvents, date)?.outcome ?? 'pending';
  return windDown.enabled && now >= opensAt && outcome === 'pending' ? date : null;
}

/** Completes the night of `date`, which has no event yet if `now` is before its start. */
export function completeNight(
  nightEvents: readonly NightEvent[],
  date: LocalDate,
  now: Date,
): NightEvent[] {
  return [
    ...nightEvents.filter((event) => event.date !== date),
    { ...createNightEvent(date), outcome: 'completed', completedAt: toDateTime(now) },
  ];
}
