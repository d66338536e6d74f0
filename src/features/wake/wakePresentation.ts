import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getMorningOutcomes, type MorningOutcome } from '~/domain/streak';
import { getRecordedDate, listLastSevenDays, toLocalDate } from '~/domain/time';
import { formatRecordedTime } from '~/domain/timeFormat';
import type { WakeEvent } from '~/domain/wakeEvent';
import { formatCompletedAttempt } from '~/features/mission/missionPresentation';

export function formatSkipMessage({ scheduledAt }: WakeEvent, is24HourClock: boolean): string {
  const time = formatRecordedTime(scheduledAt, is24HourClock);
  const day = format(parseISO(getRecordedDate(scheduledAt)), 'EEEE d MMMM');
  return `The ${time} mission on ${day} wasn’t finished, so your streak is 0.`;
}

/** Returns "15 squats, done at 7:02 AM" for a completed `event`. */
export function formatCompletion(event: WakeEvent, is24HourClock: boolean): string {
  const attempt = {
    missionType: event.completedMissionType ?? event.missionType,
    repsDone: event.repsDone,
  };
  const time = formatRecordedTime(event.completedAt ?? event.scheduledAt, is24HourClock);
  return `${formatCompletedAttempt(attempt)}, done at ${time}`;
}

export interface RecentMorning {
  weekday: number;
  outcome: MorningOutcome | 'none';
}

/** Returns the outcomes of the 7 days that end on the date of `now`, oldest first. */
export function listRecentMornings(wakeEvents: readonly WakeEvent[], now: Date): RecentMorning[] {
  const outcomeByDate = getMorningOutcomes(wakeEvents);
  return listLastSevenDays(now).map((day) => ({
    weekday: day.getDay(),
    outcome: outcomeByDate.get(toLocalDate(day)) ?? 'none',
  }));
}
