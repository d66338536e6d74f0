import type { HistoryRecords } from '~/domain/history';
import type { NightEvent } from '~/domain/nightEvent';
import type { LocalDate } from '~/domain/time';

/** A completed night ends at 22:48 on `date`. */
export function buildNightEvent(
  date: LocalDate,
  outcome: NightEvent['outcome'] = 'completed',
): NightEvent {
  const completedAt = outcome === 'completed' ? `${date}T22:48:00+01:00` : null;
  return { id: date, date, outcome, completedAt };
}

export function buildHistoryRecords(overrides: Partial<HistoryRecords> = {}): HistoryRecords {
  return { wakeEvents: [], nightEvents: [], earnLedger: [], escapeUses: [], ...overrides };
}
