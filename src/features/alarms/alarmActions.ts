import { type Alarm, MAX_ALARM_COUNT } from '~/domain/alarm';
import { toDateTime } from '~/domain/time';
import { requestPermissions } from '~/features/permissions/requestPermissions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { updateWakeEvents } from '~/features/wake/updateWakeEvents';
import type { AppContext } from '~/state/appContext';

export type AlarmSettings = Pick<
  Alarm,
  'time' | 'weekdays' | 'missionType' | 'repTarget' | 'sound' | 'label'
>;

/** Applies `update` to the alarms. An occurrence that is already due keeps its wake event. */
async function updateAlarms(
  context: AppContext,
  update: (alarms: Alarm[]) => Alarm[],
): Promise<void> {
  updateWakeEvents(context);
  context.store.setState(({ alarms }) => ({ alarms: update(alarms) }));
  await reconcileState(context);
}

/** Returns the fields of an alarm that reconcileState has yet to schedule or cancel. */
function getUnscheduledFields({
  services,
}: AppContext): Pick<Alarm, 'systemAlarmId' | 'refusalReason' | 'activeSince'> {
  return {
    systemAlarmId: null,
    refusalReason: null,
    activeSince: toDateTime(services.clock.getNow()),
  };
}

/** Returns false if saving `alarmId` (null for a new alarm) would exceed MAX_ALARM_COUNT. */
export function canSaveAlarm(alarms: readonly Alarm[], alarmId: string | null): boolean {
  return alarms.length < MAX_ALARM_COUNT || alarms.some((alarm) => alarm.id === alarmId);
}

/**
 * Stores and enables the alarm `alarmId`, or a new alarm if it is null. Then schedules it, and
 * prompts for the permissions that it needs and that were never requested.
 */
export async function saveAlarm(
  context: AppContext,
  alarmId: string | null,
  settings: AlarmSettings,
): Promise<void> {
  if (!canSaveAlarm(context.store.getState().alarms, alarmId)) {
    throw new RangeError(`Alarm count must not exceed MAX_ALARM_COUNT (${MAX_ALARM_COUNT})`);
  }
  const id = alarmId ?? context.services.createId();
  const savedAlarm: Alarm = { ...settings, ...getUnscheduledFields(context), id, enabled: true };
  await Promise.all([
    updateAlarms(context, (alarms) => [...alarms.filter((alarm) => alarm.id !== id), savedAlarm]),
    requestPermissions(context, ['alarms', 'notifications', 'camera']),
  ]);
  await context.queues.alarms.onIdle();
}

export async function setAlarmEnabled(
  context: AppContext,
  alarmId: string,
  isEnabled: boolean,
): Promise<void> {
  await updateAlarms(context, (alarms) =>
    alarms.map((alarm) =>
      alarm.id === alarmId
        ? { ...alarm, ...getUnscheduledFields(context), enabled: isEnabled }
        : alarm,
    ),
  );
}

export async function deleteAlarm(context: AppContext, alarmId: string): Promise<void> {
  await updateAlarms(context, (alarms) => alarms.filter((alarm) => alarm.id !== alarmId));
}
