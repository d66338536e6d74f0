import { max } from 'date-fns/max';

import { type Checkpoint, getDueIntervalStart } from './checkpoint';
import { createNightEvent, findNightEvent, type NightEvent } from './nightEvent';
import { getNight, listStartedNights } from './nightSchedule';
import type { WindDown } from './windDown';

/** No night starts or is missed in an interval in which the time zone or the clock changed. */
const MAX_LOOKBACK_MINUTES = 0;

function getIntervalStart(
  windDown: WindDown,
  previous: Checkpoint | null,
  current: Checkpoint,
): Date {
  const activeSince = new Date(windDown.activeSince);
  if (previous === null) return activeSince;
  const dueSince = getDueIntervalStart(previous, current, MAX_LOOKBACK_MINUTES);
  // activeSince is in the future only after the clock was set back.
  return activeSince.getTime() > current.epochMs ? dueSince : max([dueSince, activeSince]);
}

/**
 * Adds an event for each night that started between the checkpoints, and marks the pending events
 * that closed between them as missed. Removes a pending event if `windDown` is disabled, or if a
 * change of start time, time zone or clock moved its night. Never changes a resolved event.
 */
export function applyDueNights(
  nightEvents: readonly NightEvent[],
  windDown: WindDown,
  previous: Checkpoint | null,
  current: Checkpoint,
): NightEvent[] {
  if (!windDown.enabled) return nightEvents.filter((event) => event.outcome !== 'pending');
  const now = new Date(current.epochMs);
  const intervalStart = getIntervalStart(windDown, previous, current);

  function resolveEvent(event: NightEvent): NightEvent | null {
    if (event.outcome !== 'pending') return event;
    const { startsAt, closesAt } = getNight(windDown.startTime, event.date);
    if (startsAt > now || closesAt <= intervalStart) return null;
    return closesAt <= now ? { ...event, outcome: 'missed' } : event;
  }

  const newEvents = listStartedNights(windDown.startTime, intervalStart, now)
    .filter(({ date }) => findNightEvent(nightEvents, date) === undefined)
    .map(({ date }) => createNightEvent(date));
  return [...nightEvents, ...newEvents].map(resolveEvent).filter((event) => event !== null);
}
