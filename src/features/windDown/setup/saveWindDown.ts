import { toDateTime } from '~/domain/time';
import type { WindDownSettings } from '~/domain/windDown';
import { requestPermissions } from '~/features/permissions/requestPermissions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import type { AppContext } from '~/state/appContext';

import { updateNightRecords } from '../updateNightRecords';

/**
 * Stores `settings` and updates the reminder. If they are enabled, prompts for the notification
 * permission unless it was already requested.
 */
export async function saveWindDown(context: AppContext, settings: WindDownSettings): Promise<void> {
  // The nights that are already due resolve under the previous settings.
  updateNightRecords(context);
  const activeSince = toDateTime(context.services.clock.getNow());
  context.store.setState({ windDown: { ...settings, activeSince } });
  await Promise.all([
    reconcileState(context),
    requestPermissions(context, settings.enabled ? ['notifications'] : []),
  ]);
  await context.queues.windDown.onIdle();
}
