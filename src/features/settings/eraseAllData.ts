import { getActiveBlockWindow } from '~/domain/blockWindow';
import { reconcileState } from '~/features/reconcile/reconcileState';
import type { AppContext } from '~/state/appContext';
import type { AppState } from '~/state/appStore';

function describeBlockerEffect({ blockConfig, permissions }: AppState, now: Date): string[] {
  if (blockConfig.selectionToken === null || permissions?.screenTime !== 'granted') return [];
  const isHardBlockActive = getActiveBlockWindow(blockConfig, now) !== null;
  return [
    isHardBlockActive
      ? 'It also ends the Hard Block that is running now.'
      : 'It also ends the block on your apps.',
  ];
}

/** Resolves to true if the user confirms. */
export function confirmErase({ services, store }: AppContext): Promise<boolean> {
  return services.confirmDialog.requestConfirmation({
    title: 'Erase all data?',
    message: [
      'This deletes your alarms, streak, history and settings from this iPhone.',
      ...describeBlockerEffect(store.getState(), services.clock.getNow()),
      'You can’t undo this.',
    ].join(' '),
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
