import type { ShieldAction } from '~/domain/blockMonitor';
import type { BlockEnforcer, ShieldContent } from '~/services/blockEnforcer';

import { createEmitter } from './emitter';
import { createFakeActivityCenter, type ScreenTimeControls } from './fakeActivityCenter';
import type { FakeClock } from './fakeClock';
import type { FakePermissions } from './fakePermissions';

export interface FakeBlockEnforcer extends BlockEnforcer, ScreenTimeControls {
  selectionToken: string | null;
  /** If true, every write rejects. */
  isFailing: boolean;
}

/** Runs its monitors by `clock`, whether or not the app is running. */
export function createFakeBlockEnforcer(
  clock: FakeClock,
  permissions: FakePermissions,
): FakeBlockEnforcer {
  const usageEmitter = createEmitter();
  const activityCenter = createFakeActivityCenter(clock, () => enforcer.isShieldActive());
  const reportTimesByMonitorId = new Map<string, Map<number, Date>>();
  let isShieldActive = false;
  let shieldContent: ShieldContent | null = null;

  function removeRestrictions(): void {
    activityCenter.controls.dropMonitors();
    isShieldActive = false;
  }

  function updateSystemState(): void {
    if (permissions.statuses.screenTime !== 'granted') removeRestrictions();
    activityCenter.deliverDueCallbacks();
  }

  function beginWrite(methodName: keyof BlockEnforcer): void {
    if (enforcer.isFailing) throw new Error(`${methodName} failed`);
    updateSystemState();
  }

  function runActions(actions: ShieldAction[]): void {
    for (const { type, notBefore } of actions) {
      if (notBefore === undefined || clock.getNow() >= notBefore) {
        isShieldActive = type === 'shield';
      }
    }
  }

  const enforcer: FakeBlockEnforcer = {
    ...activityCenter.controls,
    selectionToken: null,
    isFailing: false,

    getPermission() {
      updateSystemState();
      return permissions.statuses.screenTime;
    },
    requestPermission() {
      // Unlike the other permissions, Screen Time prompts again after a denial.
      if (enforcer.getPermission() === 'denied') permissions.statuses.screenTime = 'undetermined';
      return permissions.request('screenTime');
    },

    getSelectionToken: () => enforcer.selectionToken,
    async applySelection(token) {
      beginWrite('applySelection');
      enforcer.selectionToken = token;
    },

    isShieldActive() {
      updateSystemState();
      return isShieldActive;
    },
    async shield() {
      beginWrite('shield');
      isShieldActive = true;
    },
    async unshield() {
      beginWrite('unshield');
      isShieldActive = false;
    },
    getShieldContent: () => shieldContent,
    async setShieldContent(content) {
      beginWrite('setShieldContent');
      shieldContent = content;
    },

    listMonitorIds() {
      updateSystemState();
      return activityCenter.listNames();
    },
    async startMonitor({ id, schedule, startActions, endActions, thresholds }) {
      beginWrite('startMonitor');
      const reportTimes = new Map<number, Date>();
      reportTimesByMonitorId.set(id, reportTimes);
      await activityCenter.startActivity(id, {
        schedule,
        onStart: () => runActions(startActions),
        onEnd: () => runActions(endActions),
        thresholds: thresholds.map(({ minute, actions }) => ({
          minute,
          onReach() {
            runActions(actions);
            reportTimes.set(minute, clock.getNow());
            usageEmitter.emit();
          },
        })),
      });
    },
    async stopMonitor(monitorId) {
      beginWrite('stopMonitor');
      activityCenter.stopActivity(monitorId);
      reportTimesByMonitorId.delete(monitorId);
    },

    listUsageReports: (monitorId) =>
      [...(reportTimesByMonitorId.get(monitorId) ?? [])].map(([minute, reportedAt]) => ({
        minute,
        reportedAt,
      })),
    subscribeToUsage: usageEmitter.subscribe,

    async clearAll() {
      beginWrite('clearAll');
      removeRestrictions();
      reportTimesByMonitorId.clear();
      enforcer.selectionToken = null;
      shieldContent = null;
    },
  };
  return enforcer;
}
