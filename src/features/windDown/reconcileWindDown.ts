import type { AppContext } from '~/state/appContext';

export async function reconcileWindDown({ services, store }: AppContext): Promise<void> {
  if (store.getState().windDown === null) await services.reminders.cancel();
}
