import type {
  Notification,
  NotificationBehavior,
  NotificationHandler,
  NotificationPermissionsStatus,
  NotificationRequest,
  NotificationResponse,
} from 'expo-notifications';

import { MS_PER_SECOND } from '~/domain/time';
import type { Clock } from '~/services/clock';
import type { NotificationsLibrary } from '~/services/native/notifications';

import { createEmitter } from '../emitter';

const MAX_PENDING_COUNT = 64;
const TRIGGER_TYPES = { CALENDAR: 'calendar', DAILY: 'daily', DATE: 'date', WEEKLY: 'weekly' };

export interface FakeNotifications extends NotificationsLibrary {
  isGranted: boolean;
  /** Scheduling the request with this identifier rejects. */
  failingIdentifier: string | null;
  /** By identifier. Each request keeps the content and trigger that it was scheduled with. */
  pending: Map<string, NotificationRequest>;
  presented: Map<string, Notification>;
  /** Delivers a pending request and resolves to the result of the foreground handler. */
  deliverRequest(identifier: string): Promise<NotificationBehavior | undefined>;
  tapNotification(identifier: string): void;
}

function getByIdentifier<Value>(values: Map<string, Value>, identifier: string): Value {
  const value = values.get(identifier);
  if (value === undefined) throw new Error(`No notification has identifier "${identifier}"`);
  return value;
}

/** Like iOS, discards requests beyond MAX_PENDING_COUNT silently and reports dates in seconds. */
export function createFakeNotifications(clock: Clock): FakeNotifications {
  const responses = createEmitter<NotificationResponse>();
  let lastResponse: NotificationResponse | null = null;
  let handler: NotificationHandler | null = null;

  const library: FakeNotifications = {
    isGranted: true,
    failingIdentifier: null,
    pending: new Map(),
    presented: new Map(),

    SchedulableTriggerInputTypes:
      TRIGGER_TYPES as NotificationsLibrary['SchedulableTriggerInputTypes'],
    getPermissionsAsync: async () =>
      ({ granted: library.isGranted }) as NotificationPermissionsStatus,
    getAllScheduledNotificationsAsync: async () => [...library.pending.values()].reverse(),
    getPresentedNotificationsAsync: async () => [...library.presented.values()],
    cancelScheduledNotificationAsync: async (identifier) => void library.pending.delete(identifier),
    dismissNotificationAsync: async (identifier) => void library.presented.delete(identifier),
    async scheduleNotificationAsync(input) {
      const request = input as NotificationRequest;
      const { trigger } = input;
      const isPast = trigger !== null && 'date' in trigger && trigger.date <= clock.getNow();
      if (isPast || request.identifier === library.failingIdentifier) {
        throw new Error(`Failed to schedule notification "${request.identifier}"`);
      }
      library.pending.delete(request.identifier);
      if (library.pending.size < MAX_PENDING_COUNT) {
        library.pending.set(request.identifier, request);
      }
      return request.identifier;
    },
    setNotificationHandler(nextHandler) {
      handler = nextHandler;
    },
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    addNotificationResponseReceivedListener: (listener) => ({
      remove: responses.subscribe(listener),
    }),

    async deliverRequest(identifier) {
      const request = getByIdentifier(library.pending, identifier);
      const { type } = request.trigger as { type: string };
      if (type === TRIGGER_TYPES.CALENDAR || type === TRIGGER_TYPES.DATE) {
        library.pending.delete(identifier);
      }
      const notification = { request, date: clock.getNow().getTime() / MS_PER_SECOND };
      library.presented.set(identifier, notification);
      return handler?.handleNotification(notification);
    },
    tapNotification(identifier) {
      const notification = getByIdentifier(library.presented, identifier);
      lastResponse = { notification, actionIdentifier: 'default' };
      responses.emit(lastResponse);
    },
  };
  return library;
}
