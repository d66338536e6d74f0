import { getFigureJoints } from '~/domain/exerciseFigure';
import { EXERCISES } from '~/domain/mission';
import { mapJoints, POSE_PERTURBATIONS } from '~test/fakes/posePerturbations';

import {
  buildExerciseFrames,
  buildFrames,
  concatFrames,
  countReps,
  runPoseCounter,
} from './poseFrames';

function buildEmptyFrames(durationMs) {
  return buildFrames(() => ({}), { repCount: 1, repMs: durationMs });
}

function buildRestFrames(exercise, durationMs) {
  return buildExerciseFrames(exercise, { repCount: 1, repMs: durationMs, maxDepth: 0 });
}

function buildInterruptedRep(exercise, interruption) {
  const frames = buildExerciseFrames(exercise, { repCount: 1 });
  return concatFrames(frames.slice(0, 10), interruption, frames.slice(10));
}

describe.each(EXERCISES)('pose counter for %s', (exercise) => {
  it('counts a single rep with no frames before or after it', () => {
    expect(countReps(exercise, buildExerciseFrames(exercise, { repCount: 1 }))).toBe(1);
  });

  it.each([700, 1200, 8000])('counts reps that last %i ms', (repMs) => {
    const frames = buildExerciseFrames(exercise, { repMs });

    expect(runPoseCounter(exercise, frames)).toEqual({ repCount: 5, issue: null });
  });

  it.each(Object.entries(POSE_PERTURBATIONS))('counts every rep: %s', (_name, perturbFrames) => {
    expect(countReps(exercise, perturbFrames(buildExerciseFrames(exercise)))).toBe(5);
  });

  it.each(EXERCISES.filter((other) => other !== exercise))('does not count %s', (other) => {
    expect(countReps(exercise, buildExerciseFrames(other))).toBe(0);
  });

  it('does not count camera movement in front of a still person', () => {
    const moveCamera = mapJoints(([x, y], _name, { timestampMs }) => {
      const offset = 0.2 * Math.sin(timestampMs / 200);
      return [x * (1 + offset), y * (1 + offset) - offset, 1];
    });

    expect(countReps(exercise, moveCamera(buildRestFrames(exercise, 6000)))).toBe(0);
  });

  it('ignores a tracking error in a single frame', () => {
    const frames = buildExerciseFrames(exercise, { repCount: 1, repMs: 4000, maxDepth: 0.1 });
    frames[20].joints = getFigureJoints(exercise, 1);

    expect(countReps(exercise, frames)).toBe(0);
  });

  it('counts a rep during which the body is undetected for 2 seconds', () => {
    expect(countReps(exercise, buildInterruptedRep(exercise, buildEmptyFrames(2000)))).toBe(1);
  });

  it('discards a rep during which the body is undetected for 4 seconds', () => {
    expect(countReps(exercise, buildInterruptedRep(exercise, buildEmptyFrames(4000)))).toBe(0);
  });

  it('reports bodyNotVisible for frames without joints', () => {
    expect(runPoseCounter(exercise, buildEmptyFrames(500)).issue).toBe('bodyNotVisible');
  });

  it('keeps counting after frames whose joints all coincide', () => {
    const collapsedFrames = mapJoints(() => [0.5, 0.5, 1])(buildRestFrames(exercise, 500));

    expect(countReps(exercise, concatFrames(collapsedFrames, buildExerciseFrames(exercise)))).toBe(
      5,
    );
  });

  it('reports tooShallow for movements of a third of the depth', () => {
    const frames = buildExerciseFrames(exercise, { maxDepth: 0.35 });

    expect(runPoseCounter(exercise, frames)).toEqual({ repCount: 0, issue: 'tooShallow' });
  });

  it('clears tooShallow at the next rep', () => {
    const frames = concatFrames(
      buildExerciseFrames(exercise, { maxDepth: 0.35 }),
      buildExerciseFrames(exercise, { repCount: 1 }),
    );

    expect(runPoseCounter(exercise, frames)).toEqual({ repCount: 1, issue: null });
  });

  it('clears tooShallow after 3 seconds at rest', () => {
    const frames = concatFrames(
      buildExerciseFrames(exercise, { maxDepth: 0.35 }),
      buildRestFrames(exercise, 3000),
    );

    expect(runPoseCounter(exercise, frames).issue).toBeNull();
  });
});

it.each([
  ['squat', 'pushUp'],
  ['jumpingJack', 'pushUp'],
  ['pushUp', 'jumpingJack'],
])('reports wrongPosture for %s in the start position of %s', (exercise, other) => {
  expect(runPoseCounter(exercise, buildRestFrames(other, 500)).issue).toBe('wrongPosture');
});
