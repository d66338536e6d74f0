import type { ReactElement } from 'react';

import { Button } from '~/components/Button';
import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { Screen } from '~/components/Screen';
import { SectionLabel } from '~/components/SectionLabel';
import { FailureBanners } from '~/features/failures/FailureBanners';
import { AlarmDeliveryRow } from '~/features/settings/AlarmDeliveryRow';
import { confirmErase, eraseAllData } from '~/features/settings/eraseAllData';
import { EraseFailureBanner } from '~/features/settings/EraseFailureBanner';
import { PermissionList } from '~/features/settings/PermissionList';
import { useAppContext } from '~/hooks/useAppContext';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const context = useAppContext();

  async function handleErase(): Promise<void> {
    const isConfirmed = await confirmErase(context);
    // An alarm that fires during the confirmation replaces this screen. Only its mission stops it.
    if (!isConfirmed || !navigation.isFocused()) return;
    navigation.popTo('Tabs', { screen: 'Home' });
    await eraseAllData(context);
  }

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      <EraseFailureBanner />
      <FailureBanners />
      <SectionLabel>Permissions</SectionLabel>
      <PermissionList />
      <SectionLabel>How alarms ring</SectionLabel>
      <ListGroup>
        <AlarmDeliveryRow />
      </ListGroup>
      <SectionLabel>What stays on your iPhone</SectionLabel>
      <ListGroup>
        <ListRow
          accessible
          icon="phone-portrait"
          title="All your data"
          subtitle="Alarms, history and app choices are stored only here, and are deleted with the app."
        />
        <ListRow
          accessible
          icon="eye-off"
          title="What the camera sees"
          subtitle="It’s analysed on the spot, and never saved or uploaded."
        />
        <ListRow
          accessible
          icon="cloud-offline"
          title="Nothing is sent"
          subtitle="There is no account, server, analytics or advertising."
        />
      </ListGroup>
      <SectionLabel>About</SectionLabel>
      <ListGroup>
        <ListRow icon="book" title="Sources" onPress={() => navigation.navigate('Sources')} />
        <ListRow
          accessible
          icon="information-circle"
          title="Version"
          value={context.services.appVersion}
        />
      </ListGroup>
      <SectionLabel>Start over</SectionLabel>
      <Button
        label="Erase all data"
        variant="destructive"
        icon="trash-outline"
        onPress={handleErase}
      />
    </Screen>
  );
}
