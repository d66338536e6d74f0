import type { PoseFrame } from '~/domain/pose';
import type { Clock } from '~/services/clock';

import { createFakeSensor, type FakeSensor } from './fakeSensor';

const FRAME_INTERVAL_MS = 66;

export type FakePoseStream = FakeSensor<PoseFrame>;

/** Initially reports frames without a person. */
export function createFakePoseStream(clock: Clock): FakePoseStream {
  return createFakeSensor<PoseFrame>(clock, FRAME_INTERVAL_MS, (timestampMs) => ({
    timestampMs,
    aspectRatio: 9 / 16,
    joints: {},
    personBox: null,
  }));
}
