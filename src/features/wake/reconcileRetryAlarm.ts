import { addSeconds } from 'date-fns/addSeconds';

import type { Alarm } from '~/domain/alarm';
import { findNearestOccurrence } from '~/domain/alarmSchedule';
import { toDateTime } from '~/domain/time';
import {
  createWakeEvent,
  getWakeDeadline,
  RETRY_DELAY_SECONDS,
  type WakeEvent,
} from '~/domain/wakeEvent';
import type { AlarmSchedulerStatus, RetryAlarm } from '~/services/alarmScheduler';
import type { AppContext } from '~/state/appContext';
import { selectActiveWakeEvent } from '~/state/selectors';

import { updateWakeEvents } from './updateWakeEvents';

/** Below this output volume the in-app sound does not replace the system alarm. */
const MIN_AUDIBLE_VOLUME = 0.1;

/**
 * Returns a retry alarm RETRY_DELAY_SECONDS after `after`, or null if `event` has expired by then.
 */
function createRetryAlarm(event: WakeEvent, after: Date): RetryAlarm | null {
  const { alarmId, scheduledAt, label, sound } = event;
  const fireAt = addSeconds(after, RETRY_DELAY_SECONDS);
  return fireAt < getWakeDeadline(scheduledAt)
    ? { alarmId, scheduledAt, label, sound, fireAt }
    : null;
}

/** A notification runs no code when it is cleared, so its follow-ups are scheduled in advance. */
function createUpcomingFollowUps(alarms: readonly Alarm[], now: Date): RetryAlarm | null {
  const scheduledAlarms = alarms.filter((alarm) => alarm.systemAlarmId !== null);
  const nearest = findNearestOccurrence(scheduledAlarms, now);
  if (nearest === null) return null;
  return createRetryAlarm(
    createWakeEvent(nearest.alarm, toDateTime(nearest.fireAt)),
    nearest.fireAt,
  );
}

function isSameRetryAlarm(first: RetryAlarm | null, second: RetryAlarm | null): boolean {
  return (
    first?.alarmId === second?.alarmId &&
    first?.fireAt.getTime() === second?.fireAt.getTime() &&
    first?.label === second?.label &&
    first?.sound === second?.sound
  );
}

/** A later retry alarm belongs to another occurrence, or was scheduled before a clock change. */
function isRetryImminent(retryAlarm: RetryAlarm | null, now: Date): boolean {
  return retryAlarm !== null && retryAlarm.fireAt <= addSeconds(now, RETRY_DELAY_SECONDS);
}

async function maintainRetryAlarm(
  { services, store }: AppContext,
  status: AlarmSchedulerStatus,
): Promise<void> {
  const { alarmScheduler, clock, soundPlayer } = services;
  const { foregroundedAt, wakeEvents } = store.getState();
  // Of several pending events, the latest has the latest deadline.
  const event = wakeEvents.findLast(({ outcome }) => outcome === 'pending');
  if (event === undefined || status.delivery === null) return;

  const isAppAudible =
    foregroundedAt !== null && soundPlayer.getOutputVolume() >= MIN_AUDIBLE_VOLUME;
  if (isAppAudible) {
    await alarmScheduler.setRetryAlarm(createRetryAlarm(event, clock.getNow()));
    await alarmScheduler.stopRinging();
  } else if (!isRetryImminent(status.retryAlarm, clock.getNow()) && !status.isRinging) {
    await alarmScheduler.setRetryAlarm(createRetryAlarm(event, clock.getNow()));
  }
}

async function clearResolvedAlarms(
  { services, store }: AppContext,
  status: AlarmSchedulerStatus,
): Promise<void> {
  const { alarmScheduler, clock } = services;
  const now = clock.getNow();
  await alarmScheduler.markResolved(now);
  if (status.isRinging) await alarmScheduler.stopRinging();

  const expectedRetryAlarm =
    status.delivery === 'notification'
      ? createUpcomingFollowUps(store.getState().alarms, now)
      : null;
  if (!isSameRetryAlarm(status.retryAlarm, expectedRetryAlarm)) {
    await alarmScheduler.setRetryAlarm(expectedRetryAlarm);
  }
}

/**
 * Keeps a retry alarm scheduled while a wake event is pending. It is postponed for as long as the
 * app itself is audible, so it fires only after a force-quit, backgrounding or volume-down.
 */
export async function reconcileRetryAlarm(context: AppContext): Promise<void> {
  const status = await context.services.alarmScheduler.getStatus();
  // An alarm that fired during the preceding native calls must not be marked resolved.
  updateWakeEvents(context);
  if (selectActiveWakeEvent(context.store.getState()) === null) {
    await clearResolvedAlarms(context, status);
  } else {
    await maintainRetryAlarm(context, status);
  }
}
