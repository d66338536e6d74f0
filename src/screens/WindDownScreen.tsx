import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { EmptyState } from '~/components/EmptyState';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { UnsavedChangesBanner } from '~/features/failures/UnsavedChangesBanner';
import { ResearchNote } from '~/features/windDown/ResearchNote';
import { saveWindDown } from '~/features/windDown/setup/saveWindDown';
import { PlanList } from '~/features/windDown/tonight/PlanList';
import { ReminderNotice } from '~/features/windDown/tonight/ReminderNotice';
import { TonightCard } from '~/features/windDown/tonight/TonightCard';
import { useTonight } from '~/features/windDown/tonight/useTonight';
import { useAppContext } from '~/hooks/useAppContext';
import { useAppStore } from '~/hooks/useAppStore';
import type { TabScreenProps } from '~/navigation/routeTypes';

export function WindDownScreen({ navigation }: TabScreenProps<'WindDown'>): ReactElement {
  const context = useAppContext();
  const windDown = useAppStore((state) => state.windDown);
  const tonight = useTonight();

  function openSetup(): void {
    navigation.navigate('WindDownSetup');
  }

  return (
    <Screen
      title="Wind-down"
      subtitle="End the day with your phone away"
      action={windDown && <IconButton icon="pencil" label="Edit wind-down" onPress={openSetup} />}
    >
      <UnsavedChangesBanner />
      {windDown === null && (
        <EmptyState
          dayPhase="night"
          title="No wind-down yet"
          message="A few quiet steps before bed, then you show that your phone is put away."
        >
          <Button label="Set up wind-down" onPress={openSetup} />
        </EmptyState>
      )}
      {windDown?.enabled === false && (
        <EmptyState
          dayPhase="night"
          title="Wind-down is off"
          message="Your routine is saved. While it’s off, there’s no reminder and no night is missed."
        >
          <Button
            label="Turn on wind-down"
            onPress={() => saveWindDown(context, { ...windDown, enabled: true })}
          />
        </EmptyState>
      )}
      {windDown && tonight && (
        <>
          <TonightCard tonight={tonight} />
          {tonight.isLastNightMissed && (
            <Banner
              tone="night"
              icon="cloudy-night"
              title="Last night was missed"
              message="Your morning streak isn’t affected. Tonight is a fresh start."
            />
          )}
          <ReminderNotice />
          <PlanList windDown={windDown} isCompleted={tonight.phase === 'done'} />
        </>
      )}
      <ResearchNote sourceId="he-2020" />
    </Screen>
  );
}
