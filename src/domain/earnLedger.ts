import { z } from 'zod';

import { dateTimeSchema } from './time';

export const ledgerEntrySchema = z.object({
  id: z.string(),
  at: dateTimeSchema,
  /** Positive for a credit, negative for a debit. */
  deltaSeconds: z.int(),
  source: z.enum(['checkIn', 'usage']),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
