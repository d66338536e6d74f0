export const JOINT_NAMES = [
  'nose',
  'leftShoulder',
  'rightShoulder',
  'leftElbow',
  'rightElbow',
  'leftWrist',
  'rightWrist',
  'leftHip',
  'rightHip',
  'leftKnee',
  'rightKnee',
  'leftAnkle',
  'rightAnkle',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];

/** All values are 0 to 1. The image is upright and unmirrored, with its origin at the top left. */
export type Joint = readonly [x: number, y: number, confidence: number];

/** An undetected joint is absent. */
export type Joints = Partial<Record<JointName, Joint>>;

/** In the same coordinates as Joint. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** The analysis of one camera frame. It holds no pixels. */
export interface PoseFrame {
  /** Monotonic; comparable only with other frames. */
  timestampMs: number;
  /** Image width divided by height. */
  aspectRatio: number;
  joints: Joints;
  /** The largest upper body or face in the frame, or null if there is none. */
  personBox: BoundingBox | null;
}
