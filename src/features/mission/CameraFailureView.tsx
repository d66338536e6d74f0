import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Icon } from '~/components/Icon';
import { enablePermissions } from '~/features/permissions/requestPermissions';
import { useAppContext } from '~/hooks/useAppContext';
import { radii, spacing } from '~/theme/tokens';
import { createThemedStyles } from '~/theme/useTheme';

import type { CameraFailure } from './useMissionCamera';

const PERMISSION_MESSAGE =
  'The mission starts as soon as the camera can see it. Nothing is recorded or saved.';

const FAILURE_TEXT: Record<CameraFailure, { title: string; message: string; action: string }> = {
  undetermined: {
    title: 'Turn on the camera',
    message: PERMISSION_MESSAGE,
    action: 'Allow camera',
  },
  denied: {
    title: 'Enable camera in Settings',
    message: PERMISSION_MESSAGE,
    action: 'Open Settings',
  },
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. End any video call, then try again.',
    action: 'Try again',
  },
};

interface CameraFailureViewProps {
  failure: CameraFailure;
  onRestart: () => void;
}

export function CameraFailureView({ failure, onRestart }: CameraFailureViewProps): ReactElement {
  const styles = useStyles();
  const context = useAppContext();
  const { title, message, action } = FAILURE_TEXT[failure];
  return (
    <>
      <View style={styles.content}>
        <View style={styles.symbol}>
          <Icon name="videocam-off-outline" size={64} color="morning" />
        </View>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      <Button
        label={action}
        variant="primaryOnSky"
        onPress={failure === 'failed' ? onRestart : () => enablePermissions(context, ['camera'])}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  symbol: {
    padding: 40,
    marginBottom: spacing.lg,
    borderRadius: radii.capsule,
    backgroundColor: colors.morningMuted,
  },
}));
