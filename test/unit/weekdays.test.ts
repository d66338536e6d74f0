import { formatWeekdays } from '~/domain/weekdays';

it.each([
  [[], 1, 'Once'],
  [[0, 1, 2, 3, 4, 5, 6], 1, 'Every day'],
  [[1, 2, 3, 4, 5], 0, 'Mon–Fri'],
  [[0, 5, 6], 1, 'Fri–Sun'],
  [[0, 5, 6], 0, 'Sun, Fri, Sat'],
  [[0, 6], 1, 'Sat, Sun'],
])('formats weekdays %j with first weekday %i as %s', (weekdays, firstWeekday, expected) => {
  expect(formatWeekdays(weekdays, firstWeekday)).toBe(expected);
});
