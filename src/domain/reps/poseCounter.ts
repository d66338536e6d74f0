import type { Exercise } from '../mission';
import type { PoseFrame } from '../pose';
import { type BodySide, getAngle, getDistance, toBody } from './geometry';

export type PoseIssue = 'bodyNotVisible' | 'wrongPosture' | 'tooShallow';

interface PoseCounter {
  /** Returns true if `frame` completes a rep. */
  addFrame(frame: PoseFrame): boolean;
  getIssue(): PoseIssue | null;
}

const SIGNALS: Record<Exercise, (side: BodySide) => number | undefined> = {
  squat: ({ hip, knee, ankle }) =>
    hip && knee && ankle && 1 - (knee.y - hip.y) / getDistance(knee, ankle),
  pushUp: ({ shoulder, elbow, wrist }) =>
    shoulder && elbow && wrist && (180 - getAngle(shoulder, elbow, wrist)) / 120,
  jumpingJack: ({ hip, shoulder, elbow }) =>
    hip && shoulder && elbow && getAngle(hip, shoulder, elbow) / 180,
};

export function createPoseCounter(exercise: Exercise): PoseCounter {
  let isReturning = false;
  let issue: PoseIssue | null = null;

  return {
    addFrame(frame) {
      const [left, right] = toBody(frame).map(SIGNALS[exercise]);
      const depth = left ?? right;
      issue = depth === undefined ? 'bodyNotVisible' : null;
      if (depth === undefined) return false;
      const isRep = isReturning && depth < 0.35;
      isReturning = !isRep && (isReturning || depth > 0.55);
      return isRep;
    },
    getIssue: () => issue,
  };
}
