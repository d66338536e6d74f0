import { type Body, getMeanY } from './body';

/** A movement ends when its depth has fallen from the peak by this fraction of the amplitude. */
const RETURN_FRACTION = 0.6;

export interface DepthSample {
  timestampMs: number;
  depth: number;
  body: Body;
}

/** One rise and fall of the depth signal, of any amplitude. */
export interface Movement {
  start: DepthSample;
  peak: DepthSample;
  end: DepthSample;
  amplitude: number;
  minHipY: number;
  maxHipY: number;
}

export interface MovementLimits {
  /** The greatest depth that is still the start position. */
  maxStartDepth: number;
  /** The least amplitude of a rep. */
  minAmplitude: number;
}

interface MovementTracker {
  /** Returns the movement that `sample` ends, or null. */
  addSample(sample: DepthSample): Movement | null;
}

function startMovement(sample: DepthSample): Movement {
  const hipY = getMeanY(sample.body, 'hip');
  return {
    start: sample,
    peak: sample,
    end: sample,
    amplitude: 0,
    minHipY: hipY ?? Infinity,
    maxHipY: hipY ?? -Infinity,
  };
}

function extendMovement(movement: Movement, sample: DepthSample): Movement {
  const peak = sample.depth > movement.peak.depth ? sample : movement.peak;
  const hipY = getMeanY(sample.body, 'hip');
  return {
    start: movement.start,
    peak,
    end: sample,
    amplitude: peak.depth - movement.start.depth,
    minHipY: Math.min(movement.minHipY, hipY ?? Infinity),
    maxHipY: Math.max(movement.maxHipY, hipY ?? -Infinity),
  };
}

function hasEnded({ peak, end, amplitude }: Movement, limits: MovementLimits): boolean {
  const returnDistance = peak.depth - end.depth;
  // The start position's depth shifts when the person turns, so `start.depth` may not recur.
  const isBackAtStart = end.depth <= limits.maxStartDepth && returnDistance >= limits.minAmplitude;
  return isBackAtStart || returnDistance >= RETURN_FRACTION * amplitude;
}

/**
 * Splits a depth signal into movements. While the depth falls, each sample ends a movement of
 * amplitude 0, so a rep is measured from the person's own start position.
 */
export function createMovementTracker(limits: MovementLimits): MovementTracker {
  let current: Movement | null = null;

  return {
    addSample(sample) {
      const movement = current && extendMovement(current, sample);
      if (movement && !hasEnded(movement, limits)) {
        current = movement;
        return null;
      }
      current = startMovement(sample);
      return movement;
    },
  };
}
