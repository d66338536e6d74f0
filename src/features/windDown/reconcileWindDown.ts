import type { AppContext } from '~/state/appContext';

import { updateNightRecords } from './updateNightRecords';

async function reconcileReminder({ services, store }: AppContext): Promise<void> {
  const { permissions, reminders } = services;
  const [permission, scheduledTime] = await Promise.all([
    permissions.getStatus('notifications'),
    reminders.getScheduledTime(),
  ]);
  const { windDown } = store.getState();
  const expectedTime = windDown?.enabled ? windDown.startTime : null;
  if (scheduledTime === expectedTime) return;
  await (expectedTime !== null && permission === 'granted'
    ? reminders.schedule(expectedTime)
    : reminders.cancel());
}

/** Updates the night records, then makes the system's reminder match the start time. */
export async function reconcileWindDown(context: AppContext): Promise<void> {
  updateNightRecords(context);
  await reconcileReminder(context);
}
