import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MetricCard } from '~/components/MetricCard';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootNavigation } from '~/navigation/routeTypes';

import type { TonightPresentation } from './tonightPresentation';
import { useTonight } from './useTonight';

function getCardText(
  tonight: TonightPresentation | null,
  isSetUp: boolean,
): { value: string; caption: string } {
  if (!isSetUp) return { value: 'Not set', caption: 'Plan your evening' };
  if (tonight === null) return { value: 'Off', caption: 'Your routine is saved' };
  const isMissVisible = tonight.isLastNightMissed && tonight.phase === 'upcoming';
  return { value: tonight.time, caption: isMissVisible ? 'Last night missed' : tonight.status };
}

export function WindDownCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const isSetUp = useAppStore((state) => state.windDown !== null);
  const tonight = useTonight();
  return (
    <MetricCard
      icon="moon"
      tone="night"
      title="Wind-down"
      {...getCardText(tonight, isSetUp)}
      onPress={() => navigation.navigate('Tabs', { screen: 'WindDown' })}
    />
  );
}
