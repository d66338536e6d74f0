import type { Exercise } from '~/domain/mission';
import type { PoseFrame } from '~/domain/pose';
import type { RepSource } from '~/domain/reps/repDetector';

import type { FakeServices } from './fakeServices';
import { buildHandheldSample, buildPoseFrame, SIMULATED_REP_MS } from './simulatedMovement';

/** The rest before a set, in which the counter sees the start position. */
export const SET_LEAD_IN_MS = 600;
const SHALLOW_AMPLITUDE = 0.4;
const SHALLOW_PEAK_PHASE = 0.2;

export type CameraSubject = 'person' | 'nobody' | 'glass' | 'emptyTable';

/** What is in front of the camera and how the phone moves. It feeds the three fake sensors. */
export interface FakeScene {
  getPhonePlacement(): RepSource;
  setPhonePlacement(placement: RepSource): void;
  getSubject(): CameraSubject;
  setSubject(subject: CameraSubject): void;
  /** Starts a set that plays out as the clock advances. */
  startSet(exercise: Exercise, repCount: number, options?: { isShallow: boolean }): void;
  getPoseFrame(timestampMs: number): PoseFrame;
}

export function createFakeScene({
  accelerometer,
  clock,
  glassDetector,
  poseStream,
}: FakeServices): FakeScene {
  let currentSubject: CameraSubject = 'nobody';
  let phonePlacement: RepSource = 'stationary';
  let currentSet = { exercise: 'squat' as Exercise, repCount: 0, startMs: 0, isShallow: false };

  function getRepPhase(timestampMs: number): number {
    const elapsedReps = (timestampMs - currentSet.startMs) / SIMULATED_REP_MS;
    return elapsedReps > 0 && elapsedReps < currentSet.repCount ? elapsedReps % 1 : 0;
  }

  const scene: FakeScene = {
    getPhonePlacement: () => phonePlacement,
    setPhonePlacement(placement) {
      phonePlacement = placement;
    },
    getSubject: () => currentSubject,
    setSubject(subject) {
      currentSubject = subject;
      glassDetector.result = {
        label: 'drinking_glass',
        confidence: subject === 'glass' ? 0.9 : 0.02,
      };
    },
    startSet(exercise, repCount, { isShallow } = { isShallow: false }) {
      currentSet = {
        exercise,
        repCount,
        isShallow,
        startMs: clock.getMonotonicMs() + SET_LEAD_IN_MS,
      };
    },
    getPoseFrame(timestampMs) {
      const repPhase = getRepPhase(timestampMs);
      const posePhase = currentSet.isShallow
        ? SHALLOW_PEAK_PHASE * Math.sin(Math.PI * repPhase)
        : repPhase;
      const frame = buildPoseFrame(currentSet.exercise, posePhase, timestampMs);
      return currentSubject === 'person' ? frame : { ...frame, joints: {}, personBox: null };
    },
  };

  poseStream.setSource(scene.getPoseFrame);
  accelerometer.setSource((timestampMs) =>
    phonePlacement === 'handheld'
      ? buildHandheldSample(
          getRepPhase(timestampMs),
          timestampMs,
          currentSet.isShallow ? SHALLOW_AMPLITUDE : 1,
        )
      : { timestampMs, x: 0, y: -1, z: 0 },
  );
  return scene;
}
