import { z } from 'zod';

import { dateTimeSchema, timeOfDaySchema } from './time';

export const MAX_STEP_COUNT = 5;
export const MAX_STEP_TEXT_LENGTH = 60;
export const MIN_STEP_MINUTES = 1;
export const MAX_STEP_MINUTES = 60;

export const PROOF_METHODS = ['charger', 'faceDown', 'code'] as const;
export type ProofMethod = (typeof PROOF_METHODS)[number];

export const windDownStepSchema = z.object({
  text: z.string().min(1),
  minutes: z.int().min(MIN_STEP_MINUTES).max(MAX_STEP_MINUTES),
});
export type WindDownStep = z.infer<typeof windDownStepSchema>;

export const windDownSchema = z.object({
  startTime: timeOfDaySchema,
  steps: z.array(windDownStepSchema).max(MAX_STEP_COUNT),
  proofMethod: z.enum(PROOF_METHODS),
  codePayload: z.string().nullable(),
  enabled: z.boolean(),
  /** When the wind-down was last saved. No event is created for a night that started earlier. */
  activeSince: dateTimeSchema,
});
export type WindDown = z.infer<typeof windDownSchema>;
export type WindDownSettings = Omit<WindDown, 'activeSince'>;

/**
 * Returns the methods other than `method` that can be completed with the registered `codePayload`.
 */
export function listAlternativeProofs(
  method: ProofMethod,
  codePayload: string | null,
): ProofMethod[] {
  return PROOF_METHODS.filter(
    (other) => other !== method && (other !== 'code' || codePayload !== null),
  );
}
