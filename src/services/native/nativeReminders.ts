import { parseTimeOfDay } from '~/domain/time';
import type { Reminders } from '~/services/reminders';

import {
  type NotificationData,
  type NotificationsLibrary,
  parseNotificationData,
} from './notifications';
import { toUnsubscribe } from './toUnsubscribe';

const REMINDER_IDENTIFIER = 'windDownReminder';

export function createNativeReminders(notifications: NotificationsLibrary): Reminders {
  return {
    async getScheduledTime() {
      const requests = await notifications.getAllScheduledNotificationsAsync();
      const reminder = requests
        .map(parseNotificationData)
        .find((data) => data?.kind === 'reminder');
      return reminder?.time ?? null;
    },
    async schedule(time) {
      await notifications.scheduleNotificationAsync({
        identifier: REMINDER_IDENTIFIER,
        content: {
          title: 'Time to wind down',
          body: 'Start your wind-down, then put your phone away for the night.',
          sound: 'default',
          // A Sleep Focus is often already on at this time.
          interruptionLevel: 'timeSensitive',
          data: { kind: 'reminder', time } satisfies NotificationData,
        },
        trigger: {
          type: notifications.SchedulableTriggerInputTypes.DAILY,
          ...parseTimeOfDay(time),
        },
      });
    },
    async cancel() {
      await notifications.cancelScheduledNotificationAsync(REMINDER_IDENTIFIER);
      await notifications.dismissNotificationAsync(REMINDER_IDENTIFIER);
    },
    subscribeToTap(listener) {
      // Clearing the response keeps a tap that is both stored and emitted from counting twice.
      function consumeLastResponse(): void {
        const response = notifications.getLastNotificationResponse();
        if (response?.notification.request.identifier !== REMINDER_IDENTIFIER) return;
        notifications.clearLastNotificationResponse();
        listener();
      }
      consumeLastResponse();
      return toUnsubscribe(
        notifications.addNotificationResponseReceivedListener(consumeLastResponse),
      );
    },
  };
}
