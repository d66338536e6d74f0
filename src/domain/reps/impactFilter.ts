import { type AccelerationSample, getMagnitude } from '../acceleration';

/** The device is steady while its magnitude is this close to 1 g. */
const STEADY_TOLERANCE_G = 0.15;
const MIN_STEADY_MS = 200;

/** An arm does not change a steady device's acceleration by this much within MAX_ONSET_MS. */
const MIN_IMPACT_G = 0.35;
const MAX_ONSET_MS = 30;

const IMPACT_DURATION_MS = 100;

/**
 * Returns a function that is true for the samples of an impact: the device touching a surface, or
 * a person landing beside it.
 */
export function createImpactFilter(): (sample: AccelerationSample) => boolean {
  let previousMs = -Infinity;
  let lastUnsteadyMs = -Infinity;
  let lastImpactMs = -Infinity;

  return (sample) => {
    const { timestampMs } = sample;
    const deviation = Math.abs(getMagnitude(sample) - 1);
    const isOnset =
      deviation >= MIN_IMPACT_G &&
      timestampMs - previousMs <= MAX_ONSET_MS &&
      timestampMs - lastUnsteadyMs >= MIN_STEADY_MS;
    if (isOnset) lastImpactMs = timestampMs;
    if (deviation > STEADY_TOLERANCE_G) lastUnsteadyMs = timestampMs;
    previousMs = timestampMs;
    return timestampMs - lastImpactMs < IMPACT_DURATION_MS;
  };
}
