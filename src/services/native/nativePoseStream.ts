import { type BoundingBox, JOINT_NAMES, type Joints, type PoseFrame } from '~/domain/pose';
import type { PoseStream } from '~/services/poseStream';

import { toUnsubscribe } from './toUnsubscribe';
import type {
  VisionBody,
  VisionFrame,
  VisionModule,
  VisionRect,
} from '../../../modules/daymark-vision';

/** Moves the origin from the bottom left to the top left, and drops undetected joints. */
function toJoints(body: VisionBody): Joints {
  const joints: Joints = {};
  for (const name of JOINT_NAMES) {
    const [x, y, confidence] = body[name] ?? [0, 0, 0];
    if (confidence > 0) joints[name] = [x, 1 - y, confidence];
  }
  return joints;
}

function toBoundingBox(rect: VisionRect): BoundingBox {
  return { ...rect, y: 1 - rect.y - rect.height };
}

function computeRange(values: readonly number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

/** Returns the diagonal of the box around `joints`, in image heights. */
function computeBodySize(joints: Joints, aspectRatio: number): number {
  const points = Object.values(joints);
  const width = computeRange(points.map(([x]) => x)) * aspectRatio;
  return Math.hypot(width, computeRange(points.map(([, y]) => y)));
}

function findLargest<Item>(items: Item[], getSize: (item: Item) => number): Item | undefined {
  return [...items].sort((first, second) => getSize(second) - getSize(first))[0];
}

/** Of several people, selects the largest, who is the nearest to the camera. */
function toPoseFrame({ timestampMs, aspectRatio, bodies, personBoxes }: VisionFrame): PoseFrame {
  const joints = findLargest(bodies.map(toJoints), (body) => computeBodySize(body, aspectRatio));
  const personBox = findLargest(personBoxes.map(toBoundingBox), (box) => box.width * box.height);
  return { timestampMs, aspectRatio, joints: joints ?? {}, personBox: personBox ?? null };
}

export function createNativePoseStream(vision: VisionModule): PoseStream {
  return {
    subscribe: (listener) =>
      toUnsubscribe(vision.addListener('onFrame', (frame) => listener(toPoseFrame(frame)))),
  };
}
