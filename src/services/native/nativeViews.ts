import DateTimePicker from '@react-native-community/datetimepicker';
import { CameraView } from 'expo-camera';
import { findNodeHandle } from 'react-native';

import type { DeviceViews } from '~/services/deviceViews';

import { ActivityPicker } from './screenTime/ActivityPicker';
import { createCameraPreview } from './views/createCameraPreview';
import { createCodeScanner } from './views/createCodeScanner';
import { createTimePicker } from './views/createTimePicker';
import { visionModule } from '../../../modules/daymark-vision';

export const nativeViews: DeviceViews = {
  ActivityPicker,
  CameraPreview: createCameraPreview(CameraView, visionModule, findNodeHandle),
  CodeScanner: createCodeScanner(CameraView),
  TimePicker: createTimePicker(DateTimePicker),
};
