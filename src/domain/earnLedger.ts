import { z } from 'zod';

import { dateTimeSchema, getRecordedDate, type LocalDate } from './time';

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
