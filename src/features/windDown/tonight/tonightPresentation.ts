import { findNightEvent, findOpenNightDate, type NightEvent } from '~/domain/nightEvent';
import { getCurrentNight, getNight, type Night } from '~/domain/nightSchedule';
import { formatCount } from '~/domain/text';
import { toLocalDate, toTimeOfDay } from '~/domain/time';
import {
  type ClockTimeParts,
  formatClockTime,
  formatDuration,
  formatLocalTime,
  formatRecordedTime,
  formatTimeUntil,
  getClockTimeParts,
} from '~/domain/timeFormat';
import type { WindDown, WindDownStep } from '~/domain/windDown';
import type { WindDownRun } from '~/domain/windDownRun';
import type { AppState } from '~/state/appStore';

/** `upcoming`: the night is not open yet, so a run is practice. */
export type TonightPhase = 'upcoming' | 'open' | 'inProgress' | 'done';

export interface TonightPresentation {
  phase: TonightPhase;
  day: 'Tonight' | 'Tomorrow';
  timeParts: ClockTimeParts;
  time: string;
  /** When a run stops being practice. */
  openingTime: string;
  status: string;
  isLastNightMissed: boolean;
}

/** Returns "3 steps · 10 min". */
export function formatStepsSummary(steps: readonly WindDownStep[]): string {
  if (steps.length === 0) return 'No steps';
  const totalMinutes = steps.reduce((sum, step) => sum + step.minutes, 0);
  return `${formatCount(steps.length, 'step')} · ${formatDuration(totalMinutes)}`;
}

export function formatRunPosition({ steps, stepIndex }: WindDownRun): string {
  return stepIndex < steps.length
    ? `Step ${stepIndex + 1} of ${steps.length}`
    : 'Put your phone away';
}

/** Skips a night that is already missed, which a later start time can make current again. */
function getDisplayedNight(
  { startTime }: WindDown,
  nightEvents: readonly NightEvent[],
  now: Date,
): Night {
  const night = getCurrentNight(startTime, now);
  const isMissed = findNightEvent(nightEvents, night.date)?.outcome === 'missed';
  return isMissed ? getNight(startTime, night.date, 1) : night;
}

export function presentTonight(
  windDown: WindDown,
  {
    nightEvents,
    windDownRun,
    localeSettings,
  }: Pick<AppState, 'nightEvents' | 'windDownRun' | 'localeSettings'>,
  now: Date,
): TonightPresentation {
  const { is24HourClock } = localeSettings;
  const night = getDisplayedNight(windDown, nightEvents, now);
  const lastNight = getNight(windDown.startTime, night.date, -1);
  const completedAt = findNightEvent(nightEvents, night.date)?.completedAt ?? null;
  // Differs from windDown.startTime if daylight saving skips that time.
  const startTime = toTimeOfDay(night.startsAt);

  function getProgress(): Pick<TonightPresentation, 'phase' | 'status'> {
    if (windDownRun !== null) {
      return { phase: 'inProgress', status: formatRunPosition(windDownRun) };
    }
    if (completedAt !== null) {
      const completionTime = formatRecordedTime(completedAt, is24HourClock);
      return { phase: 'done', status: `Done at ${completionTime}` };
    }
    return {
      phase: findOpenNightDate(windDown, nightEvents, now) === null ? 'upcoming' : 'open',
      status: now < night.startsAt ? `In ${formatTimeUntil(night.startsAt, now)}` : 'Time to start',
    };
  }

  return {
    ...getProgress(),
    day: night.date > toLocalDate(now) ? 'Tomorrow' : 'Tonight',
    timeParts: getClockTimeParts(startTime, is24HourClock),
    time: formatClockTime(startTime, is24HourClock),
    openingTime: formatLocalTime(night.opensAt, is24HourClock),
    isLastNightMissed:
      windDownRun === null &&
      completedAt === null &&
      findNightEvent(nightEvents, lastNight.date)?.outcome === 'missed',
  };
}

/** Returns the figure and caption of Home's card. */
export function presentWindDownCard(
  tonight: TonightPresentation | null,
  isSetUp: boolean,
): { value: string; caption: string } {
  if (!isSetUp) return { value: 'Not set', caption: 'Plan your evening' };
  if (tonight === null) return { value: 'Off', caption: 'Your routine is saved' };
  const isMissVisible = tonight.isLastNightMissed && tonight.phase === 'upcoming';
  return { value: tonight.time, caption: isMissVisible ? 'Last night missed' : tonight.status };
}
