import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { z } from 'zod';

import type { BlockWindow } from './blockWindow';
import { countCharacters } from './text';
import { dateTimeSchema, localDateSchema, toLocalDate } from './time';

export const ESCAPE_MINUTES = 10;
export const ESCAPE_HOLD_SECONDS = 60;
export const MIN_REASON_LENGTH = 10;
export const MAX_REASON_LENGTH = 200;

export const escapeUseSchema = z.object({
  id: z.string(),
  /** The date on which the escaped window started. */
  windowDate: localDateSchema,
  at: dateTimeSchema,
  reason: z.string(),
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

export function findReasonIssue(reason: string): 'tooShort' | 'tooLong' | null {
  const length = countCharacters(reason);
  if (length < MIN_REASON_LENGTH) return 'tooShort';
  return length > MAX_REASON_LENGTH ? 'tooLong' : null;
}
