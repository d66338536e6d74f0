import type { AppState } from '~/state/appStore';

/** Returns the first time strictly after `now` at which a night starts or expires. */
export function getNextWindDownDeadline(_state: AppState, _now: Date): Date | null {
  return null;
}
