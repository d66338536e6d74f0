import { getRecordedDate, type LocalDate } from './time';
import type { WakeEvent } from './wakeEvent';

export interface Streak {
  current: number;
  best: number;
  /** The latest date that extended a streak. */
  lastCountedDate: LocalDate | null;
}

export type MorningOutcome = 'completed' | 'skipped';

/** Maps each date that has a resolved event to its outcome. One skip makes the date skipped. */
export function getMorningOutcomes(
  wakeEvents: readonly WakeEvent[],
): Map<LocalDate, MorningOutcome> {
  const outcomeByDate = new Map<LocalDate, MorningOutcome>();
  for (const { scheduledAt, outcome } of wakeEvents) {
    const date = getRecordedDate(scheduledAt);
    if (outcome !== 'pending' && outcomeByDate.get(date) !== 'skipped') {
      outcomeByDate.set(date, outcome);
    }
  }
  return outcomeByDate;
}

/** A date without a resolved event neither extends nor resets the streak. */
export function computeStreak(wakeEvents: readonly WakeEvent[]): Streak {
  const outcomeByDate = getMorningOutcomes(wakeEvents);
  const streak: Streak = { current: 0, best: 0, lastCountedDate: null };
  for (const date of [...outcomeByDate.keys()].sort()) {
    if (outcomeByDate.get(date) === 'skipped') {
      streak.current = 0;
    } else {
      streak.current += 1;
      streak.best = Math.max(streak.best, streak.current);
      streak.lastCountedDate = date;
    }
  }
  return streak;
}
