import { findWindowIssue } from '~/domain/blockConfig';
import { findNextWindow, getActiveBlockWindow } from '~/domain/blockWindow';
import { buildBlockConfig } from '~test/builders/blockerBuilders';
import { setTimeZone, TIME_ZONES } from '~test/timeZone';

describe('getActiveBlockWindow', () => {
  const config = buildBlockConfig({ mode: 'hard' });

  it.each(['2027-01-11T22:00:00', '2027-01-12T00:00:00', '2027-01-12T06:59:59.999'])(
    'returns Monday’s window at %s',
    (now) => {
      expect(getActiveBlockWindow(config, new Date(now))).toEqual({
        start: new Date('2027-01-11T22:00'),
        end: new Date('2027-01-12T07:00'),
      });
    },
  );

  it.each(['2027-01-11T06:00', '2027-01-11T21:59:59.999', '2027-01-12T07:00', '2027-01-16T23:00'])(
    'returns null at %s',
    (now) => {
      expect(getActiveBlockWindow(config, new Date(now))).toBeNull();
    },
  );

  it('returns null in Earn mode', () => {
    expect(getActiveBlockWindow(buildBlockConfig(), new Date('2027-01-11T23:00'))).toBeNull();
  });

  it.each([
    ['starts', '2027-03-28T04:00', 8],
    ['ends', '2027-10-31T04:00', 10],
  ])('keeps its local times on the night that daylight saving %s', (_, now, expectedHours) => {
    const { start, end } = getActiveBlockWindow({ ...config, weekdays: [6] }, new Date(now));

    expect((end - start) / 3_600_000).toBe(expectedHours);
  });

  it.each(TIME_ZONES)('runs from 22:00 to 07:00 on every night of 2027 in %s', (timeZone) => {
    setTimeZone(timeZone);
    const dailyConfig = { ...config, weekdays: [0, 1, 2, 3, 4, 5, 6] };

    const hourRanges = Array.from({ length: 365 }, (_, index) => {
      const { start, end } = getActiveBlockWindow(dailyConfig, new Date(2027, 0, index + 1, 0, 30));
      return `${start.getHours()}-${end.getHours()}`;
    });

    expect([...new Set(hourRanges)]).toEqual(['22-7']);
  });
});

describe('findNextWindow', () => {
  it('skips a window that daylight saving reduces to nothing', () => {
    const settings = { windowStart: '02:30', windowEnd: '03:00', weekdays: [0] };

    const window = findNextWindow(settings, new Date('2027-03-21T12:00'));

    expect(window.start).toEqual(new Date('2027-04-04T02:30'));
  });
});

describe('findWindowIssue', () => {
  it.each([
    ['09:00', '09:00', [1], 'equalTimes'],
    ['09:00', '09:14', [1], 'tooShort'],
    ['23:55', '00:09', [1], 'tooShort'],
    ['09:00', '17:00', [], 'noWeekday'],
    ['23:55', '00:10', [1], null],
    ['09:00', '08:59', [1], null],
  ])('%s to %s on %j gives %s', (windowStart, windowEnd, weekdays, expected) => {
    expect(findWindowIssue({ windowStart, windowEnd, weekdays })).toBe(expected);
  });
});
