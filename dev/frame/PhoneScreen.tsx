import { type ReactElement, useContext } from 'react';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '~/App';
import type { DeviceViews } from '~/services/deviceViews';

import { DeviceProvider } from '../device/device';
import { FakeActivityPicker } from '../views/FakeActivityPicker';
import { FakeCameraPreview } from '../views/FakeCameraPreview';
import { FakeCodeScanner } from '../views/FakeCodeScanner';
import { FakeConfirmDialog } from '../views/FakeConfirmDialog';
import { FakeLockScreen } from '../views/FakeLockScreen';
import { FakeSpeaker } from '../views/FakeSpeaker';
import { FakeSystemSettings } from '../views/FakeSystemSettings';
import { FakeTimePicker } from '../views/FakeTimePicker';

const VIEWS: DeviceViews = {
  CameraPreview: FakeCameraPreview,
  CodeScanner: FakeCodeScanner,
  TimePicker: FakeTimePicker,
  ActivityPicker: FakeActivityPicker,
};

/** The real App, under the simulated system UI. */
export function PhoneScreen({ insets }: { insets: EdgeInsets }): ReactElement {
  const device = useContext(DeviceProvider);
  return (
    <SafeAreaInsetsContext value={insets}>
      {device && <App context={device.context} views={VIEWS} />}
      <FakeConfirmDialog />
      <FakeSystemSettings />
      <FakeLockScreen />
      <FakeSpeaker />
    </SafeAreaInsetsContext>
  );
}
