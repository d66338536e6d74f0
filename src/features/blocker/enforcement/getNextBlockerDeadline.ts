import { getBlockState, getBlockStateEnd } from '~/domain/blockState';
import { getNextSessionDeadline } from '~/domain/usageSession';
import type { AppState } from '~/state/appStore';

import { selectBlockRecords } from '../blockerSelectors';

/** Returns the first time strictly after `now` at which the block state changes by itself. */
export function getNextBlockerDeadline(state: AppState, now: Date): Date | null {
  const blockState = getBlockState(selectBlockRecords(state), now);
  return blockState.kind === 'earnOpen' && state.usageSession !== null
    ? getNextSessionDeadline(state.usageSession, now)
    : getBlockStateEnd(blockState);
}
