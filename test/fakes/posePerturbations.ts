import {
  type Joint,
  JOINT_NAMES,
  type JointName,
  type Joints,
  type PoseFrame,
} from '~/domain/pose';

type Perturbation = (frames: PoseFrame[]) => PoseFrame[];

/** As a fraction of the image's height. */
const MAX_JITTER = 0.006;

/** Returns a perturbation that maps each detected joint; `undefined` removes the joint. */
export function mapJoints(
  mapJoint: (joint: Joint, name: JointName, frame: PoseFrame) => Joint | undefined,
): Perturbation {
  return (frames) =>
    frames.map((frame) => {
      const joints: Joints = {};
      for (const name of JOINT_NAMES) {
        const joint = frame.joints[name] && mapJoint(frame.joints[name], name, frame);
        if (joint) joints[name] = joint;
      }
      return { ...frame, joints };
    });
}

function scaleTime(factor: number): Perturbation {
  return (frames) => frames.map((frame) => ({ ...frame, timestampMs: frame.timestampMs * factor }));
}

function addJitter(frames: PoseFrame[]): PoseFrame[] {
  // A Park-Miller generator with a fixed seed, so that results are reproducible.
  const modulus = 2 ** 31 - 1;
  let state = 1;

  function getRandomOffset(): number {
    state = (state * 16_807) % modulus;
    return MAX_JITTER * ((2 * state) / modulus - 1);
  }

  return mapJoints(([x, y, confidence], _name, { aspectRatio }) => [
    x + getRandomOffset() / aspectRatio,
    y + getRandomOffset(),
    confidence,
  ])(frames);
}

function sumConfidence(frames: PoseFrame[], side: 'left' | 'right'): number {
  return frames
    .flatMap(({ joints }) => Object.entries(joints))
    .filter(([name]) => name.startsWith(side))
    .reduce((sum, [, [, , confidence]]) => sum + confidence, 0);
}

/** Removes the side with the lower confidence; in a side view the other may be the only one. */
function hideFarSide(frames: PoseFrame[]): PoseFrame[] {
  const farSide = sumConfidence(frames, 'left') < sumConfidence(frames, 'right') ? 'left' : 'right';
  return mapJoints((joint, name) => (name.startsWith(farSide) ? undefined : joint))(frames);
}

/** Changes to a recording that leave its true rep count unchanged. */
export const POSE_PERTURBATIONS: Record<string, Perturbation> = {
  mirrored: mapJoints(([x, y, confidence]) => [1 - x, y, confidence]),
  'half size': mapJoints(([x, y, confidence]) => [x / 2, y / 2, confidence]),
  'duration x 1.5': scaleTime(1.5),
  'duration x 0.75': scaleTime(0.75),
  'every third frame dropped': (frames) => frames.filter((_frame, index) => index % 3 !== 2),
  jittered: addJitter,
  'one side hidden': hideFarSide,
  'low confidence': mapJoints(([x, y, confidence]) =>
    confidence < 0.5 ? undefined : [x, y, confidence / 3],
  ),
};
