import type { Alarm } from '~/domain/alarm';
import type { AlarmDelivery, AlarmScheduler, ScheduleResult } from '~/services/alarmScheduler';
import type { Clock } from '~/services/clock';

import type { NotificationsLibrary } from '../notifications';
import type { AlarmBackend } from './alarmBackend';
import { createAlarmKitBackend } from './alarmKitBackend';
import { createNotificationBackend } from './notificationBackend';
import type { AlarmKitModule } from '../../../../modules/daymark-alarms';

async function addAlarm(backend: AlarmBackend, alarm: Alarm): Promise<ScheduleResult> {
  try {
    const systemAlarmId = await backend.addAlarm(alarm);
    return systemAlarmId === null
      ? { systemAlarmId, refusalReason: 'limitReached' }
      : { systemAlarmId, refusalReason: null };
  } catch {
    // Some of the alarm's weekdays may have been scheduled before the failure.
    await backend.cancel(alarm.id);
    return { systemAlarmId: null, refusalReason: 'systemError' };
  }
}

/** Schedules with AlarmKit if it has permission, and otherwise with notifications. */
export function createNativeAlarmScheduler(
  alarmKit: AlarmKitModule,
  notifications: NotificationsLibrary,
  clock: Clock,
): AlarmScheduler {
  const backends: Record<AlarmDelivery, AlarmBackend> = {
    system: createAlarmKitBackend(alarmKit),
    notification: createNotificationBackend(notifications, clock),
  };

  async function getDelivery(): Promise<AlarmDelivery | null> {
    if (await backends.system.hasPermission()) return 'system';
    return (await backends.notification.hasPermission()) ? 'notification' : null;
  }

  async function runOnBackends(task: (backend: AlarmBackend) => Promise<void>): Promise<void> {
    await Promise.all(Object.values(backends).map(task));
  }

  function cancelAlarm(alarmId: string): Promise<void> {
    return runOnBackends((backend) => backend.cancel(alarmId));
  }

  return {
    async getStatus() {
      const [delivery, system, notification] = await Promise.all([
        getDelivery(),
        backends.system.getStatus(),
        backends.notification.getStatus(),
      ]);
      return {
        ...system,
        delivery,
        scheduledAlarms: [...system.scheduledAlarms, ...notification.scheduledAlarms],
        retryAlarm: system.retryAlarm ?? notification.retryAlarm,
      };
    },
    async schedule(alarm) {
      const delivery = await getDelivery();
      await cancelAlarm(alarm.id);
      return delivery === null
        ? { systemAlarmId: null, refusalReason: 'permissionMissing' }
        : addAlarm(backends[delivery], alarm);
    },
    cancel: cancelAlarm,
    cancelAll: () => runOnBackends((backend) => backend.cancelAll()),
    async setRetryAlarm(retryAlarm) {
      const delivery = await getDelivery();
      const activeBackend = delivery === null ? null : backends[delivery];
      // In this order, a retry alarm exists at every instant, also when the delivery has changed.
      await activeBackend?.setRetryAlarm(retryAlarm);
      await runOnBackends(async (backend) => {
        if (backend !== activeBackend) await backend.setRetryAlarm(null);
      });
    },
    stopRinging: () => alarmKit.stopAlertingAlarms(),
    markResolved: (until) => runOnBackends((backend) => backend.markResolved(until)),
  };
}
