import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { SymbolArtwork } from '~/components/SymbolArtwork';
import { FACE_DOWN_SECONDS } from '~/domain/faceDownDetector';
import { formatCount } from '~/domain/text';
import { useAppStore } from '~/hooks/useAppStore';
import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';
import { useServices } from '~/hooks/useServices';

import { CountdownRing } from '../CountdownRing';
import { FaceDownArtwork } from './FaceDownArtwork';
import { NightPrompt, type PromptText } from '../NightPrompt';
import type { ProofProps } from './proofProps';
import {
  type FaceDownState,
  INITIAL_FACE_DOWN_STATE,
  startFaceDownCountdown,
} from './startFaceDownCountdown';

const PROMPTS: Record<FaceDownState['phase'] | 'denied', PromptText> = {
  waiting: {
    title: 'Lay it face down',
    message: `Leave your phone still for ${FACE_DOWN_SECONDS} seconds. You’ll hear when it starts and when it’s done.`,
  },
  counting: { title: 'Leave it there', message: 'Lifting your phone starts the count again.' },
  reset: {
    title: 'Your phone moved',
    message: `Lay it face down again for ${FACE_DOWN_SECONDS} seconds.`,
  },
  sensorMissing: {
    title: 'No motion sensor',
    message: 'Daymark can’t tell how your phone is lying.',
  },
  denied: {
    title: 'Motion access is off',
    message: 'Daymark needs it to tell that your phone is face down.',
  },
};

export function FaceDownProof({ alternatives, isFallback, onComplete }: ProofProps): ReactElement {
  const services = useServices();
  const isScreenVisible = useIsScreenVisible();
  const permission = useAppStore((state) => state.permissions?.motion);
  const [{ phase, remainingSeconds }, setCountdown] = useState(INITIAL_FACE_DOWN_STATE);
  const isDenied = permission === 'denied';
  const canReadSensor = !isDenied && permission !== 'unavailable';

  const handleChange = useEffectEvent((state: FaceDownState) => {
    setCountdown(state);
    if (state.remainingSeconds === 0) onComplete();
  });

  useEffect(() => {
    if (!isScreenVisible || !canReadSensor) return;
    return startFaceDownCountdown(services, (state) => handleChange(state));
  }, [canReadSensor, isScreenVisible, services]);

  if (!canReadSensor || phase === 'sensorMissing') {
    return (
      <NightPrompt
        artwork={<SymbolArtwork icon="pulse" tone="night" />}
        {...PROMPTS[isDenied ? 'denied' : 'sensorMissing']}
        recoveryAction={
          isDenied && (
            <Button
              label="Open Settings"
              variant="primaryOnSky"
              onPress={() => services.permissions.openSettings()}
            />
          )
        }
      >
        {alternatives}
      </NightPrompt>
    );
  }

  return (
    <NightPrompt
      artwork={
        <CountdownRing
          remainingFraction={remainingSeconds / FACE_DOWN_SECONDS}
          accessibilityLabel={`${formatCount(remainingSeconds, 'second')} left`}
        >
          <FaceDownArtwork />
          <AppText variant="display" isTabular>
            {remainingSeconds}
          </AppText>
        </CountdownRing>
      }
      {...PROMPTS[phase]}
    >
      {isFallback && alternatives}
    </NightPrompt>
  );
}
