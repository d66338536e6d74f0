import { hasUnobservedOccurrence, markLostAlarms } from '~/features/alarms/lostAlarms';
import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { reconcileBlocker } from '~/features/blocker/enforcement/reconcileBlocker';
import { refreshDeviceSettings } from '~/features/permissions/refreshDeviceSettings';
import { clearNativeState, type FeatureStep } from '~/features/settings/clearNativeState';
import { updateWakeEvents } from '~/features/wake/updateWakeEvents';
import { reconcileWindDown } from '~/features/windDown/reconcileWindDown';
import type { AppContext } from '~/state/appContext';

import { runStep } from './runStep';

/** Reconciles each feature. While `isErasePending` is true, first clears its native state. */
async function reconcileFeatures(context: AppContext): Promise<void> {
  const { store } = context;
  const { isErasePending } = store.getState();

  function runFeatureStep(
    step: FeatureStep,
    reconcileFeature: (context: AppContext) => Promise<void>,
  ): Promise<boolean> {
    return runStep(context, step, async () => {
      try {
        if (isErasePending) await clearNativeState(context, step);
      } finally {
        await reconcileFeature(context);
      }
    });
  }

  const stepResults = await Promise.all([
    runFeatureStep('alarms', reconcileAlarms),
    runFeatureStep('blocker', reconcileBlocker),
    runFeatureStep('windDown', reconcileWindDown),
  ]);
  const hasSucceeded = stepResults.every(Boolean) && !store.getState().hasUnsavedChanges;
  if (isErasePending && hasSucceeded) store.setState({ isErasePending: false });
}

/**
 * Updates the records for the current time, then repairs the differences between them and the
 * system. Idempotent. Never prompts for a permission and never rejects.
 */
export async function reconcileState(context: AppContext): Promise<void> {
  context.persistence.syncStorage();
  // Without the records, every scheduled alarm and shield would be removed as unexpected.
  if (context.store.getState().storageStatus !== 'ready') return;

  // Conditional, so that a ringing alarm shows its mission without waiting for a native call.
  if (hasUnobservedOccurrence(context)) await runStep(context, 'alarms', markLostAlarms);
  updateWakeEvents(context);
  context.store.setState({ hasReconciled: true });
  await Promise.all([
    runStep(context, 'permissions', refreshDeviceSettings),
    reconcileFeatures(context),
  ]);
}
