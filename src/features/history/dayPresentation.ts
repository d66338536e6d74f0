import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import type { HistoryDay } from '~/domain/history';
import { formatCount } from '~/domain/text';
import { type LocalDate, toWholeMinutes } from '~/domain/time';
import { formatRecordedTime } from '~/domain/timeFormat';

export const NO_DATA_TEXT = '–';

/** `failed` is a skipped alarm or a missed wind-down. */
export type OutcomeStatus = 'completed' | 'failed' | 'none';

export interface OutcomePresentation {
  status: OutcomeStatus;
  label: string;
}

export interface DayPresentation {
  title: string;
  morning: OutcomePresentation;
  night: OutcomePresentation;
  minutes: string | null;
  escapes: string | null;
  accessibilityLabel: string;
}

/**
 * Returns "Today", "Yesterday" or "Tue 12 Jan", with the year if it differs from that of `today`.
 */
function formatDayTitle(date: LocalDate, today: LocalDate): string {
  const dayStart = parseISO(date);
  const todayStart = parseISO(today);
  const daysAgo = differenceInCalendarDays(todayStart, dayStart);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(dayStart, isSameYear(dayStart, todayStart) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

function presentMorning(
  { wakeEvents, morningOutcome }: HistoryDay,
  is24HourClock: boolean,
): OutcomePresentation {
  const [firstEvent] = wakeEvents;
  if (firstEvent === undefined) return { status: 'none', label: 'No alarm' };
  if (morningOutcome === 'completed') {
    const completedAt = firstEvent.completedAt ?? firstEvent.scheduledAt;
    return {
      status: 'completed',
      label: `Up at ${formatRecordedTime(completedAt, is24HourClock)}`,
    };
  }
  if (wakeEvents.length === 1) return { status: 'failed', label: 'Skipped' };
  const skippedCount = wakeEvents.filter((event) => event.outcome === 'skipped').length;
  return { status: 'failed', label: `Skipped ${skippedCount} of ${wakeEvents.length}` };
}

export function presentNight(
  { nightEvent }: HistoryDay,
  is24HourClock: boolean,
): OutcomePresentation {
  if (nightEvent === null) return { status: 'none', label: 'Nothing recorded' };
  if (nightEvent.outcome === 'missed') return { status: 'failed', label: 'Missed' };
  const { completedAt } = nightEvent;
  return {
    status: 'completed',
    label: completedAt === null ? 'Done' : `Done ${formatRecordedTime(completedAt, is24HourClock)}`,
  };
}

export function formatMinutes({ ledgerTotals }: HistoryDay): string | null {
  if (ledgerTotals === null) return null;
  const { earnedSeconds, spentSeconds } = ledgerTotals;
  return `${toWholeMinutes(earnedSeconds)} min earned · ${toWholeMinutes(spentSeconds)} spent`;
}

export function presentDay(
  day: HistoryDay,
  today: LocalDate,
  is24HourClock: boolean,
): DayPresentation {
  const title = formatDayTitle(day.date, today);
  const morning = presentMorning(day, is24HourClock);
  const night = presentNight(day, is24HourClock);
  const minutes = formatMinutes(day);
  const escapes = day.escapeUses.length > 0 ? formatCount(day.escapeUses.length, 'escape') : null;
  const accessibilityLabel = [
    title,
    `Morning: ${morning.label}`,
    `Night: ${night.label}`,
    minutes,
    escapes,
  ]
    .filter((sentence) => sentence !== null)
    .join('. ');
  return { title, morning, night, minutes, escapes, accessibilityLabel };
}
