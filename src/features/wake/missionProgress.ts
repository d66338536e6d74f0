import type { MissionAttempt } from '~/domain/mission';
import { toDateTime } from '~/domain/time';
import type { MissionProgress, WakeEvent } from '~/domain/wakeEvent';
import type { AppContext } from '~/state/appContext';
import { selectActiveWakeEvent } from '~/state/selectors';

/** Returns the attempt that `progress` stores for `event`, or a new attempt at its mission. */
export function getMissionAttempt(
  event: WakeEvent,
  progress: MissionProgress | null,
): MissionAttempt {
  const { missionType, repsDone } = progress?.wakeEventId === event.id ? progress : event;
  return { missionType, repsDone };
}

/** Stores `attempt` for the active wake event, so that it survives a relaunch. */
export function saveMissionProgress(
  { services, store }: AppContext,
  attempt: MissionAttempt,
): void {
  const event = selectActiveWakeEvent(store.getState());
  if (event === null) return;
  const lastShownAt = toDateTime(services.clock.getNow());
  store.setState({ missionProgress: { ...attempt, wakeEventId: event.id, lastShownAt } });
}

/** Updates `lastShownAt` if a wake mission is on screen. */
export function recordMissionShown(context: AppContext): void {
  const state = context.store.getState();
  const event = selectActiveWakeEvent(state);
  if (event !== null && state.foregroundedAt !== null) {
    saveMissionProgress(context, getMissionAttempt(event, state.missionProgress));
  }
}
