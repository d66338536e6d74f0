// A second implementation of the rules. It must import nothing from src.

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns "yyyy-MM-ddTHH:mm" in the current time zone. */
function formatLocalMinute(date) {
  return new Date(date - date.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16);
}

function getLocalTime(date, dayOffset, time) {
  const [hour, minute] = time.split(':').map(Number);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset, hour, minute);
}

export function getOccurrenceKey(alarmId, fireAt) {
  return `${alarmId} ${formatLocalMinute(fireAt)}`;
}

/** Equals the getOccurrenceKey of the occurrence that the wake event records. */
export function getEventKey({ alarmId, scheduledAt }) {
  return `${alarmId} ${scheduledAt.slice(0, 16)}`;
}

/** Returns the fire times of an alarm in the interval (`after`, `until`]. */
export function listFireTimes({ time, weekdays }, after, until) {
  const dayCount = Math.ceil((until - after) / DAY_MS) + 2;
  const times = Array.from({ length: dayCount }, (_, day) => getLocalTime(after, day, time)).filter(
    (fireAt) => fireAt > after && fireAt <= until,
  );
  return weekdays.length === 0
    ? times.slice(0, 1)
    : times.filter((fireAt) => weekdays.includes(fireAt.getDay()));
}

export function recountStreak(wakeEvents) {
  function listDates(outcome) {
    const events = wakeEvents.filter((event) => event.outcome === outcome);
    return events.map((event) => event.scheduledAt.slice(0, 10));
  }
  const skippedDates = new Set(listDates('skipped'));
  const runLengths = [...new Set([...skippedDates, ...listDates('completed')])]
    .sort()
    .map((date) => (skippedDates.has(date) ? '0' : '1'))
    .join('')
    .split('0')
    .map((run) => run.length);
  return { current: runLengths.at(-1), best: Math.max(...runLengths) };
}

/** Not floored at 0, so that an excessive debit is detected. */
export function recountBalanceMinutes(earnLedger) {
  return earnLedger.reduce((sum, entry) => sum + entry.deltaSeconds, 0) / 60;
}

/** Returns the start date of the Hard Block window that contains `now`, or null. */
export function findWindowDate({ mode, windowStart, windowEnd, weekdays }, now) {
  if (mode !== 'hard') return null;
  for (const dayOffset of [-1, 0]) {
    const start = getLocalTime(now, dayOffset, windowStart);
    const end = getLocalTime(now, dayOffset + (windowEnd < windowStart ? 1 : 0), windowEnd);
    if (weekdays.includes(start.getDay()) && start <= now && now < end) {
      return formatLocalMinute(start).slice(0, 10);
    }
  }
  return null;
}

/** `escape` is the one that opened less than 10 real minutes ago, or null. */
export function isShieldExpected({ blockConfig, earnLedger }, escape, now) {
  if (blockConfig.selectionToken === null) return false;
  if (blockConfig.mode === 'earn') return recountBalanceMinutes(earnLedger) === 0;
  const windowDate = findWindowDate(blockConfig, now);
  return windowDate !== null && windowDate !== escape?.windowDate;
}
