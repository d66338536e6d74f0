import { type AccelerationSample, getSampleDistance } from './acceleration';
import { MS_PER_SECOND } from './time';

export const FACE_DOWN_SECONDS = 10;

/** Allows a tilt of about 25 degrees, as on a pillow. */
const MIN_FACE_DOWN_Z = 0.9;
/** A median over this many samples removes noise and vibration, but not a lift, which is slower. */
const FILTER_SAMPLE_COUNT = 9;
/** In g. Raising a level phone by 10 cm in one second peaks at about 0.06. */
const MAX_REST_DEVIATION = 0.04;
/**
 * The time at rest after which the countdown is reported as started. It counts towards the total.
 */
const SETTLE_MS = 500;
/** For this long after the start, the start haptic vibrates the device, so samples are ignored. */
const HAPTIC_BLANKING_MS = 400;
/** A longer gap between samples could hide a lift. */
const MAX_SAMPLE_GAP_MS = 1000;

function getMedianSample(
  samples: readonly AccelerationSample[],
  timestampMs: number,
): AccelerationSample {
  function getMedian(axis: 'x' | 'y' | 'z'): number {
    const values = samples.map((sample) => sample[axis]).sort((first, second) => first - second);
    return values[Math.floor(values.length / 2)] ?? 0;
  }
  return { timestampMs, x: getMedian('x'), y: getMedian('y'), z: getMedian('z') };
}

/** An interval in which the phone lies face down without moving. */
interface RestInterval {
  startMs: number;
  baseline: AccelerationSample;
  hasSettled: boolean;
}

function updateRestInterval(
  restInterval: RestInterval | null,
  sample: AccelerationSample,
): RestInterval | null {
  if (
    restInterval?.hasSettled &&
    sample.timestampMs - restInterval.baseline.timestampMs < HAPTIC_BLANKING_MS
  ) {
    return restInterval;
  }
  if (sample.z < MIN_FACE_DOWN_Z) return null;
  if (
    restInterval === null ||
    getSampleDistance(sample, restInterval.baseline) > MAX_REST_DEVIATION
  ) {
    return { startMs: sample.timestampMs, baseline: sample, hasSettled: false };
  }
  if (restInterval.hasSettled || sample.timestampMs - restInterval.startMs < SETTLE_MS) {
    return restInterval;
  }
  // The first baseline can still contain the end of the movement.
  return { ...restInterval, baseline: sample, hasSettled: true };
}

/**
 * Returns a function that takes the next sample and returns the countdown's remaining whole
 * seconds, or null while the phone is not at rest face down.
 */
export function createFaceDownDetector(): (sample: AccelerationSample) => number | null {
  let recentSamples: AccelerationSample[] = [];
  let restInterval: RestInterval | null = null;

  return (sample) => {
    const { timestampMs } = sample;
    const gapMs = timestampMs - (recentSamples.at(-1)?.timestampMs ?? timestampMs);
    recentSamples = [...recentSamples, sample].slice(-FILTER_SAMPLE_COUNT);
    restInterval =
      gapMs > MAX_SAMPLE_GAP_MS
        ? null
        : updateRestInterval(restInterval, getMedianSample(recentSamples, timestampMs));
    if (!restInterval?.hasSettled) return null;
    return Math.max(
      0,
      FACE_DOWN_SECONDS - Math.floor((timestampMs - restInterval.startMs) / MS_PER_SECOND),
    );
  };
}
