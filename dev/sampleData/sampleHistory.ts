import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';
import type { LedgerEntry } from '~/domain/earnLedger';
import type { NightEvent } from '~/domain/nightEvent';
import {
  type DateTime,
  setTimeOfDay,
  type TimeOfDay,
  toDateTime,
  toLocalDate,
} from '~/domain/time';
import { createWakeEvent, type WakeEvent } from '~/domain/wakeEvent';
import { DAYS_PER_WEEK } from '~/domain/weekdays';
import type { StoredData } from '~/state/storageCatalog';
import { buildLedgerEntry } from '~test/builders/blockerBuilders';

import { SAMPLE_ALARMS } from './sampleAlarms';
import { SAMPLE_NOW } from './sampleTime';

/** Indexed by days ago, modulo 7. Both sum to 165; today spends less, which leaves a balance. */
const EARNED_MINUTES = [30, 15, 15, 15, 30, 30, 30];
const SPENT_MINUTES = [30, 22, 18, 20, 32, 19, 24];
const BALANCE_MINUTES = 9;

interface SampleHistoryOptions {
  dayCount: number;
  /** Days before SAMPLE_NOW whose alarms were skipped. */
  skippedDaysAgo: number[];
  /** Days before SAMPLE_NOW whose wind-down was missed. */
  missedDaysAgo: number[];
}

export function getSampleDateTime(daysAgo: number, time: TimeOfDay, delayMinutes = 0): DateTime {
  return toDateTime(addMinutes(setTimeOfDay(subDays(SAMPLE_NOW, daysAgo), time), delayMinutes));
}

function buildWakeEvents(daysAgo: number, isSkipped: boolean): WakeEvent[] {
  const weekday = subDays(SAMPLE_NOW, daysAgo).getDay();
  return SAMPLE_ALARMS.filter((alarm) => alarm.enabled && alarm.weekdays.includes(weekday)).map(
    (alarm) => {
      const event = createWakeEvent(alarm, getSampleDateTime(daysAgo, alarm.time));
      if (isSkipped) return { ...event, outcome: 'skipped' };
      return {
        ...event,
        outcome: 'completed',
        completedAt: getSampleDateTime(daysAgo, alarm.time, 1 + ((daysAgo * 3 + 1) % 4)),
        completedMissionType: alarm.missionType,
        repsDone: alarm.repTarget,
      };
    },
  );
}

function buildNightEvent(daysAgo: number, isMissed: boolean): NightEvent {
  const date = toLocalDate(subDays(SAMPLE_NOW, daysAgo));
  if (isMissed) return { id: date, date, outcome: 'missed', completedAt: null };
  return {
    id: date,
    date,
    outcome: 'completed',
    completedAt: getSampleDateTime(daysAgo, '22:48', (daysAgo * 7) % 20),
  };
}

function buildLedgerEntries(daysAgo: number): LedgerEntry[] {
  const earnedMinutes = EARNED_MINUTES[daysAgo % DAYS_PER_WEEK] ?? 0;
  const spentMinutes =
    (SPENT_MINUTES[daysAgo % DAYS_PER_WEEK] ?? 0) - (daysAgo === 0 ? BALANCE_MINUTES : 0);
  return [
    buildLedgerEntry(earnedMinutes, getSampleDateTime(daysAgo, '12:30')),
    buildLedgerEntry(-spentMinutes, getSampleDateTime(daysAgo, '19:00')),
  ];
}

/** Builds `dayCount` days of records that end at SAMPLE_NOW. */
export function buildSampleHistory({
  dayCount,
  skippedDaysAgo,
  missedDaysAgo,
}: SampleHistoryOptions): Pick<StoredData, 'wakeEvents' | 'nightEvents' | 'earnLedger'> {
  const dayOffsets = Array.from({ length: dayCount }, (_, index) => dayCount - 1 - index);
  return {
    wakeEvents: dayOffsets.flatMap((daysAgo) =>
      buildWakeEvents(daysAgo, skippedDaysAgo.includes(daysAgo)),
    ),
    nightEvents: dayOffsets
      .filter((daysAgo) => daysAgo > 0)
      .map((daysAgo) => buildNightEvent(daysAgo, missedDaysAgo.includes(daysAgo))),
    // Whole weeks only: a partial week would not sum to BALANCE_MINUTES.
    earnLedger: dayOffsets.slice(dayCount % DAYS_PER_WEEK).flatMap(buildLedgerEntries),
  };
}
