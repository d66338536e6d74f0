import type { PermissionKind } from '~/domain/permission';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { runStep } from '~/features/reconcile/runStep';
import type { AppContext } from '~/state/appContext';

import { refreshDeviceSettings } from './refreshDeviceSettings';

/**
 * Prompts, in order, for each of `kinds` that was never requested. Resolves once the store holds
 * the resulting statuses, and never rejects.
 */
export async function requestPermissions(
  context: AppContext,
  kinds: readonly PermissionKind[],
): Promise<void> {
  const { blockEnforcer, permissions } = context.services;
  try {
    for (const kind of kinds) {
      await (kind === 'screenTime' ? blockEnforcer.requestPermission() : permissions.request(kind));
    }
  } catch (error) {
    await reconcileState(context);
    // Recorded after reconcileState, whose own permissions step would clear it from `stepErrors`.
    await runStep(context, 'permissions', () => Promise.reject(error));
    return;
  }
  void reconcileState(context);
  await runStep(context, 'permissions', refreshDeviceSettings);
}

/**
 * Prompts for `kinds` if iOS can show a prompt for any of them, and otherwise opens Settings. iOS
 * prompts once per permission, except for Screen Time, which prompts on every request.
 */
export async function enablePermissions(
  context: AppContext,
  kinds: readonly PermissionKind[],
): Promise<void> {
  const { permissions } = context.store.getState();
  const canPrompt = kinds.some(
    (kind) => kind === 'screenTime' || permissions === null || permissions[kind] === 'undetermined',
  );
  if (canPrompt) {
    await requestPermissions(context, kinds);
  } else {
    await context.services.permissions.openSettings();
  }
}
