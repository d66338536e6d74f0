type DateComponents = Record<'year' | 'month' | 'day' | 'hour' | 'minute' | 'second', number>;

/** Returns the local time of `date` in Foundation's numbering, in which January is month 1. */
export function toDateComponents(date: Date): DateComponents {
  return {
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
    second: date.getSeconds(),
  };
}
