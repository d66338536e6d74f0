import type { Alarm } from '~/domain/alarm';
import type { AppContext } from '~/state/appContext';

import { presentAlarmRow } from './alarmPresentation';

export function confirmAlarmDeletion(
  { services, store }: AppContext,
  alarm: Alarm,
): Promise<boolean> {
  const { time } = presentAlarmRow(alarm, store.getState().localeSettings);
  return services.confirmDialog.requestConfirmation({
    title: `Delete the ${time} alarm?`,
    message: 'It won’t ring again. Your streak and history stay.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
}
