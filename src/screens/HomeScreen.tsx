import type { ReactElement } from 'react';

import { EqualColumns } from '~/components/EqualColumns';
import { Screen } from '~/components/Screen';
import { NextAlarmCard } from '~/features/alarms/NextAlarmCard';
import { BlockerCard } from '~/features/blocker/BlockerCard';
import { FailureBanners } from '~/features/failures/FailureBanners';
import { SkipNotice } from '~/features/wake/SkipNotice';
import { StreakCard } from '~/features/wake/StreakCard';
import { WindDownCard } from '~/features/windDown/WindDownCard';

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Daymark">
      <SkipNotice />
      <FailureBanners />
      <NextAlarmCard />
      <EqualColumns>
        <StreakCard />
        <BlockerCard />
      </EqualColumns>
      <WindDownCard />
    </Screen>
  );
}
