import type { AccelerationSample } from '~/domain/acceleration';

/** In g. Several times the noise of a phone's accelerometer. */
const NOISE_AMPLITUDE = 0.015;
const VIBRATION_AMPLITUDE = 0.4;
const VIBRATION_MS = 150;
const LEVEL_LIFT_MS = 1000;
/** In g. Raises the phone by about 10 cm in LEVEL_LIFT_MS. */
const LEVEL_LIFT_AMPLITUDE = 0.064;

/** The monotonic times at which each disturbance of a resting phone starts. */
export interface Disturbances {
  vibrationStartMs?: number;
  levelLiftStartMs?: number;
}

/** Returns a deterministic pseudo-random value from -1 to 1. */
function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

/** Returns a noisy sample of a phone that lies face down. */
export function buildFaceDownSample(
  timestampMs: number,
  { vibrationStartMs = Infinity, levelLiftStartMs = Infinity }: Disturbances = {},
): AccelerationSample {
  const isVibrating =
    timestampMs >= vibrationStartMs && timestampMs < vibrationStartMs + VIBRATION_MS;
  const amplitude = isVibrating ? VIBRATION_AMPLITUDE : NOISE_AMPLITUDE;
  const liftPhase = Math.min(1, Math.max(0, (timestampMs - levelLiftStartMs) / LEVEL_LIFT_MS));
  return {
    timestampMs,
    x: amplitude * getNoise(timestampMs),
    y: amplitude * getNoise(timestampMs + 1),
    z:
      1 +
      amplitude * getNoise(timestampMs + 2) +
      LEVEL_LIFT_AMPLITUDE * Math.sin(2 * Math.PI * liftPhase),
  };
}
