import { addSeconds } from 'date-fns/addSeconds';

import type { Alarm, RefusalReason } from '~/domain/alarm';
import { isOneTimeAlarm, listOccurrences } from '~/domain/alarmSchedule';
import { toDateTime } from '~/domain/time';
import { getWakeDeadline, RETRY_DELAY_SECONDS } from '~/domain/wakeEvent';
import type {
  AlarmDelivery,
  AlarmScheduler,
  AlarmStop,
  RetryAlarm,
  ScheduledAlarm,
} from '~/services/alarmScheduler';
import type { Clock } from '~/services/clock';

import type { FakePermissions } from './fakePermissions';

type RingingAlarm = Omit<RetryAlarm, 'fireAt'>;

export interface SchedulerEntry extends ScheduledAlarm {
  alarm: Alarm;
  /** Occurrences up to this time do not ring. */
  stoppedAt: Date;
}

export interface FakeAlarmScheduler extends AlarmScheduler {
  entries: Map<string, SchedulerEntry>;
  retryAlarm: RetryAlarm | null;
  stops: AlarmStop[];
  /** The alarm id of each `schedule` call. */
  scheduleCalls: string[];
  /** If set, `schedule` refuses every alarm with this reason. */
  refusalReason: RefusalReason | null;
  /** If true, `getStatus` and `cancelAll` reject. */
  isFailing: boolean;
  /** Returns the entries whose delivery has permission. The others do not ring. */
  listPermittedEntries(): SchedulerEntry[];
  /** A system alarm rings from its fire time, by `clock`, until it is stopped. */
  getRingingAlarm(): RingingAlarm | null;
  /** Simulates the system Stop control and its intent. */
  pressStop(options?: { canScheduleRetry: boolean }): void;
}

export function createFakeAlarmScheduler(
  clock: Clock,
  permissions: FakePermissions,
): FakeAlarmScheduler {
  let resolvedUntil = new Date(0);

  function getDelivery(): AlarmDelivery | null {
    if (permissions.statuses.alarms === 'granted') return 'system';
    return permissions.statuses.notifications === 'granted' ? 'notification' : null;
  }

  function getLastFireTime(entry: SchedulerEntry): Date | undefined {
    return listOccurrences(entry.alarm, entry.stoppedAt, clock.getNow()).at(-1);
  }

  function isRetryAlarmDue(): boolean {
    return scheduler.retryAlarm !== null && scheduler.retryAlarm.fireAt <= clock.getNow();
  }

  function stopDueAlarms(): void {
    for (const entry of scheduler.listPermittedEntries()) {
      if (getLastFireTime(entry) === undefined) continue;
      entry.stoppedAt = clock.getNow();
      if (isOneTimeAlarm(entry.alarm)) scheduler.entries.delete(entry.alarmId);
    }
    if (isRetryAlarmDue()) scheduler.retryAlarm = null;
  }

  const scheduler: FakeAlarmScheduler = {
    entries: new Map(),
    retryAlarm: null,
    stops: [],
    scheduleCalls: [],
    refusalReason: null,
    isFailing: false,

    async getStatus() {
      if (scheduler.isFailing) throw new Error('getStatus failed');
      return {
        delivery: getDelivery(),
        scheduledAlarms: [...scheduler.entries.values()],
        retryAlarm: scheduler.retryAlarm,
        isRinging: scheduler.getRingingAlarm() !== null,
        stops: scheduler.stops,
      };
    },
    async schedule(alarm) {
      scheduler.scheduleCalls.push(alarm.id);
      scheduler.entries.delete(alarm.id);
      const delivery = getDelivery();
      const { refusalReason } = scheduler;
      if (delivery === null) return { systemAlarmId: null, refusalReason: 'permissionMissing' };
      if (refusalReason !== null) return { systemAlarmId: null, refusalReason };
      const systemAlarmId = `${delivery}:${alarm.id}:${scheduler.scheduleCalls.length}`;
      const stoppedAt = clock.getNow();
      scheduler.entries.set(alarm.id, {
        alarmId: alarm.id,
        systemAlarmId,
        delivery,
        alarm,
        stoppedAt,
      });
      return { systemAlarmId, refusalReason: null };
    },
    async cancel(alarmId) {
      scheduler.entries.delete(alarmId);
    },
    async cancelAll() {
      if (scheduler.isFailing) throw new Error('cancelAll failed');
      scheduler.entries.clear();
      scheduler.retryAlarm = null;
      scheduler.stops = [];
    },
    async setRetryAlarm(retryAlarm) {
      scheduler.retryAlarm = retryAlarm;
    },
    stopRinging: async () => stopDueAlarms(),
    async markResolved(until) {
      resolvedUntil = until;
      scheduler.stops = scheduler.stops.filter((stop) => new Date(stop.scheduledAt) > until);
    },

    listPermittedEntries: () =>
      [...scheduler.entries.values()].filter(
        ({ delivery }) =>
          permissions.statuses[delivery === 'system' ? 'alarms' : 'notifications'] === 'granted',
      ),
    getRingingAlarm() {
      if (getDelivery() !== 'system') return null;
      for (const entry of scheduler.entries.values()) {
        const fireAt = getLastFireTime(entry);
        if (fireAt !== undefined && entry.delivery === 'system') {
          const { id, label, sound } = entry.alarm;
          return { alarmId: id, scheduledAt: toDateTime(fireAt), label, sound };
        }
      }
      return isRetryAlarmDue() ? scheduler.retryAlarm : null;
    },
    pressStop({ canScheduleRetry } = { canScheduleRetry: true }) {
      const ringingAlarm = scheduler.getRingingAlarm();
      if (ringingAlarm === null) throw new Error('pressStop requires a ringing system alarm');
      const { alarmId, scheduledAt } = ringingAlarm;
      stopDueAlarms();
      if (new Date(scheduledAt) <= resolvedUntil) return;
      scheduler.stops = [...scheduler.stops, { alarmId, scheduledAt, stoppedAt: clock.getNow() }];
      const fireAt = addSeconds(clock.getNow(), RETRY_DELAY_SECONDS);
      if (canScheduleRetry && fireAt < getWakeDeadline(scheduledAt)) {
        scheduler.retryAlarm = { ...ringingAlarm, fireAt };
      }
    },
  };
  return scheduler;
}
