import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MetricCard } from '~/components/MetricCard';
import { formatCount } from '~/domain/text';
import type { RootNavigation } from '~/navigation/routeTypes';

import { SOURCES } from './sourceCatalog';

export function SourcesCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <MetricCard
      icon="book"
      tone="neutral"
      title="Sources"
      value={formatCount(SOURCES.length, 'paper')}
      caption="The research"
      onPress={() => navigation.navigate('Sources')}
    />
  );
}
