import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import { useAppStore } from '~/hooks/useAppStore';
import type { AlarmDelivery } from '~/services/alarmScheduler';
import type { AppState } from '~/state/appStore';

type DeliveryStatus = AlarmDelivery | 'none' | 'unknown';

const DELIVERY_ROWS: Record<DeliveryStatus, ComponentProps<typeof ListRow>> = {
  system: {
    icon: 'volume-high',
    title: 'As system alarms',
    subtitle: 'They ring through silent mode and Focus, even when Daymark is closed.',
  },
  notification: {
    icon: 'notifications',
    iconColor: 'morning',
    title: 'As notifications',
    subtitle: 'A muted phone silences them, so keep silent mode off overnight.',
  },
  none: {
    icon: 'volume-mute',
    iconColor: 'error',
    title: 'Only while Daymark is open',
    subtitle: 'Allow system alarms or notifications so that they can wake you.',
  },
  unknown: {
    icon: 'help-circle',
    iconColor: 'textMuted',
    title: 'Couldn’t check',
    subtitle: 'Re-check permissions to try again.',
  },
};

function selectDeliveryStatus({ alarmDelivery, stepErrors }: AppState): DeliveryStatus {
  return alarmDelivery ?? (stepErrors.alarms === undefined ? 'none' : 'unknown');
}

export function AlarmDeliveryRow(): ReactElement {
  return <ListRow accessible {...DELIVERY_ROWS[useAppStore(selectDeliveryStatus)]} />;
}
