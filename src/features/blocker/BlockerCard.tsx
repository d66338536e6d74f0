import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MetricCard } from '~/components/MetricCard';
import type { RootNavigation } from '~/navigation/routeTypes';

import { presentBlockerCard } from './blockStatusPresentation';
import { useBlockStatus } from './useBlockStatus';

export function BlockerCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const status = useBlockStatus();
  return (
    <MetricCard
      icon="shield"
      tone="accent"
      title="Blocker"
      {...presentBlockerCard(status)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Blocker' })}
    />
  );
}
