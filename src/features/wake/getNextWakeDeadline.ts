import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';

import { findNearestOccurrence } from '~/domain/alarmSchedule';
import { getWakeDeadline } from '~/domain/wakeEvent';
import type { AppState } from '~/state/appStore';
import { selectActiveWakeEvent } from '~/state/selectors';

/** Must be well below RETRY_DELAY_SECONDS. */
const RETRY_POSTPONE_INTERVAL_SECONDS = 10;

/**
 * Returns the next time at which an alarm fires, an event expires or the retry alarm is postponed.
 */
export function getNextWakeDeadline(state: AppState, now: Date): Date | null {
  const activeEvent = selectActiveWakeEvent(state);
  if (activeEvent === null) return findNearestOccurrence(state.alarms, now)?.fireAt ?? null;
  return min([
    addSeconds(now, RETRY_POSTPONE_INTERVAL_SECONDS),
    getWakeDeadline(activeEvent.scheduledAt),
  ]);
}
