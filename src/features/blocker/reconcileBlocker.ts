import type { AppContext } from '~/state/appContext';

export async function reconcileBlocker({ services, store }: AppContext): Promise<void> {
  if (store.getState().blockConfig.selectionToken === null) await services.blockEnforcer.unshield();
}
