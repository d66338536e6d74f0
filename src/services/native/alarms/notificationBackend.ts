import type { Notification, NotificationRequest } from 'expo-notifications';

import { MS_PER_SECOND } from '~/domain/time';
import type { RetryAlarm, ScheduledAlarm } from '~/services/alarmScheduler';
import type { Clock } from '~/services/clock';

import {
  type NotificationData,
  type NotificationsLibrary,
  parseNotificationData,
} from '../notifications';
import type { AlarmBackend } from './alarmBackend';
import {
  createAlarmRequests,
  createFollowUpRequests,
  type IdentifiedRequest,
  MAX_FOLLOW_UP_COUNT,
} from './notificationRequests';

/** iOS discards pending requests beyond this count without an error. */
const MAX_PENDING_REQUEST_COUNT = 64;
const REMINDER_REQUEST_COUNT = 1;
const MAX_ALARM_REQUEST_COUNT =
  MAX_PENDING_REQUEST_COUNT - MAX_FOLLOW_UP_COUNT - REMINDER_REQUEST_COUNT;

type AlarmData = Extract<NotificationData, { kind: 'alarm' }>;

/**
 * Includes `activeSince` and `requestCount`, so that the requests of another edit, or of an alarm
 * that lost one, do not match the stored id. Reconciliation then replaces or cancels them.
 */
function formatSystemAlarmId(
  { alarmId, activeSince }: Omit<AlarmData, 'kind'>,
  requestCount: number,
): string {
  return `notification:${alarmId}:${activeSince}:${requestCount}`;
}

/** Returns one entry per alarm request. */
function listAlarmData(requests: readonly NotificationRequest[]): AlarmData[] {
  return requests.map(parseNotificationData).filter((data) => data?.kind === 'alarm');
}

function listScheduledAlarms(requests: readonly NotificationRequest[]): ScheduledAlarm[] {
  const entries = listAlarmData(requests);
  const entryByAlarmId = new Map(entries.map((entry) => [entry.alarmId, entry]));
  return [...entryByAlarmId].map(([alarmId, entry]) => ({
    alarmId,
    systemAlarmId: formatSystemAlarmId(
      entry,
      entries.filter((other) => other.alarmId === alarmId).length,
    ),
    delivery: 'notification',
  }));
}

function findNextFollowUp(requests: readonly NotificationRequest[]): RetryAlarm | null {
  const [followUp] = requests
    .map(parseNotificationData)
    .filter((data) => data?.kind === 'followUp')
    .sort((first, second) => first.fireAtMs - second.fireAtMs);
  if (followUp === undefined) return null;
  const { alarmId, scheduledAt, label, sound, fireAtMs } = followUp;
  return { alarmId, scheduledAt, label, sound, fireAt: new Date(fireAtMs) };
}

function isOccurrenceResolved({ request, date }: Notification, untilMs: number): boolean {
  const data = parseNotificationData(request);
  if (data?.kind === 'followUp') return Date.parse(data.scheduledAt) <= untilMs;
  // On iOS, `date` is in seconds.
  return data?.kind === 'alarm' && date * MS_PER_SECOND <= untilMs;
}

export function createNotificationBackend(
  notifications: NotificationsLibrary,
  clock: Clock,
): AlarmBackend {
  const triggerTypes = notifications.SchedulableTriggerInputTypes;

  async function scheduleRequests(requests: readonly IdentifiedRequest[]): Promise<void> {
    for (const request of requests) await notifications.scheduleNotificationAsync(request);
  }

  async function cancelRequests(
    shouldCancel: (data: NotificationData, identifier: string) => boolean,
  ): Promise<void> {
    for (const request of await notifications.getAllScheduledNotificationsAsync()) {
      const data = parseNotificationData(request);
      if (data !== undefined && shouldCancel(data, request.identifier)) {
        await notifications.cancelScheduledNotificationAsync(request.identifier);
      }
    }
  }

  async function dismissNotifications(untilMs: number): Promise<void> {
    for (const notification of await notifications.getPresentedNotificationsAsync()) {
      if (isOccurrenceResolved(notification, untilMs)) {
        await notifications.dismissNotificationAsync(notification.request.identifier);
      }
    }
  }

  return {
    hasPermission: async () => (await notifications.getPermissionsAsync()).granted,
    async getStatus() {
      const requests = await notifications.getAllScheduledNotificationsAsync();
      return {
        scheduledAlarms: listScheduledAlarms(requests),
        retryAlarm: findNextFollowUp(requests),
        isRinging: false,
        stops: [],
      };
    },
    async addAlarm(alarm) {
      const requests = createAlarmRequests(alarm, triggerTypes);
      const pendingRequests = await notifications.getAllScheduledNotificationsAsync();
      const requestCount = listAlarmData(pendingRequests).length + requests.length;
      if (requestCount > MAX_ALARM_REQUEST_COUNT) return null;
      await scheduleRequests(requests);
      return formatSystemAlarmId(
        { alarmId: alarm.id, activeSince: alarm.activeSince },
        requests.length,
      );
    },
    cancel: (alarmId) =>
      cancelRequests((data) => data.kind === 'alarm' && data.alarmId === alarmId),
    async cancelAll() {
      await cancelRequests((data) => data.kind !== 'reminder');
      await dismissNotifications(Infinity);
    },
    async setRetryAlarm(retryAlarm) {
      const requests =
        retryAlarm === null ? [] : createFollowUpRequests(retryAlarm, clock.getNow(), triggerTypes);
      const identifiers = new Set(requests.map((request) => request.identifier));
      await scheduleRequests(requests);
      await cancelRequests(
        (data, identifier) => data.kind === 'followUp' && !identifiers.has(identifier),
      );
    },
    markResolved: (until) => dismissNotifications(until.getTime()),
  };
}
