import { type Body, type BodySide, measureDescent } from './body';
import type { ExerciseRule } from './exerciseRule';
import { getDistance, isUpright } from './geometry';
import type { Movement } from './movementTracker';

const MIN_PRONE_TILT_DEGREES = 45;

/** An arm that appears shorter than this is foreshortened: its elbow points at the camera. */
const MIN_ARM_TO_TORSO_RATIO = 0.9;

// How far a joint may appear below the wrist through perspective, in arm lengths.
const MAX_SHOULDER_BELOW_WRIST = 0.1;
const MAX_LOWER_BODY_BELOW_WRIST = 0.5;

/** Returns 0 if a joint of the arm is undetected. */
function measureArmLength({ shoulder, elbow, wrist }: BodySide): number {
  return shoulder && elbow && wrist ? getDistance(shoulder, elbow) + getDistance(elbow, wrist) : 0;
}

/** The arm that appears longer is nearer to the camera, so the body does not occlude it. */
function getNearSide([left, right]: Body): BodySide {
  return measureArmLength(left) > measureArmLength(right) ? left : right;
}

/** Returns 0 with the shoulder one arm length above the wrist and 1 with the two level. */
function measureArmDepth(side: BodySide): number | undefined {
  const { shoulder, wrist, hip } = side;
  const armLength = measureArmLength(side);
  if (!shoulder || !wrist || armLength === 0) return undefined;

  const minArmLength = hip ? MIN_ARM_TO_TORSO_RATIO * getDistance(shoulder, hip) : 0;
  return 1 - (wrist.y - shoulder.y) / Math.max(armLength, minArmLength);
}

/** False in a front view, where a prone body appears upright. */
function isVisiblyProne({ shoulder, hip, knee }: BodySide): boolean {
  const lowerJoint = knee ?? hip;
  if (!shoulder || !lowerJoint) return false;
  return !isUpright(shoulder, lowerJoint, MIN_PRONE_TILT_DEGREES);
}

function isHandOnFloor(side: BodySide): boolean {
  const { shoulder, wrist, hip, knee, ankle } = side;
  if (!shoulder || !wrist) return false;

  const armLength = measureArmLength(side);
  const maxLowerBodyY = wrist.y + MAX_LOWER_BODY_BELOW_WRIST * armLength;
  // Prone legs that point towards a raised camera appear below the hands.
  const lowerBody = isVisiblyProne(side) ? [hip] : [hip, knee, ankle];
  return (
    shoulder.y <= wrist.y + MAX_SHOULDER_BELOW_WRIST * armLength &&
    lowerBody.every((joint) => !joint || joint.y <= maxLowerBodyY)
  );
}

/** A curl also flexes the elbow, but moves the wrist towards the shoulder instead. */
function hasLoweredBody({ start, peak }: Movement): boolean {
  if ([...start.body, ...peak.body].some(isVisiblyProne)) return true;
  const wristDistance = Math.abs(measureDescent(start.body, peak.body, 'wrist'));
  return measureDescent(start.body, peak.body, 'shoulder') > wristDistance;
}

export const pushUpRule: ExerciseRule = {
  measureDepth: (body) => measureArmDepth(getNearSide(body)),
  isPostureValid: (body) => isHandOnFloor(getNearSide(body)),
  isMovementValid: hasLoweredBody,
  maxStartDepth: 0.35,
  // An elbow angle of 116 degrees in the image, where an elbow often appears straighter than it is.
  minAmplitude: 0.15,
  minDurationMs: 300,
};
