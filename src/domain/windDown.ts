import { z } from 'zod';

import { dateTimeSchema, timeOfDaySchema } from './time';

export const MAX_STEP_COUNT = 5;
export const MIN_STEP_MINUTES = 1;
export const MAX_STEP_MINUTES = 60;

export const windDownStepSchema = z.object({
  text: z.string().min(1),
  minutes: z.int().min(MIN_STEP_MINUTES).max(MAX_STEP_MINUTES),
});

export const windDownSchema = z.object({
  startTime: timeOfDaySchema,
  steps: z.array(windDownStepSchema).max(MAX_STEP_COUNT),
  proofMethod: z.enum(['charger', 'faceDown', 'code']),
  codePayload: z.string().nullable(),
  enabled: z.boolean(),
  /** When the wind-down was set up or enabled. No night that started earlier is missed. */
  activeSince: dateTimeSchema,
});
export type WindDown = z.infer<typeof windDownSchema>;
