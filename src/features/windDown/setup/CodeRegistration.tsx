import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { createCodeReadCounter } from '~/domain/codePayload';
import { requestPermissions } from '~/features/permissions/requestPermissions';
import { useAppContext } from '~/hooks/useAppContext';
import { useCamera } from '~/hooks/useCamera';
import { useHasElapsed } from '~/hooks/useHasElapsed';
import { skies } from '~/theme/skies';

import { NightLayout } from '../NightLayout';
import { NightPrompt } from '../NightPrompt';
import { CameraFailurePrompt } from '../proof/CameraFailurePrompt';
import { CodeViewfinder } from '../proof/CodeViewfinder';

const READ_TIMEOUT_MS = 8000;

const PROMPTS = {
  initial: {
    title: 'Point at a code',
    message: 'Choose one that stays in the room where your phone sleeps, and hold steady.',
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
  const insets = useSafeAreaInsets();
  const camera = useCamera();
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
    // SafeAreaView measures the enclosing sheet, whose top inset differs from the window's.
    <SafeAreaView edges={['top']} style={styles.overlay}>
      <SafeAreaInsetsContext value={{ ...insets, top: 0 }}>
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
      </SafeAreaInsetsContext>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: skies.night.gradient[0] },
});
