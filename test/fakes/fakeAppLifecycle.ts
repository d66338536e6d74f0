import type { AppLifecycle, LifecycleState } from '~/services/appLifecycle';

import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,
    setState(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
}
