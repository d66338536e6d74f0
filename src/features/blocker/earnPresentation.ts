import { type LedgerEntry, MAX_BALANCE_MINUTES, sumLedgerByDate } from '~/domain/earnLedger';
import { formatCount } from '~/domain/text';
import { type LocalDate, SECONDS_PER_MINUTE } from '~/domain/time';
import { formatMinutesAndSeconds } from '~/domain/timeFormat';

import type { Enforcement } from './blockerSelectors';

const CREDIT_OUTCOMES: Record<Enforcement, string> = {
  enforced: 'It only runs down while you use your apps.',
  permissionMissing: 'It won’t run down until you allow Screen Time.',
  failed: 'It’s saved, but iOS hasn’t applied it yet. Daymark tries again each time you open it.',
};

export function toWholeMinutes(seconds: number): number {
  return Math.ceil(seconds / SECONDS_PER_MINUTE);
}

export function formatTodayTotals(entries: readonly LedgerEntry[], today: LocalDate): string {
  const totals = sumLedgerByDate(entries.filter(({ at }) => at.startsWith(today))).get(today);
  if (totals === undefined) return 'Minutes only run down while you use your apps.';
  return `Today: ${toWholeMinutes(totals.earnedSeconds)} min earned, ${toWholeMinutes(totals.spentSeconds)} min spent.`;
}

/** Says what a check-in will earn, and why if that is less than `minutesPerCheckIn`. */
export function presentCheckInOffer(
  creditSeconds: number,
  minutesPerCheckIn: number,
): { title: string; message: string } {
  const creditMinutes = toWholeMinutes(creditSeconds);
  const limit = `Your balance holds up to ${MAX_BALANCE_MINUTES} minutes`;
  if (creditMinutes === 0)
    return { title: 'Your balance is full', message: `${limit}. Spend some, then check in again.` };
  return {
    title: `Earn ${formatCount(creditMinutes, 'minute')}`,
    message:
      creditMinutes < minutesPerCheckIn
        ? `${limit}, so this check-in adds ${creditMinutes} instead of ${minutesPerCheckIn}.`
        : 'Finish one activity in front of the camera, and the time is yours.',
  };
}

export function formatCreditOutcome(balanceSeconds: number, enforcement: Enforcement): string {
  return `Your balance is ${formatMinutesAndSeconds(balanceSeconds)}. ${CREDIT_OUTCOMES[enforcement]}`;
}
