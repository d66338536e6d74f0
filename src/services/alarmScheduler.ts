import type { Alarm, AlarmSound, RefusalReason } from '~/domain/alarm';
import type { DateTime } from '~/domain/time';

/** `system` is AlarmKit. `notification` is the fallback, which a muted phone silences. */
export type AlarmDelivery = 'system' | 'notification';

export type ScheduleResult =
  | { systemAlarmId: string; refusalReason: null }
  | { systemAlarmId: null; refusalReason: RefusalReason };

export interface ScheduledAlarm {
  alarmId: string;
  systemAlarmId: string;
  delivery: AlarmDelivery;
}

/**
 * Rings again for one occurrence of an alarm. With `system` delivery it is one alarm at `fireAt`.
 * With `notification` delivery it is a series of follow-ups, RETRY_DELAY_SECONDS apart, that starts
 * at `fireAt` and ends before the occurrence's wake deadline.
 */
export interface RetryAlarm {
  alarmId: string;
  /** Fire time of the occurrence. */
  scheduledAt: DateTime;
  label: string;
  sound: AlarmSound;
  fireAt: Date;
}

/** An entry of the native log: the user stopped a system alarm or its retry alarm. */
export interface AlarmStop {
  alarmId: string;
  /** Fire time of the occurrence, with the UTC offset in effect when it was first stopped. */
  scheduledAt: DateTime;
  stoppedAt: Date;
}

export interface AlarmSchedulerStatus {
  /** The delivery that `schedule` uses now, or null if neither has permission. */
  delivery: AlarmDelivery | null;
  /** Alarms of both deliveries, without the retry alarm. */
  scheduledAlarms: ScheduledAlarm[];
  /** The retry alarm while it is scheduled or ringing. */
  retryAlarm: RetryAlarm | null;
  /** True while a system alarm or the system retry alarm is ringing. */
  isRinging: boolean;
  /** Oldest first. */
  stops: AlarmStop[];
}

/** No method prompts for a permission. */
export interface AlarmScheduler {
  getStatus(): Promise<AlarmSchedulerStatus>;
  /**
   * Replaces whatever is scheduled for `alarm.id`. After a refusal, nothing is scheduled for it.
   */
  schedule(alarm: Alarm): Promise<ScheduleResult>;
  /** Cancels the alarm in both deliveries. Leaves the retry alarm. */
  cancel(alarmId: string): Promise<void>;
  /** Cancels every alarm and the retry alarm, and deletes all natively stored state. */
  cancelAll(): Promise<void>;
  /** Replaces the single retry alarm, or cancels it if `retryAlarm` is null. */
  setRetryAlarm(retryAlarm: RetryAlarm | null): Promise<void>;
  /** Stops every ringing system alarm without logging a stop. A weekly alarm stays scheduled. */
  stopRinging(): Promise<void>;
  /**
   * Records natively that occurrences scheduled at or before `until` are resolved, so that stopping
   * one schedules no retry alarm, and removes their stops and delivered notifications. Each call
   * replaces the recorded value.
   */
  markResolved(until: Date): Promise<void>;
}
