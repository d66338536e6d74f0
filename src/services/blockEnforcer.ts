import type { BlockMode } from '~/domain/blockConfig';
import type { BlockMonitor } from '~/domain/blockMonitor';
import type { PermissionStatus } from '~/domain/permission';
import type { UsageReport } from '~/domain/usageSession';

import type { Unsubscribe } from './subscription';

/** What the system shows over a shielded app. `mode` selects the colours and the symbol. */
export interface ShieldContent {
  mode: BlockMode;
  title: string;
  message: string;
  buttonLabel: string;
}

export interface BlockEnforcer {
  getPermission(): PermissionStatus;
  /** Prompts unless the permission is granted. Screen Time prompts again after a denial. */
  requestPermission(): Promise<PermissionStatus>;

  getSelectionToken(): string | null;
  /** Sets the apps that the shield covers. Only monitors started afterwards count their usage. */
  applySelection(token: string): Promise<void>;

  isShieldActive(): boolean;
  shield(): Promise<void>;
  unshield(): Promise<void>;
  getShieldContent(): ShieldContent | null;
  setShieldContent(content: ShieldContent): Promise<void>;

  listMonitorIds(): string[];
  startMonitor(monitor: BlockMonitor): Promise<void>;
  /** Runs none of the monitor's actions, and discards its usage reports. */
  stopMonitor(monitorId: string): Promise<void>;

  /** Returns the latest report of each threshold of `monitorId` that has fired. */
  listUsageReports(monitorId: string): UsageReport[];
  /** Calls `listener` after each usage minute, or other change, reported while the app runs. */
  subscribeToUsage(listener: () => void): Unsubscribe;

  /** Removes every monitor, shield and natively stored value. */
  clearAll(): Promise<void>;
}
