import type { Alarm } from '~/domain/alarm';
import { applyAlarmStops } from '~/features/wake/applyAlarmStops';
import { recordMissionShown } from '~/features/wake/missionProgress';
import { reconcileRetryAlarm } from '~/features/wake/reconcileRetryAlarm';
import type { AlarmSchedulerStatus, ScheduleResult } from '~/services/alarmScheduler';
import type { AppContext } from '~/state/appContext';
import type { AppStore } from '~/state/appStore';

const SYSTEM_ERROR: ScheduleResult = { systemAlarmId: null, refusalReason: 'systemError' };

/**
 * Matches `alarm` by identity: the result does not apply to an edit made while it was scheduled.
 */
function storeScheduleResult(store: AppStore, alarm: Alarm, result: ScheduleResult): void {
  if (
    alarm.systemAlarmId === result.systemAlarmId &&
    alarm.refusalReason === result.refusalReason
  ) {
    return;
  }
  if (!store.getState().alarms.includes(alarm)) return;
  store.setState(({ alarms }) => ({
    alarms: alarms.map((stored) => (stored === alarm ? { ...alarm, ...result } : stored)),
  }));
}

function isScheduledOnce(alarm: Alarm, status: AlarmSchedulerStatus): boolean {
  const [scheduled, ...duplicates] = status.scheduledAlarms.filter(
    ({ alarmId }) => alarmId === alarm.id,
  );
  return (
    scheduled?.systemAlarmId === alarm.systemAlarmId &&
    scheduled.delivery === status.delivery &&
    duplicates.length === 0
  );
}

async function cancelUnexpectedAlarms(
  { services, store }: AppContext,
  status: AlarmSchedulerStatus,
): Promise<void> {
  for (const { alarmId } of status.scheduledAlarms) {
    const isExpected = store
      .getState()
      .alarms.some((alarm) => alarm.id === alarmId && alarm.enabled);
    if (!isExpected) await services.alarmScheduler.cancel(alarmId);
  }
}

async function scheduleMissingAlarms(
  { services, store }: AppContext,
  status: AlarmSchedulerStatus,
): Promise<void> {
  for (const alarm of store.getState().alarms) {
    if (alarm.enabled && !isScheduledOnce(alarm, status)) {
      storeScheduleResult(store, alarm, await services.alarmScheduler.schedule(alarm));
    }
  }
}

/** Makes the system's alarms equal the enabled alarms, and stores each refusal on its alarm. */
export async function reconcileAlarms(context: AppContext): Promise<void> {
  const { services, store } = context;
  let status: AlarmSchedulerStatus;
  try {
    status = await services.alarmScheduler.getStatus();
    store.setState({ alarmDelivery: status.delivery });
    applyAlarmStops(context, status);
    await cancelUnexpectedAlarms(context, status);
    await scheduleMissingAlarms(context, status);
  } catch (error) {
    const unscheduledAlarms = store
      .getState()
      .alarms.filter((alarm) => alarm.enabled && alarm.systemAlarmId === null);
    unscheduledAlarms.forEach((alarm) => storeScheduleResult(store, alarm, SYSTEM_ERROR));
    throw error;
  } finally {
    // After applyAlarmStops, which needs the previous `lastShownAt` to detect a dismissal.
    recordMissionShown(context);
    await reconcileRetryAlarm(context);
  }
  // Stopping a one-time alarm removes it, also if a time zone or clock change left it enabled.
  if (status.isRinging) {
    await scheduleMissingAlarms(context, await services.alarmScheduler.getStatus());
  }
}
