import type { Alarm } from '~/domain/alarm';
import type { AlarmScheduler, AlarmSchedulerStatus } from '~/services/alarmScheduler';

/** One AlarmDelivery. Inherited methods act only on the alarms of that delivery. */
export interface AlarmBackend extends Pick<
  AlarmScheduler,
  'cancel' | 'cancelAll' | 'setRetryAlarm' | 'markResolved'
> {
  hasPermission(): Promise<boolean>;
  getStatus(): Promise<Omit<AlarmSchedulerStatus, 'delivery'>>;
  /** Resolves to the system alarm id, or to null if `alarm` exceeds the delivery's limit. */
  addAlarm(alarm: Alarm): Promise<string | null>;
}

export function getAlarmTitle(label: string): string {
  return label === '' ? 'Time to get up' : label;
}
