import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { z } from 'zod';

import type { BlockWindow } from './blockWindow';
import { type Checkpoint, checkpointSchema, getElapsedMs } from './checkpoint';
import { countCharacters } from './text';
import { dateTimeSchema, localDateSchema, MS_PER_MINUTE, toLocalDate } from './time';

export const ESCAPE_MINUTES = 10;
export const ESCAPE_HOLD_SECONDS = 60;
export const MIN_REASON_LENGTH = 10;
export const MAX_REASON_LENGTH = 200;
/** How far the wall clock can fall behind the monotonic clock during an escape. */
const CLOCK_LAG_TOLERANCE_MS = 5000;

export const escapeUseSchema = z.object({
  id: z.string(),
  /** The date on which the escaped window started. */
  windowDate: localDateSchema,
  at: dateTimeSchema,
  reason: z.string(),
  /** Both clocks at `at`. Removed when the escape ends, so that no clock change reopens it. */
  timerStart: checkpointSchema.optional(),
});
export type EscapeUse = z.infer<typeof escapeUseSchema>;

export function findEscapeUse(
  escapeUses: readonly EscapeUse[],
  window: BlockWindow,
): EscapeUse | null {
  const windowDate = toLocalDate(window.start);
  return escapeUses.findLast((escapeUse) => escapeUse.windowDate === windowDate) ?? null;
}

/** Returns ESCAPE_MINUTES after `escapeUse.at`, or the end of `window` if that is earlier. */
export function getEscapeEnd(escapeUse: EscapeUse, window: BlockWindow): Date {
  return min([addMinutes(escapeUse.at, ESCAPE_MINUTES), window.end]);
}

/**
 * Returns true once ESCAPE_MINUTES have passed on either clock. Also true if the clock was set
 * back: Screen Time ends an escape by the wall clock, so it would last longer.
 */
export function isEscapeTimerExpired({ timerStart }: EscapeUse, current: Checkpoint): boolean {
  if (timerStart === undefined) return false;
  const elapsedMs = getElapsedMs(timerStart, current);
  const wallElapsedMs = current.epochMs - timerStart.epochMs;
  return (
    Math.max(elapsedMs, wallElapsedMs) >= ESCAPE_MINUTES * MS_PER_MINUTE ||
    elapsedMs - wallElapsedMs > CLOCK_LAG_TOLERANCE_MS
  );
}

export function findReasonIssue(reason: string): 'tooShort' | 'tooLong' | null {
  const length = countCharacters(reason);
  if (length < MIN_REASON_LENGTH) return 'tooShort';
  return length > MAX_REASON_LENGTH ? 'tooLong' : null;
}
