import { FIGURE_ASPECT_RATIO, getFigureJoints } from '~/domain/exerciseFigure';
import { createPoseCounter } from '~/domain/reps/poseCounter';

const FRAME_INTERVAL_MS = 1000 / 15;

/** `getJoints` receives the depth, which runs from 0 to `maxDepth` and back once per rep. */
export function buildFrames(
  getJoints,
  { repCount = 5, repMs = 1200, maxDepth = 1, aspectRatio = FIGURE_ASPECT_RATIO } = {},
) {
  const frameCount = Math.round((repCount * repMs) / FRAME_INTERVAL_MS) + 1;
  return Array.from({ length: frameCount }, (_, index) => {
    const timestampMs = index * FRAME_INTERVAL_MS;
    const depth = maxDepth * Math.sin((Math.PI * timestampMs) / repMs) ** 2;
    return { timestampMs, aspectRatio, joints: getJoints(depth), personBox: null };
  });
}

export function buildExerciseFrames(exercise, options) {
  return buildFrames((depth) => getFigureJoints(exercise, depth), options);
}

/**
 * Interpolates linearly from `startPose` to `peakPose`: [x, y] by joint name, in a square image.
 */
export function buildInterpolatedFrames(startPose, peakPose) {
  function getJoints(depth) {
    const entries = Object.entries(startPose).map(([name, [x, y]]) => {
      const [peakX, peakY] = peakPose[name] ?? [x, y];
      return [name, [x + (peakX - x) * depth, y + (peakY - y) * depth, 1]];
    });
    return Object.fromEntries(entries);
  }

  return buildFrames(getJoints, { aspectRatio: 1 });
}

export function concatFrames(...sequences) {
  return sequences
    .flat()
    .map((frame, index) => ({ ...frame, timestampMs: index * FRAME_INTERVAL_MS }));
}

export function runPoseCounter(exercise, frames) {
  const counter = createPoseCounter(exercise);
  const repCount = frames.filter((frame) => counter.addFrame(frame)).length;
  return { repCount, issue: counter.getIssue() };
}

export function countReps(exercise, frames) {
  return runPoseCounter(exercise, frames).repCount;
}
