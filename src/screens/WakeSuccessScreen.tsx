import type { ReactElement } from 'react';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { HorizonLayout } from '~/components/HorizonLayout';
import { ResultHeadline } from '~/components/ResultHeadline';
import { formatNumber } from '~/domain/text';
import { RecentMornings } from '~/features/wake/RecentMornings';
import { formatCompletion, listRecentMornings } from '~/features/wake/wakePresentation';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';
import { selectStreak } from '~/state/selectors';

export function WakeSuccessScreen(): ReactElement | null {
  const { store } = useAppContext();
  const event = useAppStore((state) => state.completedWakeEvent);
  const wakeEvents = useAppStore((state) => state.wakeEvents);
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  const streak = useAppStore(selectStreak);
  const now = useNow();
  if (event === null) return null;

  return (
    <HorizonLayout
      dayPhase="morning"
      celestialBody={{ x: 0.5, y: 0.82, radius: 72, isRising: true }}
      skyContent={
        <ResultHeadline title="You’re up" value={formatNumber(streak.current)} unit="day streak" />
      }
    >
      <AppText color="onSky" isCentered>
        {formatCompletion(event, is24HourClock)}
      </AppText>
      {streak.current === 0 && (
        <AppText variant="secondary" color="onSkyMuted" isCentered>
          An earlier alarm was skipped today, so your streak starts again tomorrow.
        </AppText>
      )}
      <RecentMornings mornings={listRecentMornings(wakeEvents, now)} />
      <Button
        label="Start the day"
        variant="primaryOnSky"
        onPress={() => store.setState({ completedWakeEvent: null })}
      />
    </HorizonLayout>
  );
}
