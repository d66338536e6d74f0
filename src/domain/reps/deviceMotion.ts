import { type AccelerationSample, getMagnitude, getSampleDistance } from '../acceleration';
import { interpolateValue } from './geometry';

/** Time constant of the low-pass filter that removes floor, speaker and haptic vibration. */
const SMOOTHING_MS = 100;

/** Equal to a tilt of about 2 degrees. */
const MOVEMENT_THRESHOLD_G = 0.035;

/** Longer than the filter's response to a landing beside the device. */
const MIN_MOVEMENT_MS = 240;

const HANDHELD_TIMEOUT_MS = 2000;

/** A deviation from 1 g that tilting or swaying the device does not reach. */
const EXERCISE_THRESHOLD_G = 0.08;

interface DeviceMotion {
  /** Returns true if `sample` confirms a sustained movement that is still in progress. */
  addSample(sample: AccelerationSample): boolean;
  isHandheld(): boolean;
  /** Returns true if the device was raised or lowered within HANDHELD_TIMEOUT_MS. */
  isMovingVertically(): boolean;
}

function smoothSample(previous: AccelerationSample, next: AccelerationSample): AccelerationSample {
  const weight = 1 - Math.exp((previous.timestampMs - next.timestampMs) / SMOOTHING_MS);
  return {
    timestampMs: next.timestampMs,
    x: interpolateValue(previous.x, next.x, weight),
    y: interpolateValue(previous.y, next.y, weight),
    z: interpolateValue(previous.z, next.z, weight),
  };
}

/**
 * Distinguishes the sustained movement of a handheld device from vibration, which averages to 0.
 */
export function createDeviceMotion(): DeviceMotion {
  let smoothed: AccelerationSample | null = null;
  let reference: AccelerationSample | null = null;
  let nowMs = 0;
  let lastAtReferenceMs = 0;
  let lastMovementMs = -Infinity;
  let lastVerticalMovementMs = -Infinity;

  return {
    addSample(sample) {
      nowMs = sample.timestampMs;
      smoothed = smoothSample(smoothed ?? sample, sample);
      reference ??= smoothed;
      if (Math.abs(getMagnitude(smoothed) - 1) > EXERCISE_THRESHOLD_G) {
        lastVerticalMovementMs = nowMs;
      }
      if (getSampleDistance(smoothed, reference) < MOVEMENT_THRESHOLD_G) lastAtReferenceMs = nowMs;
      if (nowMs - lastAtReferenceMs < MIN_MOVEMENT_MS) return false;

      reference = smoothed;
      lastAtReferenceMs = nowMs;
      lastMovementMs = nowMs;
      // The filter lags, so the device may already have come to rest at its new angle.
      return getSampleDistance(sample, smoothed) >= MOVEMENT_THRESHOLD_G;
    },
    isHandheld: () => nowMs - lastMovementMs < HANDHELD_TIMEOUT_MS,
    isMovingVertically: () => nowMs - lastVerticalMovementMs < HANDHELD_TIMEOUT_MS,
  };
}
