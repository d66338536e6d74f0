import { type ReactElement, useState } from 'react';

import { Button } from '~/components/Button';
import { ClosableScreen } from '~/components/ClosableScreen';
import { EmptyState } from '~/components/EmptyState';
import { SectionLabel } from '~/components/SectionLabel';
import { CHECK_IN_REP_TARGET } from '~/domain/earnLedger';
import type { MissionType } from '~/domain/mission';
import { formatMinutesAndSeconds } from '~/domain/timeFormat';
import { MissionPicker } from '~/features/mission/MissionPicker';
import { formatMission } from '~/features/mission/missionPresentation';
import { useAppStore } from '~/hooks/useAppStore';

import { selectBalanceSeconds, selectCreditSeconds } from '../blockerSelectors';
import { presentCheckInOffer } from './earnPresentation';

interface CheckInPickerProps {
  onStart: (missionType: MissionType) => void;
  onClose: () => void;
}

export function CheckInPicker({ onStart, onClose }: CheckInPickerProps): ReactElement {
  const [missionType, setMissionType] = useState<MissionType>('squat');
  const { minutesPerCheckIn } = useAppStore((state) => state.blockConfig);
  const balanceSeconds = useAppStore(selectBalanceSeconds);
  const creditSeconds = useAppStore(selectCreditSeconds);
  return (
    <ClosableScreen
      title="Check in"
      subtitle={`${formatMinutesAndSeconds(balanceSeconds)} left to spend`}
      onClose={onClose}
      footer={
        <Button
          label={`Start: ${formatMission({ missionType, repTarget: CHECK_IN_REP_TARGET })}`}
          isDisabled={creditSeconds === 0}
          onPress={() => onStart(missionType)}
        />
      }
    >
      <EmptyState dayPhase="day" {...presentCheckInOffer(creditSeconds, minutesPerCheckIn)} />
      <SectionLabel>Mission</SectionLabel>
      <MissionPicker missionType={missionType} onChange={setMissionType} />
    </ClosableScreen>
  );
}
