import type * as DeviceActivity from 'react-native-device-activity';

/** The functions of react-native-device-activity that the adapter calls. */
export type DeviceActivityLibrary = Pick<
  typeof DeviceActivity,
  | 'blockSelection'
  | 'cleanUpAfterActivity'
  | 'clearAllManagedSettingsStoreSettings'
  | 'configureActions'
  | 'getActivities'
  | 'getAuthorizationStatus'
  | 'getEvents'
  | 'getFamilyActivitySelectionId'
  | 'isShieldActive'
  | 'onAuthorizationStatusChange'
  | 'onDeviceActivityMonitorEvent'
  | 'pollAuthorizationStatus'
  | 'requestAuthorization'
  | 'resetBlocks'
  | 'setFamilyActivitySelectionId'
  | 'startMonitoring'
  | 'stopMonitoring'
  | 'updateShield'
  | 'userDefaultsClear'
  | 'userDefaultsClearWithPrefix'
  | 'userDefaultsGet'
  | 'userDefaultsSet'
>;
