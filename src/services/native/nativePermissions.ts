import type { Camera } from 'expo-camera';
import type * as Notifications from 'expo-notifications';
import type { Accelerometer, DeviceMotion } from 'expo-sensors';
import type { Linking } from 'react-native';

import type { PermissionStatus } from '~/domain/permission';
import type { DevicePermissionKind, Permissions } from '~/services/permissions';

import type { AlarmKitModule } from '../../../modules/daymark-alarms';

interface PermissionLibraries {
  accelerometer: typeof Accelerometer;
  alarmKit: AlarmKitModule;
  camera: typeof Camera;
  /** Owns the Motion & Fitness prompt; `accelerometer` shows none. */
  deviceMotion: typeof DeviceMotion;
  linking: typeof Linking;
  notifications: typeof Notifications;
}

interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  showPrompt(): Promise<unknown>;
}

export function createNativePermissions(libraries: PermissionLibraries): Permissions {
  const { accelerometer, alarmKit, camera, deviceMotion, linking, notifications } = libraries;
  const handlers: Record<DevicePermissionKind, PermissionHandler> = {
    alarms: {
      getStatus: () => alarmKit.getAuthorizationStatus(),
      showPrompt: () => alarmKit.requestAuthorization(),
    },
    camera: {
      getStatus: async () => (await camera.getCameraPermissionsAsync()).status,
      showPrompt: () => camera.requestCameraPermissionsAsync(),
    },
    motion: {
      async getStatus() {
        if (!(await accelerometer.isAvailableAsync())) return 'unavailable';
        return (await deviceMotion.getPermissionsAsync()).status;
      },
      showPrompt: () => deviceMotion.requestPermissionsAsync(),
    },
    notifications: {
      getStatus: async () => (await notifications.getPermissionsAsync()).status,
      showPrompt: () =>
        notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    },
  };

  return {
    getStatus: (kind) => handlers[kind].getStatus(),
    async request(kind) {
      const handler = handlers[kind];
      if ((await handler.getStatus()) === 'undetermined') await handler.showPrompt();
      return handler.getStatus();
    },
    openSettings: () => linking.openSettings(),
  };
}
