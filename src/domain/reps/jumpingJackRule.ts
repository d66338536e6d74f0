import { averageSides, type Body, type BodySide } from './body';
import type { ExerciseRule } from './exerciseRule';
import { getDistance, isUpright } from './geometry';
import type { Movement } from './movementTracker';

const MAX_TORSO_TILT_DEGREES = 30;

// In torso lengths.
const ARM_LENGTH = 1;
const UPPER_ARM_LENGTH = 0.55;
const MIN_STANCE_INCREASE = 0.25;
const MIN_JUMP_HEIGHT = 0.15;

/** The hands travel from the thighs to above the shoulders. */
const MIN_FULL_SWING_AMPLITUDE = 0.6;

/** Gravity limits the duration of a jump, and so of the arm swing that accompanies it. */
const MAX_JUMP_SWING_MS = 450;

function measureTorsoLength({ shoulder, hip }: BodySide): number | undefined {
  return shoulder && hip && getDistance(shoulder, hip);
}

/**
 * Returns 0 with the arm down, 0.5 at shoulder height and 1 overhead. Unlike the shoulder angle,
 * this is stable when the arm points at the camera.
 */
function measureArmElevation(side: BodySide): number | undefined {
  const { shoulder, elbow, wrist } = side;
  const armEnd = wrist ?? elbow;
  const torsoLength = measureTorsoLength(side);
  if (!shoulder || !armEnd || !torsoLength) return undefined;

  const reach = torsoLength * (wrist ? ARM_LENGTH : UPPER_ARM_LENGTH);
  return (1 + (shoulder.y - armEnd.y) / reach) / 2;
}

/** Uses the lower arm, so that waving one arm has no effect. */
function measureDepth(body: Body): number | undefined {
  const elevations = body.map(measureArmElevation).filter((value) => value !== undefined);
  const isLegDetected = body.some(({ knee, ankle }) => knee ?? ankle);
  return isLegDetected && elevations.length > 0 ? Math.min(...elevations) : undefined;
}

function isTorsoUpright({ shoulder, hip }: BodySide): boolean {
  return !shoulder || !hip || isUpright(shoulder, hip, MAX_TORSO_TILT_DEGREES);
}

/**
 * Returns the distance between the ankles in torso lengths; a single leg is mirrored at its hip.
 */
function measureStanceWidth(body: Body): number | undefined {
  const [left, right] = body;
  const torsoLength = averageSides(body, measureTorsoLength);
  const width =
    left.ankle && right.ankle
      ? Math.abs(left.ankle.x - right.ankle.x)
      : averageSides(body, ({ hip, ankle }) => hip && ankle && 2 * Math.abs(ankle.x - hip.x));
  return width !== undefined && torsoLength ? width / torsoLength : undefined;
}

function hasSpreadLegs({ start, peak }: Movement): boolean {
  const startWidth = measureStanceWidth(start.body);
  const peakWidth = measureStanceWidth(peak.body);
  if (startWidth === undefined || peakWidth === undefined) return false;
  return peakWidth - startWidth >= MIN_STANCE_INCREASE;
}

/** Identifies a rep whose leg spread is not visible: a side view, or feet outside the image. */
function hasJumped({ start, peak, end, amplitude, minHipY, maxHipY }: Movement): boolean {
  const torsoLength = averageSides(start.body, measureTorsoLength);
  const upswingMs = peak.timestampMs - start.timestampMs;
  const downswingMs = end.timestampMs - peak.timestampMs;
  return (
    torsoLength !== undefined &&
    maxHipY - minHipY >= MIN_JUMP_HEIGHT * torsoLength &&
    amplitude >= MIN_FULL_SWING_AMPLITUDE &&
    Math.min(upswingMs, downswingMs) <= MAX_JUMP_SWING_MS
  );
}

export const jumpingJackRule: ExerciseRule = {
  measureDepth,
  isPostureValid: (body) => body.every(isTorsoUpright),
  isMovementValid: (movement) => hasSpreadLegs(movement) || hasJumped(movement),
  maxStartDepth: 0.45,
  // From hanging to just below shoulder height.
  minAmplitude: 0.4,
  minDurationMs: 300,
};
