import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { useAppStore } from '~/hooks/useAppStore';

/** Renders nothing unless alarms use the notification fallback. */
export function NotificationDeliveryNotice(): ReactElement | null {
  const alarmDelivery = useAppStore((state) => state.alarmDelivery);
  if (alarmDelivery !== 'notification') return null;
  return (
    <Banner
      tone="neutral"
      icon="notifications"
      title="Keep silent mode off"
      message="On this iPhone, alarms ring as notifications, and a muted phone silences them."
    />
  );
}
