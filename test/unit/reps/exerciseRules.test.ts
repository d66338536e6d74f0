import { getFigureJoints } from '~/domain/exerciseFigure';
import { mapJoints } from '~test/fakes/posePerturbations';

import {
  buildExerciseFrames,
  buildInterpolatedFrames,
  concatFrames,
  countReps,
  runPoseCounter,
} from './poseFrames';

const STANDING_SIDE_VIEW = {
  leftShoulder: [0.5, 0.35],
  leftElbow: [0.5, 0.47],
  leftWrist: [0.5, 0.58],
  leftHip: [0.5, 0.56],
  leftKnee: [0.5, 0.73],
  leftAnkle: [0.5, 0.9],
};

function removeJoints(frames, namePattern) {
  return mapJoints((joint, name) => (namePattern.test(name) ? undefined : joint))(frames);
}

describe('squat', () => {
  const SQUATTING = { leftShoulder: [0.52, 0.55], leftHip: [0.41, 0.73], leftKnee: [0.58, 0.75] };

  it('counts reps in a side view', () => {
    expect(countReps('squat', buildInterpolatedFrames(STANDING_SIDE_VIEW, SQUATTING))).toBe(5);
  });

  it('counts reps with the ankles outside the image', () => {
    expect(countReps('squat', removeJoints(buildExerciseFrames('squat'), /Ankle/))).toBe(5);
  });

  it('keeps counting when the start position becomes lower than it first was', () => {
    const crouching = { ...STANDING_SIDE_VIEW, leftHip: [0.43, 0.64], leftKnee: [0.56, 0.74] };
    const firstDescent = buildInterpolatedFrames(STANDING_SIDE_VIEW, SQUATTING).slice(0, 9);
    const laterReps = buildInterpolatedFrames(crouching, SQUATTING).slice(9);

    expect(countReps('squat', concatFrames(firstDescent, laterReps))).toBe(5);
  });

  it.each([
    ['a walking step', { leftHip: [0.5, 0.58], leftKnee: [0.58, 0.73], leftAnkle: [0.62, 0.9] }],
    ['a knee raise', { leftKnee: [0.67, 0.56], leftAnkle: [0.67, 0.73] }],
    ['a bow', { leftShoulder: [0.7, 0.5] }],
  ])('does not count %s', (_name, peakPose) => {
    expect(countReps('squat', buildInterpolatedFrames(STANDING_SIDE_VIEW, peakPose))).toBe(0);
  });
});

describe('push-up', () => {
  const CURL = { leftWrist: [0.56, 0.38] };

  it('counts knee push-ups', () => {
    const frames = buildInterpolatedFrames(
      {
        leftShoulder: [0.7, 0.67],
        leftElbow: [0.7, 0.79],
        leftWrist: [0.7, 0.9],
        leftHip: [0.53, 0.8],
        leftKnee: [0.4, 0.9],
        leftAnkle: [0.28, 0.78],
      },
      { leftShoulder: [0.76, 0.79], leftElbow: [0.64, 0.8], leftHip: [0.56, 0.85] },
    );

    expect(countReps('pushUp', frames)).toBe(5);
  });

  it('counts reps in a front view that hides the lower body', () => {
    const frames = buildInterpolatedFrames(
      { leftShoulder: [0.6, 0.6], leftElbow: [0.63, 0.75], leftWrist: [0.66, 0.9] },
      { leftShoulder: [0.6, 0.76], leftElbow: [0.75, 0.77] },
    );

    expect(countReps('pushUp', frames)).toBe(5);
  });

  it('counts reps in which the elbow points at the camera, so that the arm appears straight', () => {
    const frames = buildInterpolatedFrames(
      {
        leftShoulder: [0.7, 0.67],
        leftElbow: [0.7, 0.79],
        leftWrist: [0.7, 0.9],
        leftHip: [0.5, 0.74],
      },
      { leftShoulder: [0.7, 0.78], leftHip: [0.49, 0.81] },
    );

    expect(countReps('pushUp', frames)).toBe(5);
  });

  it('does not count standing curls', () => {
    expect(countReps('pushUp', buildInterpolatedFrames(STANDING_SIDE_VIEW, CURL))).toBe(0);
  });

  it('does not count curls with the lower body outside the image', () => {
    const frames = buildInterpolatedFrames(STANDING_SIDE_VIEW, CURL);

    expect(countReps('pushUp', removeJoints(frames, /Hip|Knee|Ankle/))).toBe(0);
  });

  it('does not count presses by a supine person', () => {
    const flipVertically = mapJoints(([x, y]) => [x, 1 - y, 1]);

    expect(countReps('pushUp', flipVertically(buildExerciseFrames('pushUp')))).toBe(0);
  });
});

describe('jumping jack', () => {
  function freezeJoints(frames, namePattern) {
    const startJoints = getFigureJoints('jumpingJack', 0);
    return mapJoints((joint, name) => (namePattern.test(name) ? startJoints[name] : joint))(frames);
  }

  it('counts reps in a side view, where the leg spread is not visible', () => {
    const projectToSideView = mapJoints(([, y]) => [0.5, y, 1]);

    expect(countReps('jumpingJack', projectToSideView(buildExerciseFrames('jumpingJack')))).toBe(5);
  });

  it('counts reps with the wrists undetected', () => {
    expect(
      countReps('jumpingJack', removeJoints(buildExerciseFrames('jumpingJack'), /Wrist/)),
    ).toBe(5);
  });

  it.each([700, 1200, 2400])('does not count waving both arms every %i ms', (repMs) => {
    const frames = buildExerciseFrames('jumpingJack', { repMs });

    expect(countReps('jumpingJack', freezeJoints(frames, /Shoulder|Hip|Knee|Ankle/))).toBe(0);
  });

  it('does not count reps that raise one arm', () => {
    const frames = freezeJoints(buildExerciseFrames('jumpingJack'), /leftElbow|leftWrist/);

    expect(countReps('jumpingJack', frames)).toBe(0);
  });

  it('reports bodyNotVisible with the legs outside the image', () => {
    const frames = removeJoints(buildExerciseFrames('jumpingJack'), /Knee|Ankle/);

    expect(runPoseCounter('jumpingJack', frames)).toEqual({ repCount: 0, issue: 'bodyNotVisible' });
  });
});
