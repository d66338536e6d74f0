import type { AccelerationSample } from '~/domain/acceleration';
import type { Exercise } from '~/domain/mission';
import type { PoseFrame } from '~/domain/pose';
import type { RepSource } from '~/domain/reps/repDetector';

import type { FakeServices } from './fakeServices';
import { buildFaceDownSample, type Disturbances } from './simulatedFaceDown';
import { buildHandheldSample, buildPoseFrame, SIMULATED_REP_MS } from './simulatedMovement';

/** The delay before a set, in which the counter receives the start position. */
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
  /** Starts a set that progresses as the clock advances. */
  startSet(exercise: Exercise, repCount: number, options?: { isShallow: boolean }): void;
  getPoseFrame(timestampMs: number): PoseFrame;
  isFaceDown(): boolean;
  /** While the phone is face down, its accelerometer registers each haptic that the app plays. */
  layFaceDown(): void;
  /** Turns the phone upright. */
  liftPhone(): void;
  /** Raises a face-down phone without tilting it. */
  liftPhoneLevel(): void;
  getCodeInView(): string | null;
  setCodeInView(payload: string | null): void;
}

export function createFakeScene({
  accelerometer,
  clock,
  glassDetector,
  haptics,
  poseStream,
}: FakeServices): FakeScene {
  let currentSubject: CameraSubject = 'nobody';
  let phonePlacement: RepSource = 'stationary';
  let currentSet = { exercise: 'squat' as Exercise, repCount: 0, startMs: 0, isShallow: false };
  let codeInView: string | null = null;
  let isFaceDown = false;
  let sensedHapticCount = 0;
  const disturbances: Disturbances = {};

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
      isFaceDown = false;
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
    isFaceDown: () => isFaceDown,
    layFaceDown() {
      isFaceDown = true;
      sensedHapticCount = haptics.playedFeedback.length;
    },
    liftPhone() {
      isFaceDown = false;
    },
    liftPhoneLevel() {
      disturbances.levelLiftStartMs = clock.getMonotonicMs();
    },
    getCodeInView: () => codeInView,
    setCodeInView(payload) {
      codeInView = payload;
    },
  };

  function readFaceDownSample(timestampMs: number): AccelerationSample {
    if (haptics.playedFeedback.length > sensedHapticCount) {
      disturbances.vibrationStartMs = timestampMs;
    }
    sensedHapticCount = haptics.playedFeedback.length;
    return buildFaceDownSample(timestampMs, disturbances);
  }

  poseStream.setSource(scene.getPoseFrame);
  accelerometer.setSource((timestampMs) => {
    if (isFaceDown) return readFaceDownSample(timestampMs);
    if (phonePlacement === 'stationary') return { timestampMs, x: 0, y: -1, z: 0 };
    const amplitude = currentSet.isShallow ? SHALLOW_AMPLITUDE : 1;
    return buildHandheldSample(getRepPhase(timestampMs), timestampMs, amplitude);
  });
  return scene;
}
