import { reloadAppAsync } from 'expo';
import * as Audio from 'expo-audio';
import * as Battery from 'expo-battery';
import { Camera } from 'expo-camera';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Alert, AppState, Linking } from 'react-native';
import * as deviceActivity from 'react-native-device-activity';
import { createMMKV } from 'react-native-mmkv';

import type { Services } from '~/services/services';

import { createNativeAlarmScheduler } from './alarms/nativeAlarmScheduler';
import { createNativeAccelerometer } from './nativeAccelerometer';
import { createNativeAppLifecycle } from './nativeAppLifecycle';
import { createNativeBattery } from './nativeBattery';
import { createNativeClock } from './nativeClock';
import { createNativeConfirmDialog } from './nativeConfirmDialog';
import { createNativeGlassDetector } from './nativeGlassDetector';
import { createNativeHaptics } from './nativeHaptics';
import { createNativeKeepAwake } from './nativeKeepAwake';
import { createNativeLocale } from './nativeLocale';
import { createNativePermissions } from './nativePermissions';
import { createNativePoseStream } from './nativePoseStream';
import { createNativeReminders } from './nativeReminders';
import { createNativeSoundPlayer } from './nativeSoundPlayer';
import { createNativeStorage } from './nativeStorage';
import { setForegroundPresentation } from './notifications';
import { createNativeBlockEnforcer } from './screenTime/nativeBlockEnforcer';
import { createTimeZoneGuard } from './timeZoneGuard';
import { alarmKitModule } from '../../../modules/daymark-alarms';
import { deviceModule } from '../../../modules/daymark-device';
import { visionModule } from '../../../modules/daymark-vision';

export const timeZoneGuard = createTimeZoneGuard(Localization, reloadAppAsync);

/** Passes each device library to its adapter. Call it once per JavaScript runtime. */
export function createNativeServices(): Services {
  const clock = createNativeClock(deviceModule, timeZoneGuard);
  setForegroundPresentation(Notifications);

  return {
    accelerometer: createNativeAccelerometer(Accelerometer),
    alarmScheduler: createNativeAlarmScheduler(alarmKitModule, Notifications, clock),
    appLifecycle: createNativeAppLifecycle(AppState, timeZoneGuard),
    battery: createNativeBattery(Battery),
    blockEnforcer: createNativeBlockEnforcer(deviceActivity, clock),
    clock,
    confirmDialog: createNativeConfirmDialog(Alert),
    glassDetector: createNativeGlassDetector(visionModule),
    haptics: createNativeHaptics(Haptics),
    keepAwake: createNativeKeepAwake(KeepAwake),
    locale: createNativeLocale(Localization),
    permissions: createNativePermissions({
      accelerometer: Accelerometer,
      alarmKit: alarmKitModule,
      camera: Camera,
      deviceMotion: DeviceMotion,
      linking: Linking,
      notifications: Notifications,
    }),
    poseStream: createNativePoseStream(visionModule),
    reminders: createNativeReminders(Notifications),
    soundPlayer: createNativeSoundPlayer(Audio, deviceModule, clock),
    storage: createNativeStorage(createMMKV, deviceModule),
    appVersion: Constants.expoConfig?.version ?? '',
    createId: randomUUID,
  };
}
