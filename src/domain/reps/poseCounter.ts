import type { Exercise } from '../mission';
import type { Joints, PoseFrame } from '../pose';
import { toBody } from './body';
import type { ExerciseRule } from './exerciseRule';
import { jumpingJackRule } from './jumpingJackRule';
import { createMedianFilter } from './medianFilter';
import { createMovementTracker, type DepthSample, type Movement } from './movementTracker';
import { pushUpRule } from './pushUpRule';
import { squatRule } from './squatRule';

type FrameIssue = 'bodyNotVisible' | 'wrongPosture';
export type PoseIssue = FrameIssue | 'tooShallow';

const EXERCISE_RULES: Record<Exercise, ExerciseRule> = {
  squat: squatRule,
  jumpingJack: jumpingJackRule,
  pushUp: pushUpRule,
};

/** A lower depth is a tracking error, and would inflate the next movement's amplitude. */
const MIN_DEPTH = -0.1;

// How long a rep in progress survives without a usable frame.
const OCCLUSION_TIMEOUT_MS = 3000;
const WRONG_POSTURE_TIMEOUT_MS = 400;

/** A movement below this fraction of a rule's `minAmplitude` is noise, not a shallow rep. */
const MIN_ATTEMPT_FRACTION = 0.5;
const TOO_SHALLOW_DURATION_MS = 2500;

interface PoseCounter {
  /** Returns true if `frame` completes a rep. */
  addFrame(frame: PoseFrame): boolean;
  getIssue(): PoseIssue | null;
}

function measureFrame(rule: ExerciseRule, frame: PoseFrame): DepthSample | FrameIssue {
  const body = toBody(frame);
  const depth = rule.measureDepth(body);
  if (depth === undefined || !Number.isFinite(depth)) return 'bodyNotVisible';
  if (!rule.isPostureValid(body)) return 'wrongPosture';
  return { timestampMs: frame.timestampMs, depth: Math.max(MIN_DEPTH, depth), body };
}

function isRepAttempt(rule: ExerciseRule, { start, end, amplitude }: Movement): boolean {
  return (
    amplitude >= MIN_ATTEMPT_FRACTION * rule.minAmplitude &&
    start.depth <= rule.maxStartDepth &&
    end.timestampMs - start.timestampMs >= rule.minDurationMs
  );
}

/** Counts reps of `exercise` seen by a stationary camera, in constant time and memory per frame. */
export function createPoseCounter(exercise: Exercise): PoseCounter {
  const rule = EXERCISE_RULES[exercise];
  const filterSample = createMedianFilter();
  let tracker = createMovementTracker(rule);
  let previousJoints: Joints = {};
  let issue: PoseIssue | null = null;
  let lastSampleMs = -Infinity;
  let tooShallowUntilMs = -Infinity;

  function addSample(sample: DepthSample): boolean {
    const movement = tracker.addSample(filterSample(sample));
    if (!movement || !isRepAttempt(rule, movement)) return false;

    const isRep = movement.amplitude >= rule.minAmplitude && rule.isMovementValid(movement);
    tooShallowUntilMs = isRep ? -Infinity : sample.timestampMs + TOO_SHALLOW_DURATION_MS;
    return isRep;
  }

  return {
    addFrame(frame) {
      // A joint that is undetected for a single frame keeps its previous position.
      const joints = { ...previousJoints, ...frame.joints };
      previousJoints = frame.joints;
      const result = measureFrame(rule, { ...frame, joints });

      const timeoutMs = result === 'wrongPosture' ? WRONG_POSTURE_TIMEOUT_MS : OCCLUSION_TIMEOUT_MS;
      if (frame.timestampMs - lastSampleMs > timeoutMs) tracker = createMovementTracker(rule);
      if (typeof result === 'string') {
        issue = result;
        return false;
      }

      lastSampleMs = frame.timestampMs;
      const isRep = addSample(result);
      issue = frame.timestampMs < tooShallowUntilMs ? 'tooShallow' : null;
      return isRep;
    },
    getIssue: () => issue,
  };
}
