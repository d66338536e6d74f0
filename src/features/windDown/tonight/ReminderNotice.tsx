import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { enablePermissions } from '~/features/permissions/requestPermissions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';

/** Renders nothing unless the reminder cannot fire. */
export function ReminderNotice(): ReactElement | null {
  const context = useAppContext();
  const isPermissionMissing = useAppStore(
    ({ permissions }) => permissions !== null && permissions.notifications !== 'granted',
  );
  const hasFailed = useAppStore((state) => state.stepErrors.windDown !== undefined);
  if (!isPermissionMissing && !hasFailed) return null;

  const issue = isPermissionMissing
    ? {
        message: 'Notifications are off, so Daymark can’t tell you when it’s time to start.',
        action: {
          label: 'Allow notifications',
          onPress: () => enablePermissions(context, ['notifications']),
        },
      }
    : {
        message: 'iOS didn’t accept the reminder. You can still start the wind-down here.',
        action: { label: 'Try again', onPress: () => reconcileState(context) },
      };
  return <Banner icon="notifications-off" title="You won’t get a reminder" {...issue} />;
}
