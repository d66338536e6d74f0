import { buildBonePath, projectJoints } from '~/domain/skeleton';

it.each([
  ['mirrors a joint', { width: 100, height: 200 }, { x: 75, y: 50 }],
  ['crops the sides in a taller view', { width: 100, height: 400 }, { x: 100, y: 100 }],
  ['crops the top and bottom in a wider view', { width: 200, height: 200 }, { x: 150, y: 0 }],
])('%s', (_title, size, expectedPoint) => {
  expect(projectJoints({ joints: { nose: [0.25, 0.25, 1] }, aspectRatio: 0.5 }, size)).toEqual({
    nose: expectedPoint,
  });
});

it('omits a joint with low confidence', () => {
  expect(
    projectJoints({ joints: { nose: [0.5, 0.5, 0.1] }, aspectRatio: 1 }, { width: 1, height: 1 }),
  ).toEqual({});
});

it('draws only the bones whose two joints are known', () => {
  const points = { leftHip: { x: 1, y: 2 }, leftKnee: { x: 3, y: 4 }, rightWrist: { x: 5, y: 6 } };

  expect(buildBonePath(points)).toBe('M1 2L3 4');
});
