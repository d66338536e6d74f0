import { isWindowEnforced } from '~/features/blocker/blockerActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import type { AppContext } from '~/state/appContext';

function describeBlockerEffect(context: AppContext): string | null {
  if (isWindowEnforced(context)) return 'It also ends the Hard Block that is running now.';
  const hasSelection = context.store.getState().blockConfig.selectionToken !== null;
  return hasSelection ? 'It also ends any block on your apps.' : null;
}

/** Resolves to true if the user confirms. */
export function confirmErase(context: AppContext): Promise<boolean> {
  const sentences = [
    'This deletes your alarms, streak, history and settings from this iPhone.',
    describeBlockerEffect(context),
    'You can’t undo this.',
  ];
  return context.services.confirmDialog.requestConfirmation({
    title: 'Erase all data?',
    message: sentences.filter((sentence) => sentence !== null).join(' '),
    confirmLabel: 'Erase all',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
}

/** Never rejects. The next reconcileState finishes any part that fails or is interrupted. */
export async function eraseAllData(context: AppContext): Promise<void> {
  context.persistence.eraseStoredData();
  context.store.setState({ completedWakeEvent: null, skippedWakeEvent: null, stepErrors: {} });
  await reconcileState(context);
}
