import { parseISO } from 'date-fns/parseISO';

import type { HistoryDay } from '~/domain/history';
import { type LocalDate, toWholeMinutes } from '~/domain/time';
import { formatDuration, shortenDuration } from '~/domain/timeFormat';
import { getWeekdayInitial } from '~/domain/weekdays';
import type { EventCounts, WeekSummary } from '~/domain/weekSummary';

import { type DayPresentation, presentDay } from './dayPresentation';

const AXIS_STEP_MINUTES = 10;

interface Statistic {
  label: string;
  /** Null if there is no data. */
  value: string | null;
}

export interface ChartColumn extends DayPresentation {
  weekdayInitial: string;
  isToday: boolean;
  earnedMinutes: number;
  spentMinutes: number;
}

export interface WeekPresentation {
  statistics: Statistic[];
  columns: ChartColumn[];
  /** The value of a full-height bar. 0 if the week has no minutes to plot. */
  axisMaxMinutes: number;
}

function formatEventCounts({ completedCount, scheduledCount }: EventCounts): string | null {
  return scheduledCount === 0 ? null : `${completedCount} of ${scheduledCount}`;
}

function presentColumn(day: HistoryDay, today: LocalDate, is24HourClock: boolean): ChartColumn {
  return {
    ...presentDay(day, today, is24HourClock),
    weekdayInitial: getWeekdayInitial(parseISO(day.date).getDay()),
    isToday: day.date === today,
    earnedMinutes: toWholeMinutes(day.ledgerTotals?.earnedSeconds ?? 0),
    spentMinutes: toWholeMinutes(day.ledgerTotals?.spentSeconds ?? 0),
  };
}

export function presentWeek(
  { days, wakeCounts, nightCounts, spentSeconds }: WeekSummary,
  today: LocalDate,
  is24HourClock: boolean,
): WeekPresentation {
  const columns = days.map((day) => presentColumn(day, today, is24HourClock));
  const maxMinutes = Math.max(
    ...columns.flatMap((column) => [column.earnedMinutes, column.spentMinutes]),
  );
  return {
    statistics: [
      { label: 'Wake-ups', value: formatEventCounts(wakeCounts) },
      { label: 'Nights', value: formatEventCounts(nightCounts) },
      {
        label: 'Spent',
        value:
          spentSeconds === null
            ? null
            : shortenDuration(formatDuration(toWholeMinutes(spentSeconds))),
      },
    ],
    columns,
    axisMaxMinutes: Math.ceil(maxMinutes / AXIS_STEP_MINUTES) * AXIS_STEP_MINUTES,
  };
}
