import { type LedgerEntry, MAX_BALANCE_MINUTES, sumLedgerByDate } from '~/domain/earnLedger';
import { formatCount } from '~/domain/text';
import { type LocalDate, toWholeMinutes } from '~/domain/time';
import { formatMinutesAndSeconds } from '~/domain/timeFormat';
import { isWallClockSession } from '~/domain/usageSession';

import type { Enforcement } from '../blockerSelectors';
import type { BlockStatus } from '../blockStatusPresentation';

const CREDIT_OUTCOMES: Record<Enforcement | 'wallClock', string> = {
  enforced: 'It only runs down while you use your apps.',
  wallClock: 'iOS is misreporting app use, so it runs down by the clock.',
  permissionMissing: 'It won’t run down until you allow Screen Time.',
  failed: 'It’s saved, but iOS hasn’t applied it yet. Daymark tries again each time you open it.',
};

export function formatTodayTotals(entries: readonly LedgerEntry[], today: LocalDate): string {
  const totals = sumLedgerByDate(entries.filter(({ at }) => at.startsWith(today))).get(today);
  if (totals === undefined) return 'Nothing earned or spent yet today.';
  return `Today: ${toWholeMinutes(totals.earnedSeconds)} min earned, ${toWholeMinutes(totals.spentSeconds)} min spent.`;
}

/** Describes `creditSeconds`, with the reason if it is less than `minutesPerCheckIn`. */
export function presentCheckInOffer(
  creditSeconds: number,
  minutesPerCheckIn: number,
): { title: string; message: string } {
  const creditMinutes = toWholeMinutes(creditSeconds);
  const limit = `Your balance holds up to ${MAX_BALANCE_MINUTES} minutes`;
  if (creditMinutes === 0) {
    return { title: 'Your balance is full', message: `${limit}. Spend some, then check in again.` };
  }
  return {
    title: `Earn ${formatCount(creditMinutes, 'minute')}`,
    message:
      creditMinutes < minutesPerCheckIn
        ? `${limit}, so this check-in adds ${creditMinutes} instead of ${minutesPerCheckIn}.`
        : 'Finish one mission in front of the camera, and the time is yours.',
  };
}

export function isCountingByWallClock({ usageSession }: BlockStatus): boolean {
  return usageSession !== null && isWallClockSession(usageSession);
}

export function formatCreditOutcome(status: BlockStatus): string {
  const outcome = CREDIT_OUTCOMES[isCountingByWallClock(status) ? 'wallClock' : status.enforcement];
  return `Your balance is ${formatMinutesAndSeconds(status.balanceSeconds)}. ${outcome}`;
}
