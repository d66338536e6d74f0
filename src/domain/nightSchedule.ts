import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { type LocalDate, setTimeOfDay, type TimeOfDay, toLocalDate } from './time';

/** A start before this time belongs to the previous date. */
const DATE_BOUNDARY: TimeOfDay = '06:00';
const OPEN_HOURS_BEFORE_START = 4;
const OPEN_HOURS_AFTER_START = 6;

/** One occurrence of the wind-down. It can be completed in the interval [`opensAt`, `closesAt`). */
export interface Night {
  /** The date of its evening. */
  date: LocalDate;
  opensAt: Date;
  startsAt: Date;
  closesAt: Date;
}

/** Returns the night whose evening is `dayOffset` days after `date`. */
export function getNight(startTime: TimeOfDay, date: LocalDate, dayOffset = 0): Night {
  const evening = addDays(parseISO(date), dayOffset);
  const startsAt = setTimeOfDay(addDays(evening, startTime < DATE_BOUNDARY ? 1 : 0), startTime);
  return {
    date: toLocalDate(evening),
    opensAt: subHours(startsAt, OPEN_HOURS_BEFORE_START),
    startsAt,
    closesAt: addHours(startsAt, OPEN_HOURS_AFTER_START),
  };
}

/** Returns the first night that closes strictly after `now`. It may not be open yet. */
export function getCurrentNight(startTime: TimeOfDay, now: Date): Night {
  let night = getNight(startTime, toLocalDate(subDays(now, 1)));
  while (night.closesAt <= now) night = getNight(startTime, night.date, 1);
  return night;
}

/** Returns the nights that start in the interval (`after`, `until`], ascending. */
export function listStartedNights(startTime: TimeOfDay, after: Date, until: Date): Night[] {
  const nights: Night[] = [];
  let night = getCurrentNight(startTime, after);
  while (night.startsAt <= until) {
    if (night.startsAt > after) nights.push(night);
    night = getNight(startTime, night.date, 1);
  }
  return nights;
}
