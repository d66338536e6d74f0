/** Acceleration in g, gravity included. Face up at rest, z is -1; face down, z is +1. */
export interface AccelerationSample {
  /** Monotonic; comparable only with other samples. */
  timestampMs: number;
  x: number;
  y: number;
  z: number;
}

export function getMagnitude({ x, y, z }: AccelerationSample): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Returns the magnitude of the difference between two samples, in g. */
export function getSampleDistance(first: AccelerationSample, second: AccelerationSample): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}
