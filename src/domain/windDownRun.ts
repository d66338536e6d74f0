import { z } from 'zod';

import { dateTimeSchema, localDateSchema } from './time';

export const windDownRunSchema = z.object({
  /** The night that the run completes, or null for practice. */
  nightDate: localDateSchema.nullable(),
  /** Equals the step count once the run has reached the proof. */
  stepIndex: z.int().min(0),
  stepStartedAt: dateTimeSchema,
});
export type WindDownRun = z.infer<typeof windDownRunSchema>;
