import type { AccelerationSample } from '../acceleration';
import type { Exercise } from '../mission';
import type { PoseFrame } from '../pose';
import { createAccelerometerCounter } from './accelerometerCounter';
import { createDeviceMotion } from './deviceMotion';
import { createPoseCounter, type PoseIssue } from './poseCounter';

export type RepSource = 'handheld' | 'stationary';

/** 'tooGentle': a handheld device moves without reaching the accelerometer thresholds. */
export type FormIssue = PoseIssue | 'tooGentle';

export interface RepDetector {
  /** Returns true if `sample` completes a rep. */
  addSample(sample: AccelerationSample): boolean;
  /** Returns true if `frame` completes a rep. */
  addFrame(frame: PoseFrame): boolean;
  getRepSource(): RepSource;
  getFormIssue(): FormIssue | null;
}

/**
 * Counts with the accelerometer while the device moves and with the camera while it is still.
 * Every device movement resets the pose counter, so no movement is counted by both.
 */
export function createRepDetector(exercise: Exercise): RepDetector {
  const deviceMotion = createDeviceMotion();
  const accelerometerCounter = createAccelerometerCounter();
  let poseCounter = createPoseCounter(exercise);
  let uncountedSinceMs = 0;
  let isTooGentle = false;

  return {
    addSample(sample) {
      if (deviceMotion.addSample(sample)) poseCounter = createPoseCounter(exercise);
      const isRep = accelerometerCounter.addSample(sample) && deviceMotion.isHandheld();
      if (isRep || !deviceMotion.isMovingVertically()) uncountedSinceMs = sample.timestampMs;
      isTooGentle = sample.timestampMs - uncountedSinceMs > 3000;
      return isRep;
    },
    addFrame: (frame) => poseCounter.addFrame(frame) && !deviceMotion.isHandheld(),
    getRepSource: () => (deviceMotion.isHandheld() ? 'handheld' : 'stationary'),
    getFormIssue() {
      if (!deviceMotion.isHandheld()) return poseCounter.getIssue();
      return isTooGentle ? 'tooGentle' : null;
    },
  };
}
