import { type ReactElement, useState } from 'react';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { HorizonLayout } from '~/components/HorizonLayout';
import type { MissionAttempt } from '~/domain/mission';
import { formatCompletedAttempt } from '~/features/mission/missionPresentation';
import { MissionView } from '~/features/mission/MissionView';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function PracticeScreen({ navigation, route }: RootScreenProps<'Practice'>): ReactElement {
  const { missionType, repTarget } = route.params;
  const [completedAttempt, setCompletedAttempt] = useState<MissionAttempt | null>(null);

  if (completedAttempt === null) {
    return (
      <MissionView
        title="Practice"
        initialAttempt={{ missionType, repsDone: 0 }}
        repTarget={repTarget}
        onClose={navigation.goBack}
        onComplete={setCompletedAttempt}
      />
    );
  }
  return (
    <HorizonLayout
      dayPhase="morning"
      celestialBody={{ x: 0.5, y: 0.82, radius: 72, isRising: true }}
    >
      <AppText variant="title" role="heading" isCentered>
        That would stop it
      </AppText>
      <AppText
        color="onSkyMuted"
        isCentered
      >{`${formatCompletedAttempt(completedAttempt)}, done. This was practice, so nothing was recorded.`}</AppText>
      <Button label="Back to the alarm" variant="primaryOnSky" onPress={navigation.goBack} />
    </HorizonLayout>
  );
}
