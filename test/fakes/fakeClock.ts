import type { Clock } from '~/services/clock';
import type { Unsubscribe } from '~/services/subscription';

export const INITIAL_UPTIME_MS = 3_600_000;

export interface FakeClock extends Clock {
  /** Advances both clocks, and fires each timer at its due time. */
  advanceBy(durationMs: number): void;
  /** Advances both clocks as for a suspended process: each overdue timer fires once, at `date`. */
  jumpTo(date: Date | string): void;
  /** Changes only the wall clock, as the user does in Settings. */
  setWallClock(date: Date | string): void;
  /** Changes only the monotonic clock; 0 simulates a reboot. */
  setMonotonicMs(monotonicMs: number): void;
  getTimerCount(): number;
}

interface Timer {
  dueMs: number;
  intervalMs: number | null;
  callback: () => void;
}

/** Creates a clock that advances only through its methods. Its time zone is that of the process. */
export function createFakeClock(start: Date | string): FakeClock {
  const timers = new Set<Timer>();
  let elapsedMs = 0;
  let wallOffsetMs = new Date(start).getTime();
  let monotonicOffsetMs = INITIAL_UPTIME_MS;

  function addTimer(callback: () => void, delayMs: number, intervalMs: number | null): Unsubscribe {
    const timer = { dueMs: elapsedMs + delayMs, intervalMs, callback };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findDueTimer(untilMs: number): Timer | undefined {
    return [...timers]
      .filter((timer) => timer.dueMs <= untilMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  function advanceBy(durationMs: number): void {
    const untilMs = elapsedMs + durationMs;
    for (let timer = findDueTimer(untilMs); timer; timer = findDueTimer(untilMs)) {
      elapsedMs = Math.max(elapsedMs, timer.dueMs);
      if (timer.intervalMs === null) {
        timers.delete(timer);
      } else {
        timer.dueMs = elapsedMs + timer.intervalMs;
      }
      timer.callback();
    }
    elapsedMs = untilMs;
  }

  return {
    getNow: () => new Date(wallOffsetMs + elapsedMs),
    getMonotonicMs: () => monotonicOffsetMs + elapsedMs,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    setTimeout: (callback, delayMs) => addTimer(callback, delayMs, null),
    setInterval: (callback, intervalMs) => addTimer(callback, intervalMs, intervalMs),
    advanceBy,
    jumpTo(date) {
      const targetMs = new Date(date).getTime() - wallOffsetMs;
      if (targetMs < Math.floor(elapsedMs)) {
        throw new RangeError(`date ${date} is before the current time`);
      }
      elapsedMs = targetMs;
      advanceBy(0);
    },
    setWallClock(date) {
      wallOffsetMs = new Date(date).getTime() - elapsedMs;
    },
    setMonotonicMs(monotonicMs) {
      monotonicOffsetMs = monotonicMs - elapsedMs;
    },
    getTimerCount: () => timers.size,
  };
}
