import { type ReactElement, useState } from 'react';

import { CHECK_IN_REP_TARGET } from '~/domain/earnLedger';
import type { MissionType } from '~/domain/mission';
import { completeCheckIn } from '~/features/blocker/blockerActions';
import { CheckInCredit } from '~/features/blocker/earn/CheckInCredit';
import { CheckInPicker } from '~/features/blocker/earn/CheckInPicker';
import { MissionView } from '~/features/mission/MissionView';
import { useAppContext } from '~/hooks/useAppContext';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function CheckInScreen({ navigation }: RootScreenProps<'CheckIn'>): ReactElement {
  const context = useAppContext();
  const [missionType, setMissionType] = useState<MissionType | null>(null);
  const [creditSeconds, setCreditSeconds] = useState<number | null>(null);

  if (missionType === null) {
    return <CheckInPicker onStart={setMissionType} onClose={navigation.goBack} />;
  }
  if (creditSeconds !== null) {
    return <CheckInCredit creditSeconds={creditSeconds} onClose={navigation.goBack} />;
  }
  return (
    <MissionView
      title="Check-in"
      initialAttempt={{ missionType, repsDone: 0 }}
      repTarget={CHECK_IN_REP_TARGET}
      onClose={navigation.goBack}
      onComplete={() => setCreditSeconds(completeCheckIn(context))}
    />
  );
}
