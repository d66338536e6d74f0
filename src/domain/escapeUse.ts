import { z } from 'zod';

import { dateTimeSchema, localDateSchema } from './time';

export const escapeUseSchema = z.object({
  id: z.string(),
  /** The date on which the escaped window started. */
  windowDate: localDateSchema,
  at: dateTimeSchema,
  reason: z.string(),
});
export type EscapeUse = z.infer<typeof escapeUseSchema>;
