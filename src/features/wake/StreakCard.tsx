import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MetricCard } from '~/components/MetricCard';
import { formatCount, formatNumber } from '~/domain/text';
import { useAppStore } from '~/hooks/useAppStore';
import type { RootNavigation } from '~/navigation/routeTypes';
import { selectStreak } from '~/state/selectors';

export function StreakCard(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { current, best } = useAppStore(selectStreak);
  return (
    <MetricCard
      icon="flame"
      tone="morning"
      title="Streak"
      value={formatCount(current, 'day')}
      caption={best === 0 ? 'Starts with a mission' : `Best ${formatNumber(best)}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
    />
  );
}
