import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCodeReadCounter } from '~/domain/codePayload';
import { useMissionCamera } from '~/features/mission/useMissionCamera';
import { requestPermissions } from '~/features/permissions/requestPermissions';
import { useAppContext } from '~/hooks/useAppContext';

import { CameraFailurePrompt } from './CameraFailurePrompt';
import { CodeViewfinder } from './CodeViewfinder';
import { NightLayout } from './NightLayout';
import { NightPrompt } from './NightPrompt';
import { useHasElapsed } from './useHasElapsed';

const READ_TIMEOUT_MS = 8000;

const PROMPTS = {
  initial: {
    title: 'Point at a code',
    message: 'Pick one that stays in the room where your phone sleeps, and hold steady.',
  },
  timedOut: {
    title: 'No code read yet',
    message: 'QR codes work, and so do barcodes on books and boxes. Text and pictures don’t.',
  },
};

interface CodeRegistrationProps {
  onRegister: (payload: string) => void;
  onCancel: () => void;
}

/** Covers its parent with a scanner, and prompts for the camera if it was never requested. */
export function CodeRegistration({ onRegister, onCancel }: CodeRegistrationProps): ReactElement {
  const context = useAppContext();
  const camera = useMissionCamera();
  const [countRead] = useState(createCodeReadCounter);
  const hasTimedOut = useHasElapsed(READ_TIMEOUT_MS);
  useEffect(() => void requestPermissions(context, ['camera']), [context]);

  function handleScan(payload: string): void {
    const isConfirmed = countRead(payload);
    if (!isConfirmed) return;
    context.services.haptics.playFeedback('success');
    onRegister(payload);
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <NightLayout onClose={onCancel}>
        {camera.failure === null ? (
          <NightPrompt
            artwork={
              camera.isEnabled && (
                <CodeViewfinder onScan={handleScan} onError={camera.handleError} />
              )
            }
            {...(hasTimedOut ? PROMPTS.timedOut : PROMPTS.initial)}
          />
        ) : (
          <CameraFailurePrompt failure={camera.failure} onRestart={camera.restartCamera} />
        )}
      </NightLayout>
    </View>
  );
}
