import type { AppState } from '~/state/appStore';

/** Returns the first time strictly after `now` at which the block state changes by itself. */
export function getNextBlockerDeadline(_state: AppState, _now: Date): Date | null {
  return null;
}
