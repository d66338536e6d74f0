import { z } from 'zod';

import { dateTimeSchema, localDateSchema } from './time';

export const nightEventSchema = z.object({
  id: z.string(),
  /** The date of the night's evening. */
  date: localDateSchema,
  outcome: z.enum(['pending', 'completed', 'missed']),
  completedAt: dateTimeSchema.nullable(),
});
export type NightEvent = z.infer<typeof nightEventSchema>;
