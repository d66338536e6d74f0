import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { SymbolArtwork } from '~/components/SymbolArtwork';
import {
  CameraRecoveryButton,
  type CameraRecoveryProps,
} from '~/features/permissions/CameraRecoveryButton';
import type { CameraFailure } from '~/hooks/useCamera';
import { spacing } from '~/theme/tokens';

const PERMISSION_MESSAGE =
  'The mission starts as soon as the camera can see it. Nothing is recorded or saved.';

const FAILURE_TEXT: Record<CameraFailure, { title: string; message: string }> = {
  undetermined: { title: 'Turn on the camera', message: PERMISSION_MESSAGE },
  denied: { title: 'Enable camera in Settings', message: PERMISSION_MESSAGE },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. End any video call, then try again.',
  },
};

export function CameraFailureView({ failure, onRestart }: CameraRecoveryProps): ReactElement {
  const { title, message } = FAILURE_TEXT[failure];
  return (
    <>
      <View style={styles.content}>
        <SymbolArtwork icon="videocam-off-outline" tone="morning" />
        <AppText variant="heading" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      <CameraRecoveryButton failure={failure} onRestart={onRestart} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: spacing.lg },
  message: { paddingHorizontal: spacing.xs },
});
