import type * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';

import { alarmSoundSchema } from '~/domain/alarm';
import { dateTimeSchema, timeOfDaySchema } from '~/domain/time';

export type NotificationsLibrary = Pick<
  typeof ExpoNotifications,
  | 'SchedulableTriggerInputTypes'
  | 'addNotificationResponseReceivedListener'
  | 'cancelScheduledNotificationAsync'
  | 'clearLastNotificationResponse'
  | 'dismissNotificationAsync'
  | 'getAllScheduledNotificationsAsync'
  | 'getLastNotificationResponse'
  | 'getPermissionsAsync'
  | 'getPresentedNotificationsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationHandler'
>;

const notificationDataSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alarm'), alarmId: z.string(), activeSince: dateTimeSchema }),
  z.object({
    kind: z.literal('followUp'),
    alarmId: z.string(),
    scheduledAt: dateTimeSchema,
    label: z.string(),
    sound: alarmSoundSchema,
    fireAtMs: z.number(),
  }),
  z.object({ kind: z.literal('reminder'), time: timeOfDaySchema }),
]);

/** The `content.data` of every notification that Daymark schedules. */
export type NotificationData = z.infer<typeof notificationDataSchema>;

export function parseNotificationData(
  request: ExpoNotifications.NotificationRequest,
): NotificationData | undefined {
  return notificationDataSchema.safeParse(request.content.data).data;
}

/**
 * While the app is open, the mission replaces an alarm's banner and sound. A follow-up keeps its
 * sound: it is postponed while the app is audible, so it fires only when the app is not.
 */
export function setForegroundPresentation(notifications: NotificationsLibrary): void {
  notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const kind = parseNotificationData(request)?.kind;
      return {
        shouldShowBanner: kind === 'reminder',
        shouldShowList: kind === 'reminder',
        shouldPlaySound: kind !== 'alarm',
        shouldSetBadge: false,
      };
    },
  });
}
