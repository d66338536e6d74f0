import { useEffect } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps, DeviceViews } from '~/services/deviceViews';
import { fakeCameraHandle } from '~test/fakes/fakeCameraHandle';

function FakeCameraPreview(props: CameraPreviewProps) {
  const { onReady } = props;
  useEffect(() => onReady(fakeCameraHandle), [onReady]);
  return <View testID="CameraPreview" {...props} />;
}

/**
 * Each view exposes its props by test id: `fireEvent(getByTestId('TimePicker'), 'change',
 * '07:30')`.
 */
export const fakeViews: DeviceViews = {
  CameraPreview: FakeCameraPreview,
  CodeScanner: (props) => <View testID="CodeScanner" {...props} />,
  TimePicker: (props) => <View testID="TimePicker" {...props} />,
  ActivityPicker: (props) => <View testID="ActivityPicker" {...props} />,
};
