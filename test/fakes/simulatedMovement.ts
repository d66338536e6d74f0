import type { AccelerationSample } from '~/domain/acceleration';
import { FIGURE_ASPECT_RATIO, getFigureJoints } from '~/domain/exerciseFigure';
import type { Exercise } from '~/domain/mission';
import type { BoundingBox, Joints, PoseFrame } from '~/domain/pose';

export const SIMULATED_REP_MS = 1200;

const PERSON_BOX_MARGIN = 0.04;
const PEAK_ACCELERATION_G = 0.48;
const TREMOR_G = 0.008;
const TREMOR_PERIOD_MS = 110;
const SWAY_G = 0.06;
const SWAY_PERIOD_MS = 2300;

function getUpperBodyBox(joints: Required<Joints>): BoundingBox {
  const { nose, leftShoulder, rightShoulder, leftHip, rightHip } = joints;
  const upperBody = [nose, leftShoulder, rightShoulder, leftHip, rightHip];
  const xValues = upperBody.map((joint) => joint[0]);
  const yValues = upperBody.map((joint) => joint[1]);
  const x = Math.min(...xValues) - PERSON_BOX_MARGIN;
  const y = Math.min(...yValues) - PERSON_BOX_MARGIN;
  return {
    x,
    y,
    width: Math.max(...xValues) + PERSON_BOX_MARGIN - x,
    height: Math.max(...yValues) + PERSON_BOX_MARGIN - y,
  };
}

/** `repPhase` runs from 0 (at rest) through 0.5 (the far end of the rep) to 1 (at rest again). */
export function buildPoseFrame(
  exercise: Exercise,
  repPhase: number,
  timestampMs: number,
): PoseFrame {
  const joints = getFigureJoints(exercise, Math.sin(Math.PI * repPhase) ** 2);
  return {
    timestampMs,
    aspectRatio: FIGURE_ASPECT_RATIO,
    joints,
    personBox: getUpperBodyBox(joints),
  };
}

/**
 * Returns a sample from a device held upright, with the tremor and sway of a hand. The magnitude
 * dips at `repPhase` 0.25 and peaks at 0.75. `amplitude` 1 crosses both rep thresholds; 0.4
 * neither.
 */
export function buildHandheldSample(
  repPhase: number,
  timestampMs: number,
  amplitude = 1,
): AccelerationSample {
  const tremor = TREMOR_G * Math.sin((2 * Math.PI * timestampMs) / TREMOR_PERIOD_MS);
  const swayRadians = (2 * Math.PI * timestampMs) / SWAY_PERIOD_MS;
  return {
    timestampMs,
    x: SWAY_G * Math.sin(swayRadians),
    y: -1 + amplitude * PEAK_ACCELERATION_G * Math.sin(2 * Math.PI * repPhase) + tremor,
    z: SWAY_G * Math.cos(swayRadians),
  };
}
