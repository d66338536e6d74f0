import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '~/components/Badge';
import type { Exercise } from '~/domain/mission';
import type { MissionHint } from '~/domain/missionHint';
import { useAppStore } from '~/hooks/useAppStore';
import { useCamera } from '~/hooks/useCamera';
import { useServices } from '~/hooks/useServices';

import { CoachCard } from './CoachCard';
import { CounterRing } from './CounterRing';
import {
  createExerciseSession,
  type ExerciseState,
  HOLD_SECONDS,
  isExerciseComplete,
} from './exerciseSession';
import { HintText } from './HintText';
import { MissionLayout } from './MissionLayout';
import { getHintText, MISSION_NAMES } from './missionPresentation';
import type { SharedMissionProps } from './missionProps';
import { SkeletonOverlay } from './SkeletonOverlay';
import { useHasStalled } from './useHasStalled';

/** The hints that show CoachCard. It covers the preview, which the other hints need visible. */
const COACHED_HINTS: MissionHint[] = ['personAbsent', 'wrongPosture', 'startHandheld', 'tooGentle'];

interface ExerciseMissionProps extends SharedMissionProps {
  exercise: Exercise;
  repTarget: number;
  initialRepsDone: number;
  onProgress: (repsDone: number) => void;
  /** `repsDone` is 0 in hold mode. */
  onComplete: (repsDone: number) => void;
}

export function ExerciseMission({
  exercise,
  repTarget,
  initialRepsDone,
  onProgress,
  onComplete,
  ...sharedProps
}: ExerciseMissionProps): ReactElement {
  const services = useServices();
  const camera = useCamera();
  const motionPermission = useAppStore(({ permissions }) => permissions?.motion);
  const [session] = useState(() =>
    createExerciseSession(services, exercise, repTarget, initialRepsDone),
  );
  const { isHoldMode, repsDone, heldSeconds, hint } = useStore(session.store);
  const isCameraRunning = camera.handle !== null;
  const isMotionPermitted = motionPermission !== 'denied' && motionPermission !== 'unavailable';
  const isCoachVisible = !isHoldMode && COACHED_HINTS.includes(hint);
  const hasStalled = useHasStalled(isCameraRunning, repsDone + heldSeconds);

  const handleStateChange = useEffectEvent((state: ExerciseState, previous: ExerciseState) => {
    const hasNewRep = state.repsDone > previous.repsDone;
    if (hasNewRep) {
      services.haptics.playFeedback('impact');
      services.soundPlayer.playEffect('tick');
    }
    if (isExerciseComplete(state, repTarget)) {
      onComplete(state.isHoldMode ? 0 : state.repsDone);
    } else if (hasNewRep || state.heldSeconds > previous.heldSeconds) {
      onProgress(state.repsDone);
    }
  });
  useEffect(
    () => session.store.subscribe((state, previous) => handleStateChange(state, previous)),
    [session],
  );

  useEffect(() => {
    if (isCameraRunning) return session.startSensors(isMotionPermitted);
  }, [isCameraRunning, isMotionPermitted, session]);

  return (
    <MissionLayout
      {...sharedProps}
      camera={camera}
      cameraSettings={{ facing: 'front', isTorchOn: false, isPoseTrackingEnabled: true }}
      cameraOverlay={!isCoachVisible && <SkeletonOverlay />}
      canSwitch={hasStalled}
      headerAccessory={
        hint === 'personAbsent' ? (
          <Badge icon="eye-off" tone="morning" label="Can’t see you" />
        ) : (
          <Badge icon="eye" tone="accent" label="I can see you" />
        )
      }
    >
      {isHoldMode ? (
        <CounterRing count={heldSeconds} target={HOLD_SECONDS} unit="Seconds in view" />
      ) : (
        <CounterRing count={repsDone} target={repTarget} unit={MISSION_NAMES[exercise]} />
      )}
      <View style={styles.coachArea}>{isCoachVisible && <CoachCard exercise={exercise} />}</View>
      <HintText
        text={getHintText(exercise, hint)}
        detail={isHoldMode ? 'Motion is off, so reps can’t be counted.' : undefined}
      />
    </MissionLayout>
  );
}

const styles = StyleSheet.create({
  coachArea: { flexGrow: 1, justifyContent: 'center' },
});
