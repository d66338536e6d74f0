import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { formatAlarmsSummary, sortAlarms } from '~/features/alarms/alarmPresentation';
import { AlarmRow } from '~/features/alarms/AlarmRow';
import { NotificationDeliveryNotice } from '~/features/alarms/NotificationDeliveryNotice';
import { UnsavedChangesBanner } from '~/features/failures/UnsavedChangesBanner';
import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';
import type { TabScreenProps } from '~/navigation/routeTypes';

export function AlarmsScreen({ navigation }: TabScreenProps<'Alarms'>): ReactElement {
  const alarms = useAppStore((state) => state.alarms);
  const now = useNow();

  function openEditor(alarmId: string | null): void {
    navigation.navigate('AlarmEditor', { alarmId });
  }

  return (
    <Screen
      title="Alarms"
      subtitle={formatAlarmsSummary(alarms, now)}
      action={
        alarms.length > 0 && (
          <IconButton icon="add" label="Add alarm" onPress={() => openEditor(null)} />
        )
      }
    >
      <UnsavedChangesBanner />
      {alarms.length > 0 && <NotificationDeliveryNotice />}
      {sortAlarms(alarms).map((alarm) => (
        <AlarmRow key={alarm.id} alarm={alarm} onEdit={() => openEditor(alarm.id)} />
      ))}
      {alarms.length === 0 && (
        <EmptyState
          dayPhase="morning"
          title="No alarm set"
          message="A Daymark alarm keeps ringing until you get up and finish its mission."
        >
          <Button label="Add alarm" icon="add" onPress={() => openEditor(null)} />
        </EmptyState>
      )}
    </Screen>
  );
}
