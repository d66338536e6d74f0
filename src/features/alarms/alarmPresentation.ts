import type { Alarm, RefusalReason } from '~/domain/alarm';
import { findNearestOccurrence } from '~/domain/alarmSchedule';
import { toTimeOfDay } from '~/domain/time';
import {
  type ClockTimeParts,
  formatClockTime,
  formatTimeUntil,
  formatUpcomingDay,
  getClockTimeParts,
} from '~/domain/timeFormat';
import { formatWeekdays } from '~/domain/weekdays';
import { formatMission } from '~/features/mission/missionPresentation';
import type { LocaleSettings } from '~/services/locale';

const REFUSAL_SUMMARIES: Record<RefusalReason, string> = {
  permissionMissing: 'Not scheduled: needs permission',
  limitReached: 'Not scheduled: too many alarms are on',
  systemError: 'Not scheduled: iOS didn’t accept it',
};

export function formatAlarmLabel(label: string): string {
  return label === '' ? 'Alarm' : label;
}

interface AlarmRowPresentation {
  label: string;
  timeParts: ClockTimeParts;
  time: string;
  mission: string;
  weekdays: string;
  refusal: string | null;
}

export function presentAlarmRow(
  alarm: Alarm,
  { is24HourClock, firstWeekday }: LocaleSettings,
): AlarmRowPresentation {
  return {
    label: formatAlarmLabel(alarm.label),
    timeParts: getClockTimeParts(alarm.time, is24HourClock),
    time: formatClockTime(alarm.time, is24HourClock),
    mission: formatMission(alarm),
    weekdays: formatWeekdays(alarm.weekdays, firstWeekday),
    refusal: alarm.refusalReason === null ? null : REFUSAL_SUMMARIES[alarm.refusalReason],
  };
}

interface NextAlarmPresentation {
  alarm: Alarm;
  day: string;
  timeParts: ClockTimeParts;
  time: string;
  mission: string;
  /** "in 9 h 20 min", or "Not scheduled". */
  status: string;
}

export function presentNextAlarm(
  alarms: readonly Alarm[],
  now: Date,
  { is24HourClock }: LocaleSettings,
): NextAlarmPresentation | null {
  const nearest = findNearestOccurrence(alarms, now);
  if (nearest === null) return null;
  const { alarm, fireAt } = nearest;
  // Differs from alarm.time if daylight saving skips that time.
  const fireTime = toTimeOfDay(fireAt);
  return {
    alarm,
    day: formatUpcomingDay(fireAt, now),
    timeParts: getClockTimeParts(fireTime, is24HourClock),
    time: formatClockTime(fireTime, is24HourClock),
    mission: formatMission(alarm),
    status: alarm.refusalReason === null ? `in ${formatTimeUntil(fireAt, now)}` : 'Not scheduled',
  };
}

/** Summarizes when the next alarm that the system accepted will ring. */
export function formatAlarmsSummary(alarms: readonly Alarm[], now: Date): string {
  if (alarms.length === 0) return 'No snooze, no shortcuts';
  const nearest = findNearestOccurrence(
    alarms.filter((alarm) => alarm.refusalReason === null),
    now,
  );
  if (nearest !== null) return `Next rings in ${formatTimeUntil(nearest.fireAt, now)}`;
  return alarms.some((alarm) => alarm.enabled) ? 'Nothing is scheduled' : 'All alarms are off';
}

export function sortAlarms(alarms: readonly Alarm[]): Alarm[] {
  return [...alarms].sort(
    (first, second) => first.time.localeCompare(second.time) || first.id.localeCompare(second.id),
  );
}
