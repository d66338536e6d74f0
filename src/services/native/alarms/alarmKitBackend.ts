import { alarmSoundSchema } from '~/domain/alarm';
import { parseTimeOfDay, SECONDS_PER_MINUTE } from '~/domain/time';
import { RETRY_DELAY_SECONDS, WAKE_TIMEOUT_MINUTES } from '~/domain/wakeEvent';
import type { RetryAlarm } from '~/services/alarmScheduler';

import { type AlarmBackend, getAlarmTitle } from './alarmBackend';
import type {
  AlarmKitModule,
  AlarmKitRequest,
  AlarmKitTrigger,
} from '../../../../modules/daymark-alarms';

function createRequest(
  { alarmId, label, sound }: Pick<RetryAlarm, 'alarmId' | 'label' | 'sound'>,
  trigger: AlarmKitTrigger,
): AlarmKitRequest {
  return {
    alarmId,
    label,
    title: getAlarmTitle(label),
    sound,
    trigger,
    retryDelaySeconds: RETRY_DELAY_SECONDS,
    timeoutSeconds: WAKE_TIMEOUT_MINUTES * SECONDS_PER_MINUTE,
  };
}

function isRetryRequest(request: AlarmKitRequest): boolean {
  return 'retry' in request.trigger;
}

function findRetryAlarm(requests: readonly AlarmKitRequest[]): RetryAlarm | null {
  for (const { alarmId, label, sound, trigger } of requests) {
    if (!('retry' in trigger)) continue;
    const { scheduledAt, fireAtMs } = trigger.retry;
    const fireAt = new Date(fireAtMs);
    return { alarmId, label, sound: alarmSoundSchema.parse(sound), scheduledAt, fireAt };
  }
  return null;
}

export function createAlarmKitBackend(alarmKit: AlarmKitModule): AlarmBackend {
  async function cancelAlarms(shouldCancel: (request: AlarmKitRequest) => boolean): Promise<void> {
    const { alarms } = await alarmKit.getState();
    for (const { systemAlarmId, request } of alarms) {
      if (shouldCancel(request)) await alarmKit.cancelAlarm(systemAlarmId);
    }
  }

  return {
    hasPermission: async () => (await alarmKit.getAuthorizationStatus()) === 'granted',
    async getStatus() {
      const { alarms, stops } = await alarmKit.getState();
      return {
        scheduledAlarms: alarms
          .filter(({ request }) => !isRetryRequest(request))
          .map(({ systemAlarmId, request }) => ({
            alarmId: request.alarmId,
            systemAlarmId,
            delivery: 'system',
          })),
        retryAlarm: findRetryAlarm(alarms.map(({ request }) => request)),
        isRinging: alarms.some(({ isAlerting }) => isAlerting),
        stops: stops.map(({ stoppedAtMs, ...stop }) => ({
          ...stop,
          stoppedAt: new Date(stoppedAtMs),
        })),
      };
    },
    addAlarm({ id, label, sound, time, weekdays }) {
      const timeOfDay = { ...parseTimeOfDay(time), weekdays };
      return alarmKit.scheduleAlarm(createRequest({ alarmId: id, label, sound }, { timeOfDay }));
    },
    cancel: (alarmId) =>
      cancelAlarms((request) => request.alarmId === alarmId && !isRetryRequest(request)),
    cancelAll: () => alarmKit.clearAll(),
    async setRetryAlarm(retryAlarm) {
      if (retryAlarm === null) return cancelAlarms(isRetryRequest);
      const retry = { scheduledAt: retryAlarm.scheduledAt, fireAtMs: retryAlarm.fireAt.getTime() };
      const systemAlarmId = await alarmKit.scheduleAlarm(createRequest(retryAlarm, { retry }));
      if (systemAlarmId === null) {
        throw new Error(`The retry alarm of ${retryAlarm.alarmId} exceeds the AlarmKit limit`);
      }
    },
    markResolved: (until) => alarmKit.markResolved(until.getTime()),
  };
}
