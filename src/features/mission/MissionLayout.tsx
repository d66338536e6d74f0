import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { FullScreenLayout } from '~/components/FullScreenLayout';
import { Icon } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import type { CameraState } from '~/hooks/useCamera';
import { useDeviceViews } from '~/hooks/useDeviceViews';
import type { CameraPreviewProps } from '~/services/deviceViews';
import { sizes, spacing } from '~/theme/tokens';

import { CameraFailureView } from './CameraFailureView';
import { CameraScrim } from './CameraScrim';
import type { SharedMissionProps } from './missionProps';

interface MissionLayoutProps extends SharedMissionProps {
  camera: CameraState;
  cameraSettings: Omit<CameraPreviewProps, 'onReady' | 'onError'>;
  cameraOverlay?: ReactNode;
  headerAccessory?: ReactNode;
  canSwitch: boolean;
  children: ReactNode;
}

/** The camera, header and failure states around the content of one mission type. */
export function MissionLayout({
  title,
  onClose,
  onRequestSwitch,
  camera,
  cameraSettings,
  cameraOverlay,
  headerAccessory,
  canSwitch,
  children,
}: MissionLayoutProps): ReactElement {
  const { CameraPreview } = useDeviceViews();
  const backdrop = camera.isEnabled && (
    <>
      <CameraPreview
        {...cameraSettings}
        onReady={camera.handleReady}
        onError={camera.handleError}
      />
      <CameraScrim />
      {cameraOverlay}
    </>
  );

  return (
    <FullScreenLayout backdrop={backdrop}>
      <View style={styles.header}>
        {onClose ? (
          <IconButton icon="close" label="Close" fill="onSkyFill" onPress={onClose} />
        ) : (
          <Icon name="alarm" color="morning" />
        )}
        <AppText variant="bodyStrong" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {camera.failure === null && headerAccessory}
      </View>
      {camera.failure === null ? (
        children
      ) : (
        <CameraFailureView failure={camera.failure} onRestart={camera.restartCamera} />
      )}
      {(canSwitch || camera.failure === 'failed') && (
        <View style={styles.footer}>
          <Button label="Try another mission" variant="secondaryOnSky" onPress={onRequestSwitch} />
        </View>
      )}
    </FullScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xxs,
  },
  title: { flex: 1 },
  footer: { marginTop: spacing.sm },
});
