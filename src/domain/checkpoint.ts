import { z } from 'zod';

import { MS_PER_MINUTE } from './time';

/** Largest difference between wall and monotonic elapsed time that is not a clock change. */
const CLOCK_DRIFT_TOLERANCE_MS = 2 * MS_PER_MINUTE;

/** Both clocks and the time zone, read at one reconciliation. */
export const checkpointSchema = z.object({
  epochMs: z.number(),
  monotonicMs: z.number(),
  timeZone: z.string(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Uses the monotonic clock, unless a reboot has reset it since `previous`. */
export function getElapsedMs(previous: Checkpoint, current: Checkpoint): number {
  const hasRebooted = current.monotonicMs < previous.monotonicMs;
  return hasRebooted
    ? Math.max(current.monotonicMs, current.epochMs - previous.epochMs)
    : current.monotonicMs - previous.monotonicMs;
}

/**
 * Returns the exclusive start of the interval, ending at `current`, for which events are created.
 * Normally that is the time of `previous`. After a time zone or clock change, local times in
 * between may never have occurred, so the interval is at most `maxLookbackMinutes` long.
 */
export function getDueIntervalStart(
  previous: Checkpoint,
  current: Checkpoint,
  maxLookbackMinutes: number,
): Date {
  const elapsedMs = getElapsedMs(previous, current);
  const driftMs = Math.abs(current.epochMs - previous.epochMs - elapsedMs);
  if (current.timeZone === previous.timeZone && driftMs <= CLOCK_DRIFT_TOLERANCE_MS) {
    return new Date(previous.epochMs);
  }
  return new Date(current.epochMs - Math.min(elapsedMs, maxLookbackMinutes * MS_PER_MINUTE));
}

/**
 * Returns the time of `previous` on the wall clock of `current`, which may have been changed since.
 */
export function getAdjustedCheckpointTime(previous: Checkpoint, current: Checkpoint): Date {
  return getDueIntervalStart(previous, current, Infinity);
}
