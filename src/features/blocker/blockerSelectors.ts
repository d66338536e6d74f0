import { memoizeOne } from 'memoize-one';

import type { BlockRecords } from '~/domain/blockState';
import { computeBalanceSeconds, computeCreditSeconds } from '~/domain/earnLedger';
import type { AppState } from '~/state/appStore';

const computeBalanceSecondsMemoized = memoizeOne(computeBalanceSeconds);

/** Whether Screen Time enforces the stored settings. */
export type Enforcement = 'enforced' | 'permissionMissing' | 'failed';

export function selectBalanceSeconds(state: AppState): number {
  return computeBalanceSecondsMemoized(state.earnLedger);
}

/** Returns the credit that a check-in completed now would add. */
export function selectCreditSeconds(state: AppState): number {
  return computeCreditSeconds(selectBalanceSeconds(state), state.blockConfig.minutesPerCheckIn);
}

/** Returns a new object on each call. */
export function selectBlockRecords(state: AppState): BlockRecords {
  const { blockConfig, escapeUses } = state;
  return { blockConfig, escapeUses, balanceSeconds: selectBalanceSeconds(state) };
}

export function selectEnforcement({ permissions, stepErrors }: AppState): Enforcement {
  if (permissions !== null && permissions.screenTime !== 'granted') return 'permissionMissing';
  return stepErrors.blocker === undefined ? 'enforced' : 'failed';
}
