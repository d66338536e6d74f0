import type { CameraView as ExpoCameraView } from 'expo-camera';
import { type ComponentType, type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '~/services/deviceViews';

import type { VisionModule } from '../../../../modules/daymark-vision';

export function createCameraPreview(
  CameraView: typeof ExpoCameraView,
  vision: VisionModule,
  findViewTag: (camera: ExpoCameraView) => number | null,
): ComponentType<CameraPreviewProps> {
  return function CameraPreview(props: CameraPreviewProps): ReactElement {
    const { facing, isTorchOn, isPoseTrackingEnabled, onReady, onError } = props;
    const cameraRef = useRef<ExpoCameraView>(null);

    async function startPoseTracking(camera: ExpoCameraView): Promise<void> {
      const viewTag = findViewTag(camera);
      if (viewTag === null) throw new Error('CameraView has no native view tag');
      await vision.startPoseTracking(viewTag);
    }

    function handleCameraReady(): void {
      const camera = cameraRef.current;
      if (camera === null) return;
      if (isPoseTrackingEnabled) {
        startPoseTracking(camera).catch(() => {
          if (cameraRef.current === camera) onError();
        });
      }
      onReady({
        captureFrame: () => camera.takePictureAsync({ pictureRef: true, shutterSound: false }),
      });
    }

    return (
      <CameraView
        // Pose tracking is configured once per capture session, so a change needs a new view.
        key={`${facing}:${isPoseTrackingEnabled}`}
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        facing={facing}
        enableTorch={isTorchOn}
        onCameraReady={handleCameraReady}
        onMountError={() => onError()}
      />
    );
  };
}
