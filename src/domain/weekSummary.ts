import { type CompanionMood, getCompanionMood } from './companion';
import {
  filterRecordsByDate,
  getHistoryDay,
  type HistoryDay,
  type HistoryRecords,
} from './history';
import type { NightEvent } from './nightEvent';
import { listLastSevenDays, toLocalDate } from './time';
import type { WakeEvent } from './wakeEvent';

export interface EventCounts {
  completedCount: number;
  scheduledCount: number;
}

export interface WeekSummary {
  /** Always 7, oldest first. */
  days: HistoryDay[];
  wakeCounts: EventCounts;
  nightCounts: EventCounts;
  /** Null if none of `days` has a ledger entry. */
  spentSeconds: number | null;
  mood: CompanionMood;
}

function countEvents(events: readonly (WakeEvent | NightEvent)[]): EventCounts {
  return {
    completedCount: events.filter((event) => event.outcome === 'completed').length,
    scheduledCount: events.length,
  };
}

function sumSpentSeconds(days: readonly HistoryDay[]): number | null {
  const dailyTotals = days.flatMap((day) => day.ledgerTotals ?? []);
  if (dailyTotals.length === 0) return null;
  return dailyTotals.reduce((sum, totals) => sum + totals.spentSeconds, 0);
}

/** Summarizes the date of `now` and the 6 dates before it. Pending events are not counted. */
export function summarizeWeek(records: HistoryRecords, now: Date): WeekSummary {
  const dates = listLastSevenDays(now).map(toLocalDate);
  const weekRecords = filterRecordsByDate(records, dates);
  const days = dates.map((date) => getHistoryDay(weekRecords, date));
  const wakeEvents = days.flatMap((day) => day.wakeEvents);
  const nightEvents = days.flatMap((day) => day.nightEvent ?? []);
  const { completedCount, scheduledCount } = countEvents([...wakeEvents, ...nightEvents]);
  return {
    days,
    wakeCounts: countEvents(wakeEvents),
    nightCounts: countEvents(nightEvents),
    spentSeconds: sumSpentSeconds(days),
    mood: getCompanionMood(completedCount, scheduledCount),
  };
}
