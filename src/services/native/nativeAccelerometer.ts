import type { Accelerometer as ExpoAccelerometer } from 'expo-sensors';

import { MS_PER_SECOND } from '~/domain/time';
import { type Accelerometer, SAMPLE_INTERVAL_MS } from '~/services/accelerometer';

import { toUnsubscribe } from './toUnsubscribe';

export function createNativeAccelerometer(sensor: typeof ExpoAccelerometer): Accelerometer {
  return {
    subscribe(listener) {
      sensor.setUpdateInterval(SAMPLE_INTERVAL_MS);
      return toUnsubscribe(
        sensor.addListener(({ timestamp, x, y, z }) =>
          listener({ timestampMs: timestamp * MS_PER_SECOND, x, y, z }),
        ),
      );
    },
  };
}
