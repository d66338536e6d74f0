import type { AccelerationSample } from '~/domain/acceleration';
import { SAMPLE_INTERVAL_MS } from '~/services/accelerometer';
import type { Clock } from '~/services/clock';

import { createFakeSensor, type FakeSensor } from './fakeSensor';

export type FakeAccelerometer = FakeSensor<AccelerationSample>;

/** Initially reports a stationary, upright phone. */
export function createFakeAccelerometer(clock: Clock): FakeAccelerometer {
  return createFakeSensor(clock, SAMPLE_INTERVAL_MS, (timestampMs) => ({
    timestampMs,
    x: 0,
    y: -1,
    z: 0,
  }));
}
