export const PERMISSION_KINDS = [
  'camera',
  'motion',
  'notifications',
  'alarms',
  'screenTime',
] as const;
export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** `unavailable`: the phone lacks the sensor or framework, such as AlarmKit before iOS 26.1. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export type PermissionStatuses = Record<PermissionKind, PermissionStatus>;
