import * as fc from 'fast-check';

import { getNextOccurrence, listOccurrences } from '~/domain/alarmSchedule';
import { toLocalDate } from '~/domain/time';
import { buildAlarm } from '~test/builders/alarmBuilders';
import { setTimeZone, TIME_ZONES } from '~test/timeZone';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

it('returns null for a disabled alarm', () => {
  expect(
    getNextOccurrence(buildAlarm({ enabled: false }), new Date('2027-01-11T06:00:00')),
  ).toBeNull();
});

it.each([
  ['later the same day', {}, '2027-01-11T06:59:59', '2027-01-11T06:00:00Z'],
  ['the next day, at the fire time itself', {}, '2027-01-11T07:00:00', '2027-01-12T06:00:00Z'],
  ['Monday, after Friday', {}, '2027-01-15T08:00:00', '2027-01-18T06:00:00Z'],
  [
    'a week later, for a single weekday',
    { weekdays: [1] },
    '2027-01-11T07:00:20',
    '2027-01-18T06:00:00Z',
  ],
  [
    'the next such time, without weekdays',
    { time: '05:00', weekdays: [] },
    '2027-01-11T23:00:00',
    '2027-01-12T04:00:00Z',
  ],
  [
    'local time, after daylight saving starts',
    { time: '08:30', weekdays: EVERY_DAY },
    '2027-03-27T23:00:00',
    '2027-03-28T06:30:00Z',
  ],
  [
    'an hour later, for a skipped time',
    { time: '02:30', weekdays: EVERY_DAY },
    '2027-03-27T23:00:00',
    '2027-03-28T03:30:00+02:00',
  ],
  [
    'the first instant of a repeated time',
    { time: '02:30', weekdays: EVERY_DAY },
    '2027-10-30T23:00:00',
    '2027-10-31T02:30:00+02:00',
  ],
  [
    'the next day, not the second instant of a repeated time',
    { time: '02:30', weekdays: EVERY_DAY },
    '2027-10-31T02:10:00+01:00',
    '2027-11-01T02:30:00+01:00',
  ],
])('returns %s', (_title, overrides, after, expected) => {
  expect(getNextOccurrence(buildAlarm(overrides), new Date(after))).toEqual(new Date(expected));
});

describe('in every time zone', () => {
  const timeZones = fc.constantFrom(...TIME_ZONES);
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-12-31'),
    noInvalidDate: true,
  });
  const transitionTimes = fc.constantFrom('00:00', '00:30', '01:45', '02:00', '02:15', '23:30');
  const times = fc.oneof(
    transitionTimes,
    instants.map((instant) => instant.toISOString().slice(11, 16)),
  );

  it('returns a later instant on a selected weekday', () => {
    fc.assert(
      fc.property(
        timeZones,
        times,
        fc.subarray(EVERY_DAY, { minLength: 1 }),
        instants,
        (timeZone, time, weekdays, after) => {
          setTimeZone(timeZone);

          const fireAt = getNextOccurrence(buildAlarm({ time, weekdays }), after);

          expect(fireAt.getTime()).toBeGreaterThan(after.getTime());
          expect(weekdays).toContain(fireAt.getDay());
        },
      ),
      { seed: 2027, numRuns: 500 },
    );
  });

  it('fires a daily alarm exactly once on each date of a year', () => {
    fc.assert(
      fc.property(timeZones, times, (timeZone, time) => {
        setTimeZone(timeZone);

        const occurrences = listOccurrences(
          buildAlarm({ time, weekdays: EVERY_DAY }),
          new Date('2026-12-31T23:59:30'),
          new Date('2027-12-31T23:59:30'),
        );

        expect(occurrences).toHaveLength(365);
        expect(new Set(occurrences.map(toLocalDate)).size).toBe(365);
      }),
      { seed: 2027, numRuns: 100 },
    );
  });
});
