import type { AccelerationSample } from '../acceleration';
import type { Exercise } from '../mission';
import type { PoseFrame } from '../pose';
import { createAccelerometerCounter } from './accelerometerCounter';
import { createDeviceMotion } from './deviceMotion';
import { createImpactFilter } from './impactFilter';
import { createPoseCounter, type PoseIssue } from './poseCounter';

/** How long a handheld device moves without a rep before the issue is 'tooGentle'. */
const TOO_GENTLE_DELAY_MS = 3000;

export type RepSource = 'handheld' | 'stationary';

/**
 * - 'bodyNotVisible': the joints that the exercise needs are undetected.
 * - 'wrongPosture': the body is not in the exercise's position.
 * - 'tooShallow': a recent movement fell short of a rep.
 * - 'tooGentle': a handheld device moves without reaching the accelerometer thresholds.
 */
export type FormIssue = PoseIssue | 'tooGentle';

/** Sample timestamps are never compared with frame timestamps. */
export interface RepDetector {
  /** Returns true if `sample` completes a rep. */
  addSample(sample: AccelerationSample): boolean;
  /** Returns true if `frame` completes a rep. */
  addFrame(frame: PoseFrame): boolean;
  getRepSource(): RepSource;
  getFormIssue(): FormIssue | null;
}

/**
 * Counts with the accelerometer while the device moves and with the camera while it is still. Both
 * counters always run, so a change of source loses no rep. Device movement and accelerometer reps
 * reset the pose counter, so no rep is counted by both.
 */
export function createRepDetector(exercise: Exercise): RepDetector {
  const deviceMotion = createDeviceMotion();
  const isImpact = createImpactFilter();
  let accelerometerCounter = createAccelerometerCounter();
  let poseCounter = createPoseCounter(exercise);
  let uncountedSinceMs: number | null = null;
  let isTooGentle = false;

  return {
    addSample(sample) {
      if (isImpact(sample)) return false;

      const wasHandheld = deviceMotion.isHandheld();
      const hasMoved = deviceMotion.addSample(sample);
      const isHandheld = deviceMotion.isHandheld();
      // Picking the device up must not complete a dip from before it was put down.
      if (wasHandheld && !isHandheld) accelerometerCounter = createAccelerometerCounter();

      const isRep = accelerometerCounter.addSample(sample) && isHandheld;
      if (isRep || hasMoved) poseCounter = createPoseCounter(exercise);

      if (isRep || !deviceMotion.isMovingVertically()) uncountedSinceMs = null;
      uncountedSinceMs ??= sample.timestampMs;
      isTooGentle = sample.timestampMs - uncountedSinceMs > TOO_GENTLE_DELAY_MS;
      return isRep;
    },
    addFrame: (frame) => poseCounter.addFrame(frame),
    getRepSource: () => (deviceMotion.isHandheld() ? 'handheld' : 'stationary'),
    getFormIssue() {
      if (!deviceMotion.isHandheld()) return poseCounter.getIssue();
      return isTooGentle ? 'tooGentle' : null;
    },
  };
}
