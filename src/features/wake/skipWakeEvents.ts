import type { WakeEvent } from '~/domain/wakeEvent';
import type { AppStore } from '~/state/appStore';
import { selectActiveWakeEvent } from '~/state/selectors';

import { getMissionAttempt } from './missionProgress';

/** Resolves as skipped each pending event for which `shouldSkip` returns true. */
export function skipWakeEvents(store: AppStore, shouldSkip: (event: WakeEvent) => boolean): void {
  if (selectActiveWakeEvent(store.getState()) === null) return;
  const { wakeEvents, missionProgress } = store.getState();
  const skippedIds = new Set(
    wakeEvents
      .filter((event) => event.outcome === 'pending' && shouldSkip(event))
      .map((event) => event.id),
  );
  if (skippedIds.size === 0) return;

  function toSkippedEvent(event: WakeEvent): WakeEvent {
    const { repsDone } = getMissionAttempt(event, missionProgress);
    return { ...event, outcome: 'skipped', repsDone };
  }

  const isProgressStale = missionProgress !== null && skippedIds.has(missionProgress.wakeEventId);
  store.setState({
    wakeEvents: wakeEvents.map((event) =>
      skippedIds.has(event.id) ? toSkippedEvent(event) : event,
    ),
    missionProgress: isProgressStale ? null : missionProgress,
    completedWakeEvent: null,
  });
}

/** Shows the skip notice for the latest skipped event, once, and only in the foreground. */
export function reportLatestSkip(store: AppStore): void {
  const { wakeEvents, reportedSkipId, foregroundedAt } = store.getState();
  if (foregroundedAt === null) return;
  const latestSkip = wakeEvents.findLast((event) => event.outcome === 'skipped');
  if (latestSkip !== undefined && latestSkip.id !== reportedSkipId) {
    store.setState({ reportedSkipId: latestSkip.id, skippedWakeEvent: latestSkip });
  }
}
