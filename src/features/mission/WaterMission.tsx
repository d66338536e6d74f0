import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TorchButton } from '~/components/TorchButton';
import { useCamera } from '~/hooks/useCamera';
import { useServices } from '~/hooks/useServices';
import { spacing } from '~/theme/tokens';

import { FramingGuide } from './FramingGuide';
import { HintText } from './HintText';
import { MissionLayout } from './MissionLayout';
import type { SharedMissionProps } from './missionProps';
import { ShutterButton } from './ShutterButton';
import { useHasStalled } from './useHasStalled';
import { verifyWaterPhoto } from './verifyWaterPhoto';

const REJECTIONS_BEFORE_SWITCH = 3;

const HINTS = {
  initial: {
    text: 'Show a glass of water',
    detail: 'Fill the frame with it, then take the photo.',
  },
  verifying: { text: 'Looking…', detail: 'The photo is never saved.' },
  rejected: { text: 'No glass seen — try again.', detail: 'Move closer, or turn on the torch.' },
};

interface WaterMissionProps extends SharedMissionProps {
  onComplete: () => void;
}

export function WaterMission({ onComplete, ...sharedProps }: WaterMissionProps): ReactElement {
  const { glassDetector, haptics } = useServices();
  const camera = useCamera();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isVerifying, setIsVerifying] = useState(false);
  const [rejectionCount, setRejectionCount] = useState(0);
  // A photo has no partial progress, so `progressCount` is constant.
  const hasStalled = useHasStalled(camera.handle !== null, 0);
  if (isVerifying && camera.handle === null) setIsVerifying(false);

  const handleResult = useEffectEvent((isGlassSeen: boolean) => {
    if (isGlassSeen) return onComplete();
    haptics.playFeedback('warning');
    setRejectionCount(rejectionCount + 1);
    setIsVerifying(false);
  });

  useEffect(() => {
    if (!isVerifying || camera.handle === null) return;
    let isCancelled = false;
    void verifyWaterPhoto(camera.handle, glassDetector).then((isGlassSeen) => {
      if (!isCancelled) handleResult(isGlassSeen);
    });
    return () => {
      isCancelled = true;
    };
  }, [camera.handle, glassDetector, isVerifying]);

  const idleHint = rejectionCount === 0 ? HINTS.initial : HINTS.rejected;
  return (
    <MissionLayout
      {...sharedProps}
      camera={camera}
      cameraSettings={{ facing: 'back', isTorchOn, isPoseTrackingEnabled: false }}
      canSwitch={hasStalled || rejectionCount >= REJECTIONS_BEFORE_SWITCH}
    >
      <FramingGuide />
      <HintText {...(isVerifying ? HINTS.verifying : idleHint)} />
      <View style={styles.controls}>
        <ShutterButton
          isBusy={isVerifying || camera.handle === null}
          onPress={() => setIsVerifying(true)}
        />
        <View style={styles.torch}>
          <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
        </View>
      </View>
    </MissionLayout>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', justifyContent: 'center', marginTop: spacing.md },
  torch: { position: 'absolute', right: spacing.xl },
});
