import type { MissionAttempt } from '~/domain/mission';
import { toDateTime } from '~/domain/time';
import type { WakeEvent } from '~/domain/wakeEvent';
import { reconcileState } from '~/features/reconcile/reconcileState';
import type { AppContext } from '~/state/appContext';
import { selectActiveWakeEvent } from '~/state/selectors';

import { updateWakeEvents } from './updateWakeEvents';

/** Completes every pending wake event with `attempt`, then cancels the retry alarm. */
export async function completeWakeMission(
  context: AppContext,
  attempt: MissionAttempt,
): Promise<void> {
  const { services, store } = context;
  updateWakeEvents(context);

  function toCompletedEvent(event: WakeEvent): WakeEvent {
    return {
      ...event,
      outcome: 'completed',
      completedAt: toDateTime(services.clock.getNow()),
      completedMissionType: attempt.missionType,
      repsDone: attempt.repsDone,
    };
  }

  const activeEvent = selectActiveWakeEvent(store.getState());
  if (activeEvent !== null) {
    store.setState(({ wakeEvents }) => ({
      wakeEvents: wakeEvents.map((event) =>
        event.outcome === 'pending' ? toCompletedEvent(event) : event,
      ),
      missionProgress: null,
      skippedWakeEvent: null,
      completedWakeEvent: toCompletedEvent(activeEvent),
    }));
  }
  await reconcileState(context);
}
