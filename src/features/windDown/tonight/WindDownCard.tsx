import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MetricCard } from '~/components/MetricCard';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootNavigation } from '~/navigation/routeTypes';

import { presentWindDownCard } from './tonightPresentation';
import { useTonight } from './useTonight';

export function WindDownCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isSetUp = useAppStore((state) => state.windDown !== null);
  const tonight = useTonight();
  return (
    <MetricCard
      icon="moon"
      tone="night"
      title="Wind-down"
      {...presentWindDownCard(tonight, isSetUp)}
      onPress={() => navigation.navigate('Tabs', { screen: 'WindDown' })}
    />
  );
}
