import { averageSides, type BodySide, measureDescent } from './body';
import type { ExerciseRule } from './exerciseRule';
import { getDistance, isUpright } from './geometry';
import type { Movement } from './movementTracker';

const TORSO_TO_SHIN_RATIO = 1.3;
const MAX_TORSO_TILT_DEGREES = 75;

/** The rear shin of a lunge exceeds this. */
const MAX_SHIN_TILT_DEGREES = 60;

/** In shin lengths. */
const MIN_HIP_DESCENT = 0.2;

/** Estimates the length from the torso if the ankle is undetected. */
function measureShinLength({ shoulder, hip, knee, ankle }: BodySide): number | undefined {
  if (knee && ankle) return getDistance(knee, ankle);
  return shoulder && hip && getDistance(shoulder, hip) / TORSO_TO_SHIN_RATIO;
}

/**
 * Returns 0 with the hip one shin length above the knee and 1 with the two level. Unlike the knee
 * angle, this also changes in a front view.
 */
function measureLegDepth(side: BodySide): number | undefined {
  const { hip, knee } = side;
  const shinLength = measureShinLength(side);
  return hip && knee && shinLength ? 1 - (knee.y - hip.y) / shinLength : undefined;
}

function isStanding({ shoulder, hip, knee, ankle }: BodySide): boolean {
  const isTorsoUpright = !shoulder || !hip || isUpright(shoulder, hip, MAX_TORSO_TILT_DEGREES);
  const isShinUpright = !knee || !ankle || isUpright(knee, ankle, MAX_SHIN_TILT_DEGREES);
  const isHipAboveAnkle = !hip || !ankle || hip.y < ankle.y;
  return isTorsoUpright && isShinUpright && isHipAboveAnkle;
}

/** Walking and knee raises also bring a knee towards hip height, but do not lower the hips. */
function hasLoweredHips({ start, peak }: Movement): boolean {
  const shinLength = averageSides(start.body, measureShinLength);
  const hipDescent = measureDescent(start.body, peak.body, 'hip');
  return shinLength !== undefined && hipDescent >= MIN_HIP_DESCENT * shinLength;
}

export const squatRule: ExerciseRule = {
  measureDepth: (body) => averageSides(body, measureLegDepth),
  isPostureValid: (body) => body.every(isStanding),
  isMovementValid: hasLoweredHips,
  maxStartDepth: 0.45,
  // A half squat: the thigh is 53 degrees from vertical.
  minAmplitude: 0.4,
  minDurationMs: 400,
};
