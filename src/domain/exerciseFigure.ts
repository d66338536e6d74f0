import type { Exercise } from './mission';
import type { Joint, Joints } from './pose';
import type { BodySide } from './reps/body';
import { getDistance, interpolateValue, type Point, toRadians } from './reps/geometry';

/** Width divided by height of the frame that the figure's joints refer to. */
export const FIGURE_ASPECT_RATIO = 9 / 16;

const FLOOR_Y = 0.845;

// Segment lengths as fractions of body height.
const SHIN_LENGTH = 0.245;
const THIGH_LENGTH = 0.245;
const TORSO_LENGTH = 0.29;
const SHOULDER_TO_NOSE_LENGTH = 0.135;
const UPPER_ARM_LENGTH = 0.17;
const FOREARM_LENGTH = 0.15;
const HALF_SHOULDER_WIDTH = 0.105;
const HALF_HIP_WIDTH = 0.065;

/** Points are in body heights from the middle of the floor line, with y pointing up. */
interface Figure {
  nose: Point;
  left: Required<BodySide>;
  right: Required<BodySide>;
}

/** Returns the point at `length` from `origin`; `degrees` is 0 upwards and 90 to the right. */
function extendSegment(origin: Point, length: number, degrees: number): Point {
  const radians = toRadians(degrees);
  return { x: origin.x + length * Math.sin(radians), y: origin.y + length * Math.cos(radians) };
}

function mapSide(side: Required<BodySide>, mapPoint: (point: Point) => Point): Required<BodySide> {
  return {
    shoulder: mapPoint(side.shoulder),
    elbow: mapPoint(side.elbow),
    wrist: mapPoint(side.wrist),
    hip: mapPoint(side.hip),
    knee: mapPoint(side.knee),
    ankle: mapPoint(side.ankle),
  };
}

function buildFrontView(left: Required<BodySide>): Figure {
  return {
    nose: { x: 0, y: left.shoulder.y + SHOULDER_TO_NOSE_LENGTH },
    left,
    right: mapSide(left, ({ x, y }) => ({ x: -x, y })),
  };
}

/** Segments shorten with `depth` as they rotate towards the viewer. */
function buildSquat(depth: number): Figure {
  const ankle = { x: 0.125, y: 0 };
  const knee = extendSegment(
    ankle,
    SHIN_LENGTH * interpolateValue(1, 0.92, depth),
    interpolateValue(-6, 15, depth),
  );
  const hip = { x: HALF_HIP_WIDTH, y: knee.y + THIGH_LENGTH * interpolateValue(0.99, 0.25, depth) };
  const shoulder = {
    x: HALF_SHOULDER_WIDTH,
    y: hip.y + TORSO_LENGTH * interpolateValue(1, 0.9, depth),
  };
  const elbow = extendSegment(
    shoulder,
    UPPER_ARM_LENGTH * interpolateValue(1, 0.9, depth),
    interpolateValue(160, 150, depth),
  );
  const wrist = extendSegment(elbow, FOREARM_LENGTH * 0.95, interpolateValue(-62, -72, depth));
  return buildFrontView({ shoulder, elbow, wrist, hip, knee, ankle });
}

function buildJumpingJack(depth: number): Figure {
  const legDegrees = interpolateValue(-1, 20, depth);
  const jumpHeight = 0.035 * Math.sin(Math.PI * depth);
  const legHeight = (THIGH_LENGTH + SHIN_LENGTH) * Math.cos(toRadians(legDegrees));
  const hip = { x: HALF_HIP_WIDTH, y: jumpHeight + legHeight };
  const knee = extendSegment(hip, THIGH_LENGTH, 180 - legDegrees);
  const ankle = extendSegment(knee, SHIN_LENGTH, 180 - legDegrees);
  const shoulder = { x: HALF_SHOULDER_WIDTH, y: hip.y + TORSO_LENGTH };
  const elbow = extendSegment(shoulder, UPPER_ARM_LENGTH, interpolateValue(166, 38, depth));
  const wrist = extendSegment(elbow, FOREARM_LENGTH, interpolateValue(174, 2, depth));
  return buildFrontView({ shoulder, elbow, wrist, hip, knee, ankle });
}

/** Returns the elbow that joins `wrist` to `shoulder`, flexed towards the feet (law of cosines). */
function solveElbow(wrist: Point, shoulder: Point): Point {
  const reach = getDistance(wrist, shoulder);
  const wristRadians = Math.acos(
    (FOREARM_LENGTH ** 2 + reach ** 2 - UPPER_ARM_LENGTH ** 2) / (2 * FOREARM_LENGTH * reach),
  );
  const radians = Math.atan2(shoulder.x - wrist.x, shoulder.y - wrist.y) - wristRadians;
  return {
    x: wrist.x + FOREARM_LENGTH * Math.sin(radians),
    y: wrist.y + FOREARM_LENGTH * Math.cos(radians),
  };
}

function buildPushUp(depth: number): Figure {
  const floorHeight = 0.18;
  const bodyDegrees = interpolateValue(70.5, 79.5, depth);
  const ankle = { x: -0.47, y: floorHeight + 0.055 };
  const knee = extendSegment(ankle, SHIN_LENGTH, bodyDegrees);
  const hip = extendSegment(knee, THIGH_LENGTH, bodyDegrees);
  const shoulder = extendSegment(hip, TORSO_LENGTH, bodyDegrees);
  const wrist = { x: 0.225, y: floorHeight };
  const right = { shoulder, elbow: solveElbow(wrist, shoulder), wrist, hip, knee, ankle };
  return {
    nose: extendSegment(shoulder, SHOULDER_TO_NOSE_LENGTH, bodyDegrees - 6),
    left: mapSide(right, ({ x, y }) => ({ x: x + 0.01, y: y + 0.02 })),
    right,
  };
}

/** `bodyHeight` is a fraction of the frame's height. */
const FIGURES: Record<Exercise, { buildFigure: (depth: number) => Figure; bodyHeight: number }> = {
  squat: { buildFigure: buildSquat, bodyHeight: 0.385 },
  jumpingJack: { buildFigure: buildJumpingJack, bodyHeight: 0.36 },
  pushUp: { buildFigure: buildPushUp, bodyHeight: 0.41 },
};

/**
 * Returns a figure performing `exercise`; `depth` is 0 at the start of a rep and 1 at its far end.
 */
export function getFigureJoints(exercise: Exercise, depth: number): Required<Joints> {
  const { buildFigure, bodyHeight } = FIGURES[exercise];
  const { nose, left, right } = buildFigure(depth);

  function toJoint({ x, y }: Point): Joint {
    return [0.5 + (x * bodyHeight) / FIGURE_ASPECT_RATIO, FLOOR_Y - y * bodyHeight, 1];
  }

  return {
    nose: toJoint(nose),
    leftShoulder: toJoint(left.shoulder),
    rightShoulder: toJoint(right.shoulder),
    leftElbow: toJoint(left.elbow),
    rightElbow: toJoint(right.elbow),
    leftWrist: toJoint(left.wrist),
    rightWrist: toJoint(right.wrist),
    leftHip: toJoint(left.hip),
    rightHip: toJoint(right.hip),
    leftKnee: toJoint(left.knee),
    rightKnee: toJoint(right.knee),
    leftAnkle: toJoint(left.ankle),
    rightAnkle: toJoint(right.ankle),
  };
}
