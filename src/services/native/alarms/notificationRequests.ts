import { addSeconds } from 'date-fns/addSeconds';
import type {
  NotificationContentInput,
  NotificationRequestInput,
  NotificationTriggerInput,
} from 'expo-notifications';

import type { Alarm } from '~/domain/alarm';
import { isOneTimeAlarm } from '~/domain/alarmSchedule';
import { parseTimeOfDay } from '~/domain/time';
import { getWakeDeadline, RETRY_DELAY_SECONDS } from '~/domain/wakeEvent';
import { DAYS_PER_WEEK } from '~/domain/weekdays';
import type { RetryAlarm } from '~/services/alarmScheduler';

import type { NotificationData, NotificationsLibrary } from '../notifications';
import { toDateComponents } from '../toDateComponents';
import { getAlarmTitle } from './alarmBackend';

export const MAX_FOLLOW_UP_COUNT = 20;

type TriggerTypes = NotificationsLibrary['SchedulableTriggerInputTypes'];
export type IdentifiedRequest = Required<NotificationRequestInput>;

function createContent(
  { label, sound }: Pick<Alarm, 'label' | 'sound'>,
  data: NotificationData,
): NotificationContentInput {
  return {
    title: getAlarmTitle(label),
    body: 'Open Daymark and finish your mission to stop the alarm.',
    sound: `${sound}.wav`,
    interruptionLevel: 'timeSensitive',
    data,
  };
}

function createAlarmTriggers(alarm: Alarm, types: TriggerTypes): NotificationTriggerInput[] {
  const time = parseTimeOfDay(alarm.time);
  if (isOneTimeAlarm(alarm)) return [{ type: types.CALENDAR, ...time, repeats: false }];
  if (alarm.weekdays.length === DAYS_PER_WEEK) return [{ type: types.DAILY, ...time }];
  // A trigger's weekday 1 is Sunday.
  return alarm.weekdays.map((weekday) => ({ type: types.WEEKLY, ...time, weekday: weekday + 1 }));
}

export function createAlarmRequests(alarm: Alarm, types: TriggerTypes): IdentifiedRequest[] {
  return createAlarmTriggers(alarm, types).map((trigger, index) => ({
    identifier: `alarm:${alarm.id}:${index}`,
    content: createContent(alarm, {
      kind: 'alarm',
      alarmId: alarm.id,
      activeSince: alarm.activeSince,
    }),
    trigger,
  }));
}

/**
 * Returns the follow-ups of `retryAlarm` that fire after `now` and before the wake deadline. Every
 * series has the same identifiers, so scheduling one replaces the previous one without a gap.
 */
export function createFollowUpRequests(
  { fireAt: firstFireAt, ...occurrence }: RetryAlarm,
  now: Date,
  types: TriggerTypes,
): IdentifiedRequest[] {
  const deadline = getWakeDeadline(occurrence.scheduledAt);
  // An occurrence follows local time until it fires; after that it is a fixed instant.
  const isUpcoming = new Date(occurrence.scheduledAt) > now;
  return Array.from({ length: MAX_FOLLOW_UP_COUNT }, (_, index) =>
    addSeconds(firstFireAt, index * RETRY_DELAY_SECONDS),
  )
    .filter((fireAt) => fireAt > now && fireAt < deadline)
    .map((fireAt, index) => ({
      identifier: `followUp:${index}`,
      content: createContent(occurrence, {
        kind: 'followUp',
        ...occurrence,
        fireAtMs: fireAt.getTime(),
      }),
      trigger: isUpcoming
        ? { type: types.CALENDAR, ...toDateComponents(fireAt) }
        : { type: types.DATE, date: fireAt },
    }));
}
