import type { Alarm } from '~/domain/alarm';
import { isOneTimeAlarm } from '~/domain/alarmSchedule';
import { listDueWakeEvents } from '~/domain/dueWakeEvents';
import { isWakeEventExpired } from '~/domain/wakeEvent';
import { readCheckpoint } from '~/features/reconcile/readCheckpoint';
import type { AlarmSchedulerStatus } from '~/services/alarmScheduler';
import type { AppContext } from '~/state/appContext';

/** Lost: stored as scheduled, but the system no longer has it, or has no permission to ring it. */
function isAlarmLost(alarm: Alarm, status: AlarmSchedulerStatus): boolean {
  if (alarm.systemAlarmId === null) return false;
  if (status.delivery === null) return true;
  const scheduled = status.scheduledAlarms.find(({ alarmId }) => alarmId === alarm.id);
  // The system removes a one-time alarm after it fires.
  if (scheduled === undefined) return !isOneTimeAlarm(alarm);
  const isRevoked = scheduled.delivery === 'system' && status.delivery !== 'system';
  return isRevoked || scheduled.systemAlarmId !== alarm.systemAlarmId;
}

/**
 * Returns true if an occurrence came due that the app cannot ring itself, because it has expired or
 * the app is in the background. It needs a wake event only if the system rang it.
 */
export function hasUnobservedOccurrence({ services, store }: AppContext): boolean {
  const { alarms, wakeCheckpoint, foregroundedAt } = store.getState();
  if (wakeCheckpoint === null) return false;
  const checkpoint = readCheckpoint(services.clock);
  const now = new Date(checkpoint.epochMs);
  return alarms
    .flatMap((alarm) => listDueWakeEvents(alarm, wakeCheckpoint, checkpoint))
    .some((event) => foregroundedAt === null || isWakeEventExpired(event, now));
}

/**
 * Clears the `systemAlarmId` of each lost alarm, so that its due occurrences create no wake event.
 */
export async function markLostAlarms({ services, store }: AppContext): Promise<void> {
  const status = await services.alarmScheduler.getStatus();
  const { alarms } = store.getState();
  if (!alarms.some((alarm) => isAlarmLost(alarm, status))) return;
  store.setState({
    alarms: alarms.map((alarm) =>
      isAlarmLost(alarm, status) ? { ...alarm, systemAlarmId: null } : alarm,
    ),
  });
}
