import { addMinutes } from 'date-fns/addMinutes';
import { startOfSecond } from 'date-fns/startOfSecond';

import type { Alarm } from '~/domain/alarm';
import { appendWakeEvents, disableFiredAlarms } from '~/domain/dueWakeEvents';
import { getRecordedTime } from '~/domain/time';
import {
  createWakeEvent,
  isWakeEventExpired,
  type MissionProgress,
  type WakeEvent,
} from '~/domain/wakeEvent';
import type { AlarmSchedulerStatus, AlarmStop } from '~/services/alarmScheduler';
import type { AppContext } from '~/state/appContext';

import { reportLatestSkip, skipWakeEvents } from './skipWakeEvents';

const DISMISSAL_TIMEOUT_MINUTES = 5;

/**
 * A stop proves that its alarm rang, also where a time zone or clock change hides the occurrence.
 */
function listLoggedEvents(alarms: readonly Alarm[], stops: readonly AlarmStop[]): WakeEvent[] {
  return alarms.flatMap((alarm) =>
    stops
      .filter((stop) => stop.alarmId === alarm.id)
      // A stop at another time belongs to the alarm as it was before an edit.
      .filter((stop) => getRecordedTime(stop.scheduledAt) === alarm.time)
      .filter((stop) => Date.parse(stop.scheduledAt) > Date.parse(alarm.activeSince))
      .map((stop) => createWakeEvent(alarm, stop.scheduledAt)),
  );
}

/** Dismissed: stopped, with no retry alarm, and not shown within DISMISSAL_TIMEOUT_MINUTES. */
function isDismissed(
  event: WakeEvent,
  status: AlarmSchedulerStatus,
  progress: MissionProgress | null,
  now: Date,
): boolean {
  const lastStop = status.stops.findLast(
    (stop) => stop.alarmId === event.alarmId && stop.stoppedAt >= new Date(event.scheduledAt),
  );
  if (lastStop === undefined || status.retryAlarm !== null || status.isRinging) return false;
  const wasShown =
    progress !== null && new Date(progress.lastShownAt) >= startOfSecond(lastStop.stoppedAt);
  return !wasShown && now > addMinutes(lastStop.stoppedAt, DISMISSAL_TIMEOUT_MINUTES);
}

/** Creates the wake events that only `status.stops` records, and skips the dismissed ones. */
export function applyAlarmStops(
  { services, store }: AppContext,
  status: AlarmSchedulerStatus,
): void {
  if (status.stops.length === 0) return;
  const { alarms, wakeEvents, missionProgress } = store.getState();
  const now = services.clock.getNow();

  const updatedEvents = appendWakeEvents(wakeEvents, listLoggedEvents(alarms, status.stops));
  store.setState({
    wakeEvents: updatedEvents,
    alarms: disableFiredAlarms(alarms, updatedEvents.slice(wakeEvents.length)),
  });
  skipWakeEvents(
    store,
    (event) => isWakeEventExpired(event, now) || isDismissed(event, status, missionProgress, now),
  );
  reportLatestSkip(store);
}
