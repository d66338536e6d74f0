import { type AccelerationSample, getMagnitude } from '../acceleration';

const DIP_THRESHOLD_G = 0.6;
const RETURN_THRESHOLD_G = 1.2;
const MIN_REP_INTERVAL_MS = 500;

interface AccelerometerCounter {
  /** Returns true if `sample` completes a rep. */
  addSample(sample: AccelerationSample): boolean;
}

/**
 * A rep is a dip in magnitude below 0.6 g, then a return above 1.2 g. Reps are 0.5 s or more apart.
 */
export function createAccelerometerCounter(): AccelerometerCounter {
  let hasDipped = false;
  let lastRepMs = -Infinity;

  return {
    addSample(sample) {
      const magnitude = getMagnitude(sample);
      if (magnitude < DIP_THRESHOLD_G) hasDipped = true;
      if (!hasDipped || magnitude <= RETURN_THRESHOLD_G) return false;

      hasDipped = false;
      if (sample.timestampMs - lastRepMs < MIN_REP_INTERVAL_MS) return false;
      lastRepMs = sample.timestampMs;
      return true;
    },
  };
}
