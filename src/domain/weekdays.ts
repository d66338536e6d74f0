const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const DAYS_PER_WEEK = 7;
const MIN_RANGE_LENGTH = 3;

export function getWeekdayName(weekday: number): string {
  const name = WEEKDAY_NAMES[weekday];
  if (name === undefined) {
    throw new RangeError(`weekday must be an integer from 0 to 6, got ${weekday}`);
  }
  return name;
}

export function getWeekdayInitial(weekday: number): string {
  return getWeekdayName(weekday).charAt(0);
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: number): number[] {
  return WEEKDAY_NAMES.map((_, index) => (firstWeekday + index) % DAYS_PER_WEEK);
}

/** Returns "Once", "Every day", a range such as "Mon–Fri", or a list such as "Mon, Thu". */
export function formatWeekdays(weekdays: readonly number[], firstWeekday: number): string {
  const week = listWeekdays(firstWeekday);
  const names = week
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => getWeekdayName(weekday).slice(0, 3));
  if (names.length === 0) return 'Once';
  if (names.length === DAYS_PER_WEEK) return 'Every day';

  const firstIndex = week.findIndex((weekday) => weekdays.includes(weekday));
  const lastIndex = week.findLastIndex((weekday) => weekdays.includes(weekday));
  const isRange = names.length >= MIN_RANGE_LENGTH && lastIndex - firstIndex + 1 === names.length;
  return isRange ? `${names.at(0)}–${names.at(-1)}` : names.join(', ');
}
