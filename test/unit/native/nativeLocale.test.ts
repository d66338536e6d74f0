import { createNativeLocale } from '~/services/native/nativeLocale';

it.each([
  [
    { uses24hourClock: false, firstWeekday: 1 },
    { is24HourClock: false, firstWeekday: 0 },
  ],
  [
    { uses24hourClock: true, firstWeekday: 7 },
    { is24HourClock: true, firstWeekday: 6 },
  ],
])('converts calendar %j to locale settings', (calendar, expectedSettings) => {
  const locale = createNativeLocale({ getCalendars: () => [calendar] });

  expect(locale.getSettings()).toEqual(expectedSettings);
});
