import { createAccelerometerCounter } from '~/domain/reps/accelerometerCounter';

function countReps(magnitudes, intervalMs = 250) {
  const counter = createAccelerometerCounter();
  return magnitudes.filter((magnitude, index) =>
    counter.addSample({ timestampMs: index * intervalMs, x: 0, y: 0, z: -magnitude }),
  ).length;
}

it('counts a dip below 0.6 g followed by a return above 1.2 g', () => {
  expect(countReps([1, 0.59, 1, 1.21, 1])).toBe(1);
});

it.each([
  ['a dip to exactly 0.6 g', [1, 0.6, 1, 1.5]],
  ['a return to exactly 1.2 g', [1, 0.3, 1, 1.2]],
  ['a peak that precedes the dip', [1, 1.5, 1, 0.3, 1]],
])('does not count %s', (_name, magnitudes) => {
  expect(countReps(magnitudes)).toBe(0);
});

it('counts one rep for a dip followed by two peaks', () => {
  expect(countReps([0.3, 1.5, 1, 1, 1.5])).toBe(1);
});

it('counts two reps 500 ms apart', () => {
  expect(countReps([0.3, 1.5, 0.3, 1.5], 250)).toBe(2);
});

it('discards a rep 498 ms after the previous one', () => {
  expect(countReps([0.3, 1.5, 0.3, 1.5, 1.5], 249)).toBe(1);
});
