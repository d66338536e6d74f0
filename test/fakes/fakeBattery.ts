import type { Battery } from '~/services/battery';

import { createEmitter } from './emitter';

export interface FakeBattery extends Battery {
  setPluggedIn(isPluggedIn: boolean): void;
  getListenerCount(): number;
}

export function createFakeBattery(): FakeBattery {
  const emitter = createEmitter<boolean>();
  let isPluggedIn = false;
  return {
    isPluggedIn: async () => isPluggedIn,
    subscribe: emitter.subscribe,
    getListenerCount: emitter.getListenerCount,
    setPluggedIn(value) {
      isPluggedIn = value;
      emitter.emit(value);
    },
  };
}
