import * as fc from 'fast-check';

import { getCurrentNight, getNight, listStartedNights } from '~/domain/nightSchedule';
import { toDateTime } from '~/domain/time';
import { setTimeZone, TIME_ZONES } from '~test/timeZone';

describe('getNight', () => {
  it('opens 4 hours before the start and closes 6 hours after it', () => {
    const { opensAt, closesAt } = getNight('22:30', '2027-01-11');

    expect(toDateTime(opensAt)).toBe('2027-01-11T18:30:00+01:00');
    expect(toDateTime(closesAt)).toBe('2027-01-12T04:30:00+01:00');
  });

  it.each([
    ['00:00', '2027-01-12T00:00:00+01:00'],
    ['05:59', '2027-01-12T05:59:00+01:00'],
    ['06:00', '2027-01-11T06:00:00+01:00'],
    ['23:59', '2027-01-11T23:59:00+01:00'],
  ])('starts a %s night of 11 January at %s', (startTime, expected) => {
    expect(toDateTime(getNight(startTime, '2027-01-11').startsAt)).toBe(expected);
  });

  it.each([
    ['2027-03-27', '2027-03-28T05:30:00+02:00'],
    ['2027-10-30', '2027-10-31T03:30:00+01:00'],
  ])('stays open for 6 elapsed hours on the daylight saving night of %s', (nightDate, expected) => {
    expect(toDateTime(getNight('22:30', nightDate).closesAt)).toBe(expected);
  });

  it('starts an hour later if daylight saving skips the start time', () => {
    expect(toDateTime(getNight('02:30', '2027-03-27').startsAt)).toBe('2027-03-28T03:30:00+02:00');
  });

  it('starts at the first instant of a repeated start time', () => {
    expect(toDateTime(getNight('02:30', '2027-10-30').startsAt)).toBe('2027-10-31T02:30:00+02:00');
  });
});

describe('getCurrentNight', () => {
  it.each([
    ['22:30', '2027-01-12T04:29:59', '2027-01-11'],
    ['22:30', '2027-01-12T04:30:00', '2027-01-12'],
    ['05:30', '2027-01-12T11:00:00', '2027-01-11'],
    ['17:00', '2027-01-12T23:00:00', '2027-01-13'],
  ])('for a %s start at %s, returns the night of %s', (startTime, now, expected) => {
    expect(getCurrentNight(startTime, new Date(now)).date).toBe(expected);
  });
});

describe('listStartedNights', () => {
  it('lists each night once, however an interval is split', () => {
    const hourMs = 3_600_000;
    fc.assert(
      fc.property(
        fc.constantFrom(...TIME_ZONES),
        fc.constantFrom('00:00', '00:30', '02:15', '05:59', '06:00', '22:30', '23:59'),
        fc.date({ min: new Date('2027-01-01'), max: new Date('2027-12-31'), noInvalidDate: true }),
        fc.integer({ min: 0, max: 720 }),
        (timeZone, startTime, start, splitHours) => {
          setTimeZone(timeZone);
          const split = new Date(start.getTime() + splitHours * hourMs);
          const end = new Date(start.getTime() + 720 * hourMs);

          const nights = [
            ...listStartedNights(startTime, start, split),
            ...listStartedNights(startTime, split, end),
          ];

          expect(nights).toEqual(listStartedNights(startTime, start, end));
          expect(new Set(nights.map((night) => night.date)).size).toBe(nights.length);
          expect([29, 30, 31]).toContain(nights.length);
        },
      ),
      { seed: 2027, numRuns: 300 },
    );
  });
});
