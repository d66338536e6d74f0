import type { AccelerationSample } from '~/domain/acceleration';

import type { Unsubscribe } from './subscription';

export const SAMPLE_INTERVAL_MS = 20;

/** A subscriber that receives no sample for this long treats the sensor as missing. */
export const SAMPLE_TIMEOUT_MS = 3000;

export interface Accelerometer {
  /** The sensor runs only while it has a listener. */
  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe;
}
