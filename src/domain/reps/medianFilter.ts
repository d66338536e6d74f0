import type { DepthSample } from './movementTracker';

/** Three samples that span longer than this could hold the whole peak of a fast rep. */
const MAX_WINDOW_MS = 180;

/** Returns a function that replaces a sample by the median of the last 3, removing outliers. */
export function createMedianFilter(): (sample: DepthSample) => DepthSample {
  let samples: DepthSample[] = [];

  return (sample) => {
    samples = [...samples.slice(-2), sample].filter(
      ({ timestampMs }) => sample.timestampMs - timestampMs <= MAX_WINDOW_MS,
    );
    if (samples.length < 3) return sample;
    return [...samples].sort((first, second) => first.depth - second.depth)[1] ?? sample;
  };
}
