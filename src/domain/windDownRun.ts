import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

import { type Checkpoint, getAdjustedCheckpointTime } from './checkpoint';
import { dateTimeSchema, type LocalDate, localDateSchema, toDateTime } from './time';
import { windDownSchema } from './windDown';

/** A run that has no open night to complete is discarded after this long at the proof. */
const PROOF_TIMEOUT_MINUTES = 30;

export const windDownRunSchema = z.object({
  /** The night that the run completes, or null for practice. */
  nightDate: localDateSchema.nullable(),
  /** Copied at the start, so that editing the wind-down does not affect the run. */
  steps: windDownSchema.shape.steps,
  /** Equals the step count once the run has reached the proof. */
  stepIndex: z.int().min(0),
  stepStartedAt: dateTimeSchema,
});
export type WindDownRun = z.infer<typeof windDownRunSchema>;

/** Returns when the current step's timer ends, or null at the proof. */
export function getStepDeadline(run: WindDownRun): Date | null {
  const step = run.steps[run.stepIndex];
  return step === undefined ? null : addMinutes(run.stepStartedAt, step.minutes);
}

/**
 * Ends the current step at `endedAt`. Returns `run` itself at the proof, which cannot be skipped.
 */
export function endStep(run: WindDownRun, endedAt: Date): WindDownRun {
  if (run.stepIndex >= run.steps.length) return run;
  return { ...run, stepIndex: run.stepIndex + 1, stepStartedAt: toDateTime(endedAt) };
}

function endElapsedSteps(run: WindDownRun, now: Date): WindDownRun {
  const deadline = getStepDeadline(run);
  return deadline === null || deadline > now ? run : endElapsedSteps(endStep(run, deadline), now);
}

/**
 * Shifts `stepStartedAt` by any clock change between the checkpoints, which preserves the timer.
 */
export function compensateClockChange(
  run: WindDownRun,
  previous: Checkpoint | null,
  current: Checkpoint,
): WindDownRun {
  if (previous === null) return run;
  const offsetMs = getAdjustedCheckpointTime(previous, current).getTime() - previous.epochMs;
  if (offsetMs === 0) return run;
  return { ...run, stepStartedAt: toDateTime(addMilliseconds(run.stepStartedAt, offsetMs)) };
}

/**
 * Ends the steps that elapsed by `now` and assigns the run to `openNightDate`. Returns `run` itself
 * if nothing changes, and null after PROOF_TIMEOUT_MINUTES.
 */
export function advanceRun(
  run: WindDownRun,
  openNightDate: LocalDate | null,
  now: Date,
): WindDownRun | null {
  const advancedRun = endElapsedSteps(run, now);
  const hasTimedOut =
    getStepDeadline(advancedRun) === null &&
    now >= addMinutes(advancedRun.stepStartedAt, PROOF_TIMEOUT_MINUTES);
  const isOwnNightOpen = run.nightDate !== null && run.nightDate === openNightDate;
  if (hasTimedOut && !isOwnNightOpen) return null;
  return run.nightDate === openNightDate
    ? advancedRun
    : { ...advancedRun, nightDate: openNightDate };
}
