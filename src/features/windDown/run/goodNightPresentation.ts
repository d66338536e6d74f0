import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';

import type { Alarm } from '~/domain/alarm';
import { findNearestOccurrence } from '~/domain/alarmSchedule';
import type { LocalDate } from '~/domain/time';
import { formatTimeUntil } from '~/domain/timeFormat';
import { getWeekdayName } from '~/domain/weekdays';

/** An alarm that is further away does not end this night's sleep. */
const MAX_SLEEP_HOURS = 18;

interface SleepPresentation {
  /** "8 h 20 min", or null if no alarm ends the night. */
  duration: string | null;
  caption: string;
  alarmStatus: 'scheduled' | 'refused' | 'missing';
}

export function formatRunOutcome(nightDate: LocalDate | null): string {
  if (nightDate === null) return 'Practice · nothing recorded';
  return `${getWeekdayName(parseISO(nightDate).getDay())} night recorded`;
}

export function presentSleep(alarms: readonly Alarm[], now: Date): SleepPresentation {
  const nearest = findNearestOccurrence(alarms, now);
  if (nearest === null || nearest.fireAt > addHours(now, MAX_SLEEP_HOURS)) {
    return { duration: null, caption: 'No alarm is set for the morning', alarmStatus: 'missing' };
  }
  const duration = formatTimeUntil(nearest.fireAt, now);
  return nearest.alarm.refusalReason === null
    ? { duration, caption: 'left to sleep', alarmStatus: 'scheduled' }
    : { duration, caption: 'left, but your alarm won’t ring', alarmStatus: 'refused' };
}
