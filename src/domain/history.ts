import { type LedgerEntry, type LedgerTotals, sumLedgerByDate } from './earnLedger';
import type { EscapeUse } from './escapeUse';
import type { NightEvent } from './nightEvent';
import { getMorningOutcomes, type MorningOutcome } from './streak';
import { getRecordedDate, type LocalDate } from './time';
import type { WakeEvent } from './wakeEvent';

export interface HistoryRecords {
  wakeEvents: readonly WakeEvent[];
  nightEvents: readonly NightEvent[];
  earnLedger: readonly LedgerEntry[];
  escapeUses: readonly EscapeUse[];
}

/** The records of one date, without pending events. A null property has no data. */
export interface HistoryDay {
  date: LocalDate;
  wakeEvents: WakeEvent[];
  morningOutcome: MorningOutcome | null;
  nightEvent: NightEvent | null;
  ledgerTotals: LedgerTotals | null;
  escapeUses: EscapeUse[];
}

function createEmptyDay(date: LocalDate): HistoryDay {
  return {
    date,
    wakeEvents: [],
    morningOutcome: null,
    nightEvent: null,
    ledgerTotals: null,
    escapeUses: [],
  };
}

function isResolved(event: WakeEvent | NightEvent): boolean {
  return event.outcome !== 'pending';
}

/** Returns one day per date that has a record, newest first. Parses no date. */
export function listHistoryDays(records: HistoryRecords): HistoryDay[] {
  const dayByDate = new Map<LocalDate, HistoryDay>();

  function getOrCreateDay(date: LocalDate): HistoryDay {
    const day = dayByDate.get(date) ?? createEmptyDay(date);
    dayByDate.set(date, day);
    return day;
  }

  for (const event of records.wakeEvents.filter(isResolved)) {
    getOrCreateDay(getRecordedDate(event.scheduledAt)).wakeEvents.push(event);
  }
  for (const [date, outcome] of getMorningOutcomes(records.wakeEvents)) {
    getOrCreateDay(date).morningOutcome = outcome;
  }
  for (const event of records.nightEvents.filter(isResolved)) {
    getOrCreateDay(event.date).nightEvent = event;
  }
  for (const [date, totals] of sumLedgerByDate(records.earnLedger)) {
    getOrCreateDay(date).ledgerTotals = totals;
  }
  for (const escapeUse of records.escapeUses) {
    getOrCreateDay(getRecordedDate(escapeUse.at)).escapeUses.push(escapeUse);
  }
  return [...dayByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
}

/** Returns the records whose recorded date is one of `dates`. */
export function filterRecordsByDate(
  records: HistoryRecords,
  dates: readonly LocalDate[],
): HistoryRecords {
  const dateSet = new Set(dates);
  return {
    wakeEvents: records.wakeEvents.filter(({ scheduledAt }) =>
      dateSet.has(getRecordedDate(scheduledAt)),
    ),
    nightEvents: records.nightEvents.filter(({ date }) => dateSet.has(date)),
    earnLedger: records.earnLedger.filter(({ at }) => dateSet.has(getRecordedDate(at))),
    escapeUses: records.escapeUses.filter(({ at }) => dateSet.has(getRecordedDate(at))),
  };
}

/** Returns an empty day if `date` has no record. */
export function getHistoryDay(records: HistoryRecords, date: LocalDate): HistoryDay {
  return listHistoryDays(filterRecordsByDate(records, [date]))[0] ?? createEmptyDay(date);
}
