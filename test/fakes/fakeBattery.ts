import type { Battery } from '~/services/battery';

import { createEmitter } from './emitter';

export interface FakeBattery extends Battery {
  /** Assigning it notifies no listener, as when the app is suspended. */
  hasCharger: boolean;
  setPluggedIn(isPluggedIn: boolean): void;
  getListenerCount(): number;
}

export function createFakeBattery(): FakeBattery {
  const emitter = createEmitter<boolean>();
  const battery: FakeBattery = {
    hasCharger: false,
    isPluggedIn: async () => battery.hasCharger,
    subscribe: emitter.subscribe,
    getListenerCount: emitter.getListenerCount,
    setPluggedIn(isPluggedIn) {
      battery.hasCharger = isPluggedIn;
      emitter.emit(isPluggedIn);
    },
  };
  return battery;
}
