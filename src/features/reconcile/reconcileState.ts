import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { reconcileBlocker } from '~/features/blocker/reconcileBlocker';
import { refreshDeviceSettings } from '~/features/permissions/refreshDeviceSettings';
import { updateWakeEvents } from '~/features/wake/updateWakeEvents';
import { reconcileWindDown } from '~/features/windDown/reconcileWindDown';
import type { AppContext } from '~/state/appContext';

import { runStep } from './runStep';

/**
 * Updates the records for the current time, then repairs the differences between them and the
 * system. Idempotent. Never prompts for a permission and never rejects.
 */
export async function reconcileState(context: AppContext): Promise<void> {
  context.persistence.syncStorage();
  // Without the records, every scheduled alarm and shield would be removed as unexpected.
  if (context.store.getState().storageStatus !== 'ready') return;

  // Synchronous, so that the mission shows without waiting for a native call.
  updateWakeEvents(context);
  context.store.setState({ hasReconciled: true });
  await Promise.all([
    runStep(context, 'permissions', refreshDeviceSettings),
    runStep(context, 'alarms', reconcileAlarms),
    runStep(context, 'blocker', reconcileBlocker),
    runStep(context, 'windDown', reconcileWindDown),
  ]);
}
