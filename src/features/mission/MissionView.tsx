import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MissionAttempt, MissionType } from '~/domain/mission';
import { useKeepAwake } from '~/hooks/useKeepAwake';
import { useServices } from '~/hooks/useServices';

import { ExerciseMission } from './ExerciseMission';
import type { SharedMissionProps } from './missionProps';
import { MissionSwitcher } from './MissionSwitcher';
import { WaterMission } from './WaterMission';

interface MissionViewProps extends Pick<SharedMissionProps, 'title' | 'onClose'> {
  initialAttempt: MissionAttempt;
  repTarget: number;
  /** Called for each rep or held second that does not complete the mission. */
  onProgress?: (attempt: MissionAttempt) => void;
  /** Called with the new attempt after the user switches missions. */
  onSwitch?: (attempt: MissionAttempt) => void;
  /** Called once. */
  onComplete: (attempt: MissionAttempt) => void;
}

/** The full-screen mission that the alarm, the check-in and practice share. */
export function MissionView({
  title,
  initialAttempt,
  repTarget,
  onClose,
  onProgress,
  onSwitch,
  onComplete,
}: MissionViewProps): ReactElement {
  const { haptics } = useServices();
  const [{ missionType, repsDone: initialRepsDone }, setAttempt] = useState(initialAttempt);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  useKeepAwake();

  function completeMission(repsDone: number): void {
    haptics.playFeedback('success');
    onComplete({ missionType, repsDone });
  }

  function switchMission(nextMissionType: MissionType): void {
    const attempt = { missionType: nextMissionType, repsDone: 0 };
    setAttempt(attempt);
    setIsSwitcherOpen(false);
    onSwitch?.(attempt);
  }

  const sharedProps = { title, onClose, onRequestSwitch: () => setIsSwitcherOpen(true) };
  return (
    <View style={styles.screen}>
      {missionType === 'waterPhoto' ? (
        <WaterMission {...sharedProps} onComplete={() => completeMission(0)} />
      ) : (
        <ExerciseMission
          key={missionType}
          {...sharedProps}
          exercise={missionType}
          repTarget={repTarget}
          initialRepsDone={initialRepsDone}
          onProgress={(repsDone) => onProgress?.({ missionType, repsDone })}
          onComplete={completeMission}
        />
      )}
      {isSwitcherOpen && (
        <MissionSwitcher
          currentMission={{ missionType, repTarget }}
          onSelect={switchMission}
          onCancel={() => setIsSwitcherOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
