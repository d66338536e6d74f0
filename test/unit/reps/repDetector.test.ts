import { EXERCISES } from '~/domain/mission';
import { createRepDetector } from '~/domain/reps/repDetector';
import {
  buildHandheldSample,
  buildPoseFrame,
  SIMULATED_REP_MS,
} from '~test/fakes/simulatedMovement';

const SAMPLE_INTERVAL_MS = 20;
const FRAME_INTERVAL_MS = 60;
const FRAME_TIME_OFFSET_MS = 86_400_000;
const IMPACT_WAVEFORM_G = [0.9, -0.6, 0.4, -0.25, 0.15, -0.1, 0.05];

function buildStationarySample(_repPhase, timestampMs) {
  return { timestampMs, x: 0, y: -0.98, z: -0.2 };
}

function buildGentleSample(repPhase, timestampMs) {
  return buildHandheldSample(repPhase, timestampMs, 0.4);
}

/** A stationary device that receives an impact every 600 ms. */
function buildImpactSample(repPhase, timestampMs) {
  const sample = buildStationarySample(repPhase, timestampMs);
  const impact = IMPACT_WAVEFORM_G[(timestampMs % 600) / SAMPLE_INTERVAL_MS] ?? 0;
  return { ...sample, y: sample.y - impact };
}

/** A handheld device that dips to 0.52 g and decelerates without exceeding 1.1 g. */
function buildLoweringSample(_repPhase, timestampMs) {
  const phase = (timestampMs % SIMULATED_REP_MS) / SIMULATED_REP_MS;
  return buildHandheldSample(phase, timestampMs, phase < 0.5 ? 1 : 0.2);
}

/** Feeds both inputs of one detector, and counts the reps that each input completes. */
function createSimulation(exercise = 'squat') {
  const detector = createRepDetector(exercise);
  const repCounts = { accelerometer: 0, camera: 0 };
  let nowMs = 0;

  function advanceTime(durationMs, getRepPhase, buildSample) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      const repPhase = getRepPhase(elapsedMs);
      const frame = buildPoseFrame(exercise, repPhase, nowMs + FRAME_TIME_OFFSET_MS);
      if (detector.addSample(buildSample(repPhase, nowMs))) repCounts.accelerometer += 1;
      if (nowMs % FRAME_INTERVAL_MS === 0 && detector.addFrame(frame)) repCounts.camera += 1;
      nowMs += SAMPLE_INTERVAL_MS;
    }
  }

  return {
    detector,
    repCounts,
    performReps: (repCount, buildSample) =>
      advanceTime(
        repCount * SIMULATED_REP_MS,
        (elapsedMs) => (elapsedMs / SIMULATED_REP_MS) % 1,
        buildSample,
      ),
    holdStartPosition: (durationMs, buildSample) => advanceTime(durationMs, () => 0, buildSample),
  };
}

describe.each(EXERCISES)('rep detector for %s', (exercise) => {
  it('counts with the camera while the device is stationary', () => {
    const { detector, repCounts, performReps } = createSimulation(exercise);

    performReps(5, buildStationarySample);

    expect(repCounts).toEqual({ accelerometer: 0, camera: 5 });
    expect(detector.getRepSource()).toBe('stationary');
  });

  it('counts with the accelerometer alone while the device is handheld', () => {
    const { detector, repCounts, performReps } = createSimulation(exercise);

    performReps(50, buildHandheldSample);

    expect(repCounts).toEqual({ accelerometer: 50, camera: 0 });
    expect(detector.getRepSource()).toBe('handheld');
  });

  it('counts each rep once when the device is put down between two reps', () => {
    const { repCounts, performReps } = createSimulation(exercise);

    performReps(3, buildHandheldSample);
    performReps(4, buildStationarySample);

    expect(repCounts).toEqual({ accelerometer: 3, camera: 4 });
  });

  it('counts each rep once when the device is picked up between two reps', () => {
    const { repCounts, performReps } = createSimulation(exercise);

    performReps(4, buildStationarySample);
    performReps(3, buildHandheldSample);

    expect(repCounts).toEqual({ accelerometer: 3, camera: 4 });
  });

  it('reports tooGentle for handheld movement below the thresholds', () => {
    const { detector, repCounts, performReps } = createSimulation(exercise);

    performReps(10, buildGentleSample);

    expect(repCounts).toEqual({ accelerometer: 0, camera: 0 });
    expect(detector.getFormIssue()).toBe('tooGentle');
  });
});

it('does not count lowering the device onto a hard surface', () => {
  const { repCounts, holdStartPosition } = createSimulation();

  holdStartPosition(1200, buildLoweringSample);
  holdStartPosition(600, buildImpactSample);

  expect(repCounts).toEqual({ accelerometer: 0, camera: 0 });
});

it('does not count putting the device down and picking it up later', () => {
  const { repCounts, holdStartPosition } = createSimulation();

  holdStartPosition(1200, buildLoweringSample);
  holdStartPosition(5000, buildStationarySample);
  holdStartPosition(600, buildHandheldSample);
  holdStartPosition(300, (_repPhase, timestampMs) => buildHandheldSample(0.75, timestampMs));

  expect(repCounts).toEqual({ accelerometer: 0, camera: 0 });
});

it('stays stationary under floor vibration from jumping', () => {
  const { detector, repCounts, performReps, holdStartPosition } = createSimulation('jumpingJack');

  holdStartPosition(600, buildStationarySample);
  performReps(10, buildImpactSample);

  expect(repCounts).toEqual({ accelerometer: 0, camera: 10 });
  expect(detector.getRepSource()).toBe('stationary');
});

it('stays stationary under continuous speaker vibration', () => {
  const { detector, holdStartPosition } = createSimulation();

  holdStartPosition(5000, (_repPhase, timestampMs) => ({
    timestampMs,
    x: 0,
    y: -1,
    z: 0.08 * Math.sin(timestampMs / 9),
  }));

  expect(detector.getRepSource()).toBe('stationary');
});

it.each([
  ['sways', buildHandheldSample],
  ['is motionless', buildStationarySample],
])('counts the rep after a pause in which the hand %s', (_name, buildPauseSample) => {
  const { repCounts, performReps, holdStartPosition } = createSimulation();

  performReps(2, buildHandheldSample);
  holdStartPosition(10_000, buildPauseSample);
  performReps(1, buildHandheldSample);

  expect(repCounts).toEqual({ accelerometer: 3, camera: 0 });
});

it('reports no issue for a handheld device at rest', () => {
  const { detector, holdStartPosition } = createSimulation();

  holdStartPosition(10_000, buildHandheldSample);

  expect(detector.getRepSource()).toBe('handheld');
  expect(detector.getFormIssue()).toBeNull();
});

it('clears tooGentle at the next rep', () => {
  const { detector, performReps } = createSimulation();

  performReps(4, buildGentleSample);
  performReps(1, buildHandheldSample);

  expect(detector.getFormIssue()).toBeNull();
});

it.each([
  ['stationary', 'bodyNotVisible', buildStationarySample],
  ['handheld', null, buildHandheldSample],
])('while %s, reports %s for a frame without joints', (_source, expectedIssue, buildSample) => {
  const { detector, holdStartPosition } = createSimulation();
  holdStartPosition(3000, buildSample);

  for (const elapsedMs of [3000, 3060]) {
    detector.addFrame({
      ...buildPoseFrame('squat', 0, FRAME_TIME_OFFSET_MS + elapsedMs),
      joints: {},
    });
  }

  expect(detector.getFormIssue()).toBe(expectedIssue);
});
