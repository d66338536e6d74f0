import { enablePermissions } from '~/features/permissions/requestPermissions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import type { AppContext } from '~/state/appContext';

import type { AlarmIssue } from './alarmIssues';

export function resolveAlarmIssue(
  context: AppContext,
  { permissionKinds }: AlarmIssue,
): Promise<void> {
  return permissionKinds.length > 0
    ? enablePermissions(context, permissionKinds)
    : reconcileState(context);
}
