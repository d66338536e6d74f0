import type { Services } from '~/services/services';
import type { AppContext } from '~/state/appContext';
import type { AppState, ReconcileStep } from '~/state/appStore';

/** The steps that keep state outside the app's storage. */
export type FeatureStep = Exclude<ReconcileStep, 'permissions'>;

interface NativeCleanup {
  isConfigured(state: AppState): boolean;
  clearState(services: Services): Promise<void>;
}

const NATIVE_CLEANUPS: Record<FeatureStep, NativeCleanup> = {
  alarms: {
    isConfigured: ({ alarms }) => alarms.length > 0,
    clearState: ({ alarmScheduler }) => alarmScheduler.cancelAll(),
  },
  blocker: {
    isConfigured: ({ blockConfig }) => blockConfig.selectionToken !== null,
    clearState: ({ blockEnforcer }) => blockEnforcer.clearAll(),
  },
  windDown: {
    isConfigured: ({ windDown }) => windDown !== null,
    clearState: ({ reminders }) => reminders.cancel(),
  },
};

/**
 * The native part of Erase all for `step`. Does nothing if the user has configured the feature
 * again since the erase: its reconciliation then replaces the previous native state.
 */
export async function clearNativeState(
  { services, store }: AppContext,
  step: FeatureStep,
): Promise<void> {
  const cleanup = NATIVE_CLEANUPS[step];
  if (!cleanup.isConfigured(store.getState())) await cleanup.clearState(services);
}
