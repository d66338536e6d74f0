import type { PermissionStatus } from '~/domain/permission';

import type { Unsubscribe } from './subscription';

export interface BlockEnforcer {
  getPermission(): PermissionStatus;
  requestPermission(): Promise<PermissionStatus>;
  /** Sets the apps that `shield` acts on. */
  applySelection(token: string): Promise<void>;
  shield(): Promise<void>;
  unshield(): Promise<void>;
  /** Calls `listener` after each minute of usage that is reported while the app is running. */
  subscribeToUsage(listener: () => void): Unsubscribe;
  /** Removes every monitor, shield and natively stored value. */
  clearAll(): Promise<void>;
}
