import { max } from 'date-fns/max';

import type { Alarm } from './alarm';
import { listOccurrences } from './alarmSchedule';
import { type Checkpoint, getDueIntervalStart } from './checkpoint';
import { toDateTime } from './time';
import { createWakeEvent, WAKE_TIMEOUT_MINUTES, type WakeEvent } from './wakeEvent';

/** Returns a pending event for each occurrence of `alarm` between the two checkpoints. */
export function listDueWakeEvents(
  alarm: Alarm,
  previous: Checkpoint | null,
  current: Checkpoint,
): WakeEvent[] {
  const now = new Date(current.epochMs);
  const activeSince = new Date(alarm.activeSince);
  const intervalStart =
    previous === null ? activeSince : getDueIntervalStart(previous, current, WAKE_TIMEOUT_MINUTES);
  // activeSince is in the future only after the clock was set back; the system alarm still rings.
  const after = activeSince > now ? intervalStart : max([intervalStart, activeSince]);
  return listOccurrences(alarm, after, now).map((fireAt) =>
    createWakeEvent(alarm, toDateTime(fireAt)),
  );
}

/** Appends the `candidates` whose id is new, oldest first. Returns `wakeEvents` itself if none is. */
export function appendWakeEvents(
  wakeEvents: WakeEvent[],
  candidates: readonly WakeEvent[],
): WakeEvent[] {
  if (candidates.length === 0) return wakeEvents;
  const newEventById = new Map(candidates.map((event) => [event.id, event]));
  wakeEvents.forEach((event) => newEventById.delete(event.id));
  const newEvents = [...newEventById.values()].sort(
    (first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt),
  );
  return newEvents.length === 0 ? wakeEvents : [...wakeEvents, ...newEvents];
}
