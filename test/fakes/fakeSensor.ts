import type { Clock } from '~/services/clock';
import type { Unsubscribe } from '~/services/subscription';

import { createEmitter } from './emitter';

/** Returns the sensor's value at the monotonic time `timestampMs`, or null to emit nothing. */
export type SensorSource<Value> = (timestampMs: number) => Value | null;

export interface FakeSensor<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  setSource(source: SensorSource<Value>): void;
  getListenerCount(): number;
}

/**
 * Creates a sensor that samples its source every `intervalMs` of `clock` while it has a listener.
 */
export function createFakeSensor<Value>(
  clock: Clock,
  intervalMs: number,
  initialSource: SensorSource<Value>,
): FakeSensor<Value> {
  const emitter = createEmitter<Value>();
  let readValue = initialSource;
  let stopSampling: Unsubscribe | undefined;

  function emitValue(): void {
    const value = readValue(clock.getMonotonicMs());
    if (value !== null) emitter.emit(value);
  }

  return {
    subscribe(listener) {
      if (emitter.getListenerCount() === 0) stopSampling = clock.setInterval(emitValue, intervalMs);
      const unsubscribe = emitter.subscribe(listener);
      return () => {
        unsubscribe();
        if (emitter.getListenerCount() === 0) stopSampling?.();
      };
    },
    setSource(source) {
      readValue = source;
    },
    getListenerCount: emitter.getListenerCount,
  };
}
