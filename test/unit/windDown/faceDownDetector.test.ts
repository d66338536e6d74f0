import { createFaceDownDetector } from '~/domain/faceDownDetector';
import { SAMPLE_INTERVAL_MS } from '~/services/accelerometer';
import { buildFaceDownSample } from '~test/fakes/simulatedFaceDown';

const FULL_COUNTDOWN = [null, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0];
/** Each start time selects a different noise sequence. */
const START_TIMES_MS = Array.from({ length: 200 }, (_, index) => index * 100_003);

/** Feeds `durationMs` of samples to a detector, and returns its output without repeats. */
function listCountdownValues(readSample, durationMs, startMs = 0) {
  const getRemainingSeconds = createFaceDownDetector();
  const values = [];
  for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    const value = getRemainingSeconds(readSample(startMs + elapsedMs));
    if (value !== values.at(-1)) values.push(value);
  }
  return values;
}

function buildTiltedSample(timestampMs, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { timestampMs, x: 0, y: Math.sin(radians), z: Math.cos(radians) };
}

it('has 1 second left just before 10 seconds have passed', () => {
  expect(listCountdownValues(buildFaceDownSample, 9980).at(-1)).toBe(1);
});

it('ignores sensor noise', () => {
  for (const startMs of START_TIMES_MS) {
    expect(listCountdownValues(buildFaceDownSample, 10_000, startMs)).toEqual(FULL_COUNTDOWN);
  }
});

it('ignores the haptic that marks the start', () => {
  for (const startMs of START_TIMES_MS) {
    const readSample = (timestampMs) =>
      buildFaceDownSample(timestampMs, { vibrationStartMs: startMs + 520 });

    expect(listCountdownValues(readSample, 10_000, startMs)).toEqual(FULL_COUNTDOWN);
  }
});

it('ignores a 60 ms shock', () => {
  const readSample = (timestampMs) => ({
    timestampMs,
    x: 0,
    y: 0,
    z: timestampMs >= 4000 && timestampMs < 4060 ? 0.5 : 1,
  });

  expect(listCountdownValues(readSample, 10_000)).toEqual(FULL_COUNTDOWN);
});

it('resets on a lift that keeps the phone level', () => {
  for (const startMs of START_TIMES_MS) {
    const readSample = (timestampMs) =>
      buildFaceDownSample(timestampMs, { levelLiftStartMs: startMs + 2000 });

    expect(listCountdownValues(readSample, 2500, startMs)).toEqual([null, 10, 9, 8, null]);
  }
});

it('resets on a slow tilt', () => {
  const readSample = (timestampMs) => buildTiltedSample(timestampMs, timestampMs / 1000);

  expect(listCountdownValues(readSample, 3000)).toEqual([null, 10, 9, 8, null]);
});

it('resets after a gap in the samples', () => {
  const readSample = (timestampMs) =>
    buildFaceDownSample(timestampMs < 1500 ? timestampMs : timestampMs + 60_000);

  expect(listCountdownValues(readSample, 1600)).toEqual([null, 10, 9, null]);
});

it('counts on a surface that slopes by 20 degrees', () => {
  expect(listCountdownValues((timestampMs) => buildTiltedSample(timestampMs, 20), 10_000)).toEqual(
    FULL_COUNTDOWN,
  );
});

it.each([30, 90, 180])('does not start at %i degrees from face down', (degrees) => {
  expect(
    listCountdownValues((timestampMs) => buildTiltedSample(timestampMs, degrees), 10_000),
  ).toEqual([null]);
});
