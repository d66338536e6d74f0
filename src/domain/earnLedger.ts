import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import {
  dateTimeSchema,
  getRecordedDate,
  type LocalDate,
  SECONDS_PER_MINUTE,
  toLocalDate,
} from './time';

export const CHECK_IN_REP_TARGET = 15;
export const MAX_BALANCE_MINUTES = 180;
const COMPACTION_AGE_DAYS = 30;

export const ledgerEntrySchema = z.object({
  id: z.string(),
  at: dateTimeSchema,
  /** Positive for a credit, negative for a debit. */
  deltaSeconds: z.int(),
  source: z.enum(['checkIn', 'usage']),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

/** Both values are non-negative. */
export interface LedgerTotals {
  earnedSeconds: number;
  spentSeconds: number;
}

/** Returns the sum of `deltaSeconds` over `entries`, floored at 0. */
export function computeBalanceSeconds(entries: readonly LedgerEntry[]): number {
  const sumSeconds = entries.reduce((sum, entry) => sum + entry.deltaSeconds, 0);
  return Math.max(0, sumSeconds);
}

/** Sums credits and debits by recorded date. A date without entries has no key. */
export function sumLedgerByDate(entries: readonly LedgerEntry[]): Map<LocalDate, LedgerTotals> {
  const totalsByDate = new Map<LocalDate, LedgerTotals>();
  for (const { at, deltaSeconds } of entries) {
    const date = getRecordedDate(at);
    const totals = totalsByDate.get(date) ?? { earnedSeconds: 0, spentSeconds: 0 };
    if (deltaSeconds > 0) {
      totals.earnedSeconds += deltaSeconds;
    } else {
      totals.spentSeconds -= deltaSeconds;
    }
    totalsByDate.set(date, totals);
  }
  return totalsByDate;
}

/**
 * Returns the credit of one check-in, reduced so that the balance stays within MAX_BALANCE_MINUTES.
 */
export function computeCreditSeconds(balanceSeconds: number, minutesPerCheckIn: number): number {
  const capacitySeconds = Math.max(0, MAX_BALANCE_MINUTES * SECONDS_PER_MINUTE - balanceSeconds);
  return Math.min(minutesPerCheckIn * SECONDS_PER_MINUTE, capacitySeconds);
}

/** Returns the earliest date whose entries stay separate at `now`. */
export function getCompactionCutoff(now: Date): LocalDate {
  return toLocalDate(subDays(now, COMPACTION_AGE_DAYS));
}

/**
 * Merges the entries recorded before `cutoffDate` into one credit and one debit per date. Returns
 * `entries` itself if there is nothing to merge.
 */
export function compactLedger(entries: LedgerEntry[], cutoffDate: LocalDate): LedgerEntry[] {
  const mergedEntries = new Map<string, LedgerEntry>();
  const recentEntries: LedgerEntry[] = [];
  for (const entry of entries) {
    const date = getRecordedDate(entry.at);
    if (date >= cutoffDate) {
      recentEntries.push(entry);
      continue;
    }
    const key = `${date} ${entry.source}`;
    const merged = mergedEntries.get(key);
    mergedEntries.set(
      key,
      merged ? { ...merged, deltaSeconds: merged.deltaSeconds + entry.deltaSeconds } : entry,
    );
  }
  const hasMerged = mergedEntries.size + recentEntries.length < entries.length;
  return hasMerged ? [...mergedEntries.values(), ...recentEntries] : entries;
}
