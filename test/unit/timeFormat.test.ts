import { formatClockTime, formatDuration, formatMinutesAndSeconds } from '~/domain/timeFormat';

it.each([
  ['00:30', '12:30 AM'],
  ['07:05', '7:05 AM'],
  ['12:30', '12:30 PM'],
  ['23:59', '11:59 PM'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatClockTime(time, false)).toBe(expected);
});

it.each([
  [1, '1 min'],
  [60, '1 h'],
  [560, '9 h 20 min'],
  [1469, '24 h 29 min'],
  [2880, '2 d'],
  [3075, '2 d 3 h'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [0, '00:00'],
  [545, '09:05'],
  [10_800, '180:00'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatMinutesAndSeconds(seconds)).toBe(expected);
});
