import type { PermissionKind, PermissionStatus } from '~/domain/permission';

/** BlockEnforcer handles the Screen Time permission. */
export type DevicePermissionKind = Exclude<PermissionKind, 'screenTime'>;

export interface Permissions {
  /** Never prompts. */
  getStatus(kind: DevicePermissionKind): Promise<PermissionStatus>;
  /** Prompts if the status is `undetermined`, and returns the resulting status. */
  request(kind: DevicePermissionKind): Promise<PermissionStatus>;
  /** Opens Daymark's page in the system Settings app. */
  openSettings(): Promise<void>;
}
