import type { FormIssue, RepSource } from '~/domain/reps/repDetector';

/** Computed in TypeScript from Accelerometer and PoseStream, so fakes drive the real counter. */
export interface RepCounter {
  getRepSource(): RepSource;
  getFormIssue(): FormIssue | null;
  /** False if the accelerometer sent no sample within SAMPLE_TIMEOUT_MS of the start. */
  isMotionAvailable(): boolean;
  stop(): void;
}
