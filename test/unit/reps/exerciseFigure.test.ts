import { getFigureJoints } from '~/domain/exerciseFigure';
import { EXERCISES } from '~/domain/mission';

import { buildExerciseFrames } from './poseFrames';

it.each(EXERCISES)('keeps every %s joint within x 0.13 to 0.87 and y 0.46 to 0.85', (exercise) => {
  const frames = buildExerciseFrames(exercise, { repCount: 1, repMs: 8000 });

  const outOfBoundsJoints = frames
    .flatMap(({ joints }) => Object.values(joints))
    .filter(([x, y]) => !(x >= 0.13 && x <= 0.87 && y >= 0.46 && y <= 0.85));

  expect(outOfBoundsJoints).toEqual([]);
});

it.each([
  ['squat', 'leftAnkle'],
  ['pushUp', 'leftAnkle'],
  ['pushUp', 'leftWrist'],
])('does not move the %s figure’s %s', (exercise, jointName) => {
  expect(getFigureJoints(exercise, 1)[jointName]).toEqual(getFigureJoints(exercise, 0)[jointName]);
});
