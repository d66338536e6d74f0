import type { AppState, AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '~/services/appLifecycle';

import type { TimeZoneGuard } from './timeZoneGuard';
import { toUnsubscribe } from './toUnsubscribe';

/** During a foreground launch `status` can be `unknown`. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createNativeAppLifecycle(
  appState: typeof AppState,
  timeZoneGuard: TimeZoneGuard,
): AppLifecycle {
  return {
    getState: () => toLifecycleState(appState.currentState),
    subscribe: (listener) =>
      toUnsubscribe(
        appState.addEventListener('change', (status) => {
          if (!timeZoneGuard.reloadIfStale()) listener(toLifecycleState(status));
        }),
      ),
  };
}
