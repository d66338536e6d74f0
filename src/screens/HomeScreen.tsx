import type { ReactElement } from 'react';

import { EqualColumns } from '~/components/EqualColumns';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { toLocalDate } from '~/domain/time';
import { NextAlarmCard } from '~/features/alarms/NextAlarmCard';
import { BlockerCard } from '~/features/blocker/BlockerCard';
import { CompanionCard } from '~/features/companion/CompanionCard';
import { FailureBanners } from '~/features/failures/FailureBanners';
import { useWeekSummary } from '~/features/history/useWeekSummary';
import { presentHomeHeader } from '~/features/home/homePresentation';
import { EraseFailureBanner } from '~/features/settings/EraseFailureBanner';
import { SourcesCard } from '~/features/sources/SourcesCard';
import { SkipNotice } from '~/features/wake/SkipNotice';
import { StreakCard } from '~/features/wake/StreakCard';
import { WindDownCard } from '~/features/windDown/tonight/WindDownCard';
import { useNow } from '~/hooks/useNow';
import type { TabScreenProps } from '~/navigation/routeTypes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const now = useNow();
  const summary = useWeekSummary(toLocalDate(now));
  return (
    <Screen
      {...presentHomeHeader(now)}
      action={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <SkipNotice />
      <EraseFailureBanner />
      <FailureBanners />
      <NextAlarmCard />
      <CompanionCard summary={summary} />
      <EqualColumns>
        <StreakCard />
        <BlockerCard />
      </EqualColumns>
      <EqualColumns>
        <WindDownCard />
        <SourcesCard />
      </EqualColumns>
    </Screen>
  );
}
