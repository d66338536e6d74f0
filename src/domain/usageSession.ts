import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subSeconds } from 'date-fns/subSeconds';
import { z } from 'zod';

import { computeBalanceSeconds, type LedgerEntry } from './earnLedger';
import { dateTimeSchema, SECONDS_PER_MINUTE, toDateTime, toWholeMinutes } from './time';

/** How long before its due time a Screen Time callback is still valid. */
const CALLBACK_TOLERANCE_SECONDS = 30;
const WALL_CLOCK_FAULT_COUNT = 2;
/** A usage monitor lasts under a week, so it is replaced well before it expires. */
const RENEWAL_AGE_HOURS = 72;

/** One period in which Screen Time counts usage minutes from 0 against a fixed budget. */
export const usageSessionSchema = z.object({
  id: z.string(),
  startedAt: dateTimeSchema,
  /** The balance at `startedAt`. */
  budgetMinutes: z.int().min(1),
  debitedMinutes: z.int().min(0),
  /** The number of consecutive sessions before this one that reported an implausible minute. */
  faultCount: z.int().min(0),
});
export type UsageSession = z.infer<typeof usageSessionSchema>;

/** Screen Time's report that a session's usage reached `minute` minutes. */
export interface UsageReport {
  minute: number;
  reportedAt: Date;
}

/** Returns true if `session` debits elapsed time, because usage reports were repeatedly wrong. */
export function isWallClockSession(session: UsageSession): boolean {
  return session.faultCount >= WALL_CLOCK_FAULT_COUNT;
}

/** Returns the earliest time at which a callback that is due at `dueAt` is valid. */
export function getEarliestCallbackTime(dueAt: Date): Date {
  return subSeconds(dueAt, CALLBACK_TOLERANCE_SECONDS);
}

/** Returns 1 to `session.budgetMinutes`. */
export function listBudgetMinutes(session: UsageSession): number[] {
  return Array.from({ length: session.budgetMinutes }, (_, index) => index + 1);
}

/**
 * Returns a session with the same budget that starts at the earliest time at which `session` can be
 * spent. It shields if the thresholds of `session` fired early, since those do not fire again.
 */
export function getBackupSession(session: UsageSession): UsageSession {
  const startedAt = toDateTime(addMinutes(session.startedAt, session.budgetMinutes));
  return { ...session, id: `${session.id}-backup`, startedAt };
}

/** Returns the reports that claim more usage than the time elapsed in `session`. */
function listImplausibleReports(
  session: UsageSession,
  reports: readonly UsageReport[],
): UsageReport[] {
  return reports.filter(
    ({ minute, reportedAt }) =>
      reportedAt < getEarliestCallbackTime(addMinutes(session.startedAt, minute)),
  );
}

function listWallClockReports(session: UsageSession): UsageReport[] {
  return listBudgetMinutes(session).map((minute) => ({
    minute,
    reportedAt: addMinutes(session.startedAt, minute),
  }));
}

/** Returns the reports that justify a debit at `now`. */
export function listValidReports(
  session: UsageSession,
  reports: readonly UsageReport[],
  now: Date,
): readonly UsageReport[] {
  if (isWallClockSession(session)) {
    return listWallClockReports(session).filter(({ reportedAt }) => reportedAt <= now);
  }
  const faultTimes = listImplausibleReports(session, reports).map(({ reportedAt }) => reportedAt);
  if (faultTimes.length === 0) return reports;
  // A fault fires every threshold at once, and the low ones only look plausible.
  const faultStart = getEarliestCallbackTime(min(faultTimes));
  return reports.filter(({ reportedAt }) => reportedAt < faultStart);
}

/**
 * Debits each minute of the budget up to the highest of `validReports`, so a later report replaces
 * a lost one. Returns the updated records, or null if no minute is new.
 */
export function debitSession(
  session: UsageSession,
  validReports: readonly UsageReport[],
  ledger: readonly LedgerEntry[],
): { usageSession: UsageSession; earnLedger: LedgerEntry[] } | null {
  const highestMinute = Math.max(0, ...validReports.map(({ minute }) => minute));
  const debitedMinutes = Math.min(highestMinute, session.budgetMinutes);
  if (debitedMinutes <= session.debitedMinutes) return null;

  const earnLedger = [...ledger];
  // The ledger is written before the session, so after a crash it can hold a minute already.
  const entryIds = new Set(ledger.map(({ id }) => id));
  let balanceSeconds = computeBalanceSeconds(ledger);
  for (let minute = session.debitedMinutes + 1; minute <= debitedMinutes; minute += 1) {
    const id = `${session.id}:${minute}`;
    const debitSeconds = Math.min(SECONDS_PER_MINUTE, balanceSeconds);
    if (debitSeconds === 0 || entryIds.has(id)) continue;
    const laterReports = validReports.filter((report) => report.minute >= minute);
    const at = toDateTime(min(laterReports.map(({ reportedAt }) => reportedAt)));
    earnLedger.push({ id, at, deltaSeconds: -debitSeconds, source: 'usage' });
    balanceSeconds -= debitSeconds;
  }
  return { usageSession: { ...session, debitedMinutes }, earnLedger };
}

function getRenewalTime(session: UsageSession): Date {
  return addHours(session.startedAt, RENEWAL_AGE_HOURS);
}

/**
 * Returns the session that must start at `now` to count a positive `balanceSeconds`, or null if
 * `session` still does.
 */
export function planNextSession(
  session: UsageSession | null,
  reports: readonly UsageReport[],
  balanceSeconds: number,
  now: Date,
): Omit<UsageSession, 'id'> | null {
  const budgetMinutes = toWholeMinutes(balanceSeconds);
  const nextSession = {
    startedAt: toDateTime(now),
    budgetMinutes,
    debitedMinutes: 0,
    faultCount: 0,
  };
  if (session === null) return nextSession;
  // A threshold that fired early does not fire again.
  if (listImplausibleReports(session, reports).length > 0) {
    return { ...nextSession, faultCount: session.faultCount + 1 };
  }
  const isBudgetCurrent = session.budgetMinutes - session.debitedMinutes === budgetMinutes;
  const isTimeCurrent = new Date(session.startedAt) <= now && now < getRenewalTime(session);
  return isBudgetCurrent && isTimeCurrent ? null : nextSession;
}

/** Returns the first time strictly after `now` at which `session` is debited or renewed by time. */
export function getNextSessionDeadline(session: UsageSession, now: Date): Date | null {
  const deadlines = isWallClockSession(session)
    ? listWallClockReports(session).map(({ reportedAt }) => reportedAt)
    : [getRenewalTime(session)];
  return deadlines.find((deadline) => deadline > now) ?? null;
}
