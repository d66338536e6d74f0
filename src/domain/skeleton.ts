import { JOINT_NAMES, type JointName, type PoseFrame } from './pose';

const MIN_DRAWN_CONFIDENCE = 0.2;

const BONES: readonly (readonly [JointName, JointName])[] = [
  ['leftShoulder', 'rightShoulder'],
  ['leftHip', 'rightHip'],
  ['leftShoulder', 'leftHip'],
  ['rightShoulder', 'rightHip'],
  ['leftShoulder', 'leftElbow'],
  ['leftElbow', 'leftWrist'],
  ['rightShoulder', 'rightElbow'],
  ['rightElbow', 'rightWrist'],
  ['leftHip', 'leftKnee'],
  ['leftKnee', 'leftAnkle'],
  ['rightHip', 'rightKnee'],
  ['rightKnee', 'rightAnkle'],
];

export interface ViewSize {
  width: number;
  height: number;
}

export type ProjectedJoints = Partial<Record<JointName, { x: number; y: number }>>;

/** Maps joints to a mirrored preview of `size` that scales the image to cover it. */
export function projectJoints(
  { joints, aspectRatio }: Pick<PoseFrame, 'joints' | 'aspectRatio'>,
  size: ViewSize,
): ProjectedJoints {
  const imageHeight = Math.max(size.height, size.width / aspectRatio);
  const imageWidth = imageHeight * aspectRatio;
  const points: ProjectedJoints = {};
  for (const name of JOINT_NAMES) {
    const [x, y, confidence] = joints[name] ?? [0, 0, 0];
    if (confidence < MIN_DRAWN_CONFIDENCE) continue;
    points[name] = {
      x: size.width / 2 + (0.5 - x) * imageWidth,
      y: size.height / 2 + (y - 0.5) * imageHeight,
    };
  }
  return points;
}

/** Returns SVG path data with one segment per bone whose two joints are in `points`. */
export function buildBonePath(points: ProjectedJoints): string {
  return BONES.map(([fromName, toName]) => {
    const from = points[fromName];
    const to = points[toName];
    return from && to ? `M${from.x} ${from.y}L${to.x} ${to.y}` : '';
  }).join('');
}

/** Returns SVG path data with one very short segment per joint; a round cap draws it as a dot. */
export function buildJointPath(points: ProjectedJoints): string {
  return Object.values(points)
    .map(({ x, y }) => `M${x} ${y}h0.01`)
    .join('');
}

/**
 * Returns the bones, a closed torso and a circular head, for drawing with a fill and a thick
 * stroke.
 */
export function buildSilhouettePath(points: ProjectedJoints, headRadius: number): string {
  const { nose, leftShoulder, rightShoulder, rightHip, leftHip } = points;
  if (!nose || !leftShoulder || !rightShoulder || !rightHip || !leftHip) return '';
  const torsoCorners = [leftShoulder, rightShoulder, rightHip, leftHip].map(
    ({ x, y }) => `${x} ${y}`,
  );
  const arc = `a${headRadius} ${headRadius} 0 1 0`;
  const head = `M${nose.x - headRadius} ${nose.y}${arc} ${2 * headRadius} 0${arc} ${-2 * headRadius} 0Z`;
  return `${buildBonePath(points)}M${torsoCorners.join('L')}Z${head}`;
}
