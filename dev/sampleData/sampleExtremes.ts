import { computeBalanceSeconds, MAX_BALANCE_MINUTES } from '~/domain/earnLedger';
import type { EscapeUse } from '~/domain/escapeUse';
import { SECONDS_PER_MINUTE } from '~/domain/time';
import { buildWakeEvent } from '~test/builders/alarmBuilders';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import { buildSampleAlarm, LONGEST_LABEL } from './sampleAlarms';
import { buildSampleDevice } from './sampleDevice';
import { buildSampleHistory, getSampleDateTime } from './sampleHistory';

const TEN_YEAR_DAY_COUNT = 3653;
/** The sample alarms ring on 6 days a week, so this many days hold 1,000 mornings. */
const THOUSAND_MORNING_DAY_COUNT = 1167;

/** The reason has 200 characters, the maximum. */
const LONGEST_ESCAPE_USE: EscapeUse = {
  id: 'escape-1',
  windowDate: '2027-01-13',
  at: getSampleDateTime(0, '00:20'),
  reason:
    'My sister’s flight was diverted and she can only reach me on the family group chat, so I need to find out where she landed, book her a room for the night, and tell Dad not to drive to the airport yet.',
};

export function buildTenYearDevice(): FakeDeviceOptions {
  return buildSampleDevice({
    data: buildSampleHistory({
      dayCount: TEN_YEAR_DAY_COUNT,
      skippedDaysAgo: [30, 400, 2000],
      missedDaysAgo: [5, 11, 400],
    }),
  });
}

/** A 1,000-day streak, a 180:00 balance, and today with the longest label and escape reason. */
export function buildExtremeDevice(): FakeDeviceOptions {
  const { wakeEvents, nightEvents, earnLedger } = buildSampleHistory({
    dayCount: THOUSAND_MORNING_DAY_COUNT,
    skippedDaysAgo: [],
    missedDaysAgo: [],
  });
  const settings = { label: LONGEST_LABEL, missionType: 'jumpingJack', repTarget: 50 } as const;
  return buildSampleDevice({
    data: {
      alarms: [buildSampleAlarm({ ...settings, time: '10:48' })],
      wakeEvents: [
        ...wakeEvents,
        buildWakeEvent({ ...settings, scheduledAt: getSampleDateTime(0, '10:48') }),
      ],
      nightEvents,
      earnLedger: [
        ...earnLedger,
        {
          id: 'credit-to-maximum',
          at: getSampleDateTime(0, '20:00'),
          deltaSeconds:
            MAX_BALANCE_MINUTES * SECONDS_PER_MINUTE - computeBalanceSeconds(earnLedger),
          source: 'checkIn',
        },
      ],
      escapeUses: [LONGEST_ESCAPE_USE],
    },
  });
}
