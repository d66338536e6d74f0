import { JOINT_NAMES, type PoseFrame } from './pose';

/** `moving` implies present. */
export type Presence = 'absent' | 'present' | 'moving';

/** Bridges frames in which motion blur hides the person. */
const PRESENCE_TIMEOUT_MS = 1000;
const MOVEMENT_TIMEOUT_MS = 2000;
/** Fraction of the image; above the jitter of the detector on a still person. */
const MIN_DISPLACEMENT = 0.015;
const MIN_JOINT_COUNT = 4;

interface PresenceTracker {
  addFrame(frame: PoseFrame, nowMs: number): void;
  getPresence(nowMs: number): Presence;
}

function hasPerson({ personBox, joints }: PoseFrame): boolean {
  return personBox !== null || Object.keys(joints).length >= MIN_JOINT_COUNT;
}

function getBoxDisplacement({ personBox: from }: PoseFrame, { personBox: to }: PoseFrame): number {
  if (from === null || to === null) return 0;
  return Math.hypot(to.x - from.x, to.y - from.y, to.height - from.height);
}

function getMeanJointDisplacement(from: PoseFrame, to: PoseFrame): number {
  const distances = JOINT_NAMES.flatMap((name) => {
    const fromJoint = from.joints[name];
    const toJoint = to.joints[name];
    return fromJoint && toJoint
      ? Math.hypot(toJoint[0] - fromJoint[0], toJoint[1] - fromJoint[1])
      : [];
  });
  return distances.reduce((sum, distance) => sum + distance / distances.length, 0);
}

/** `nowMs` is the caller's monotonic time, so presence also expires if frames stop arriving. */
export function createPresenceTracker(): PresenceTracker {
  let referenceFrame: PoseFrame | null = null;
  let lastSeenMs = -Infinity;
  let lastMovedMs = -Infinity;

  return {
    addFrame(frame, nowMs) {
      if (!hasPerson(frame)) return;
      lastSeenMs = nowMs;
      const hasMoved =
        referenceFrame !== null &&
        Math.max(
          getBoxDisplacement(referenceFrame, frame),
          getMeanJointDisplacement(referenceFrame, frame),
        ) >= MIN_DISPLACEMENT;
      if (hasMoved) lastMovedMs = nowMs;
      const isReferenceStale =
        referenceFrame === null ||
        frame.timestampMs - referenceFrame.timestampMs > MOVEMENT_TIMEOUT_MS;
      if (hasMoved || isReferenceStale) referenceFrame = frame;
    },
    getPresence(nowMs) {
      if (nowMs - lastSeenMs > PRESENCE_TIMEOUT_MS) return 'absent';
      return nowMs - lastMovedMs > MOVEMENT_TIMEOUT_MS ? 'present' : 'moving';
    },
  };
}
