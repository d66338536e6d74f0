import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { buildSilhouettePath, projectJoints } from '~/domain/skeleton';
import type { CameraPreviewProps } from '~/services/deviceViews';
import { fakeCameraHandle } from '~test/fakes/fakeCameraHandle';

import { BEDROOM, GLASS, IMAGE_SIZE, TABLE } from './cameraDrawings';
import { usePolledDevice } from '../device/device';

/** Draws the scene that the fake pose stream and glass detector report. */
export function FakeCameraPreview({
  facing,
  isTorchOn,
  onReady,
}: CameraPreviewProps): ReactElement {
  const { scene, services } = usePolledDevice(50);
  useEffect(() => onReady(fakeCameraHandle), [onReady]);

  const subject = scene.getSubject();
  const isTableInView =
    subject === 'glass' || subject === 'emptyTable' || (facing === 'back' && subject === 'nobody');
  const points = projectJoints(scene.getPoseFrame(services.clock.getMonotonicMs()), IMAGE_SIZE);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${IMAGE_SIZE.width} ${IMAGE_SIZE.height}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      {isTableInView ? TABLE : BEDROOM}
      {subject === 'glass' && GLASS}
      <Path
        d={buildSilhouettePath(points, 8)}
        fill="#22252E"
        stroke="#22252E"
        strokeWidth={21}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isTorchOn && <Rect {...IMAGE_SIZE} fill="#FFF6E0" fillOpacity={0.22} />}
    </Svg>
  );
}
