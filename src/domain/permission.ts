export type PermissionKind = 'camera' | 'motion' | 'notifications' | 'alarms' | 'screenTime';

/** `unavailable`: the phone lacks the sensor or framework, such as AlarmKit before iOS 26.1. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export type PermissionStatuses = Record<PermissionKind, PermissionStatus>;
