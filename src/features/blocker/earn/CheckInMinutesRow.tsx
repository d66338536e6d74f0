import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootNavigation } from '~/navigation/routeTypes';

export function CheckInMinutesRow(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { minutesPerCheckIn } = useAppStore((state) => state.blockConfig);
  return (
    <ListRow
      icon="hourglass"
      title="Per check-in"
      value={`${minutesPerCheckIn} min`}
      onPress={() => navigation.navigate('CheckInMinutesEditor')}
    />
  );
}
