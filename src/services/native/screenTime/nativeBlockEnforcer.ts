import type { AuthorizationStatusType } from 'react-native-device-activity';

import type { PermissionStatus } from '~/domain/permission';
import type { BlockEnforcer, ShieldContent } from '~/services/blockEnforcer';
import type { Clock } from '~/services/clock';

import { toUnsubscribe } from '../toUnsubscribe';
import {
  SELECTION_ID,
  toActionConfigurations,
  toActivityEvents,
  toActivityName,
  toActivitySchedule,
  toMonitorId,
} from './activityConfiguration';
import type { DeviceActivityLibrary } from './deviceActivityLibrary';
import { toShieldConfiguration } from './shieldConfiguration';

const SHIELD_CONTENT_KEY = 'daymarkShieldContent';
/** After a launch, iOS reports `notDetermined` until it has loaded the user's choice. */
const AUTHORIZATION_LOAD_TIMEOUT_MS = 2500;

/**
 * Status 3 is `approvedWithDataAccess` of iOS 26.4, which the library returns but does not type.
 */
const PERMISSION_BY_STATUS: Record<AuthorizationStatusType | 3, PermissionStatus> = {
  0: 'undetermined',
  1: 'denied',
  2: 'granted',
  3: 'granted',
};

export function createNativeBlockEnforcer(
  deviceActivity: DeviceActivityLibrary,
  clock: Clock,
): BlockEnforcer {
  const loadDeadlineMs = clock.getMonotonicMs() + AUTHORIZATION_LOAD_TIMEOUT_MS;

  function getSelectionToken(): string | null {
    return deviceActivity.getFamilyActivitySelectionId(SELECTION_ID) ?? null;
  }

  function getPermission(): PermissionStatus {
    const permission = PERMISSION_BY_STATUS[deviceActivity.getAuthorizationStatus()];
    const isLoading = permission === 'undetermined' && clock.getMonotonicMs() < loadDeadlineMs;
    // A selection is applied only with permission, so it shows that the last status was `approved`.
    return isLoading && getSelectionToken() !== null ? 'granted' : permission;
  }

  function blockSelection(): void {
    deviceActivity.blockSelection({ activitySelectionId: SELECTION_ID });
  }

  /** Removes the stored actions and events of activities that iOS has removed by itself. */
  function cleanUpRemovedActivities(): void {
    const activityNames = new Set(deviceActivity.getEvents().map((event) => event.activityName));
    deviceActivity.getActivities().forEach((name) => activityNames.delete(name));
    activityNames.forEach((name) => deviceActivity.cleanUpAfterActivity(name));
  }

  return {
    getPermission,
    async requestPermission() {
      try {
        await deviceActivity.requestAuthorization('individual');
      } catch (error) {
        // iOS also throws when the user declines.
        if (getPermission() !== 'denied') throw error;
      }
      return PERMISSION_BY_STATUS[await deviceActivity.pollAuthorizationStatus()];
    },

    getSelectionToken,
    async applySelection(token) {
      const wasShieldActive = deviceActivity.isShieldActive();
      // blockSelection adds to the blocked apps, so the previous selection is removed first.
      deviceActivity.resetBlocks();
      deviceActivity.setFamilyActivitySelectionId({
        id: SELECTION_ID,
        familyActivitySelection: token,
      });
      if (wasShieldActive) blockSelection();
    },

    isShieldActive: () => deviceActivity.isShieldActive(),
    async shield() {
      blockSelection();
      // The library only logs a failure of blockSelection.
      if (!deviceActivity.isShieldActive()) {
        throw new Error(`blockSelection left the selection ${SELECTION_ID} unshielded`);
      }
    },
    unshield: async () => deviceActivity.resetBlocks(),
    getShieldContent: () =>
      deviceActivity.userDefaultsGet<ShieldContent>(SHIELD_CONTENT_KEY) ?? null,
    async setShieldContent(content) {
      deviceActivity.updateShield(toShieldConfiguration(content), {
        primary: { behavior: 'close' },
      });
      deviceActivity.userDefaultsSet(SHIELD_CONTENT_KEY, content);
    },

    listMonitorIds: () => deviceActivity.getActivities().map(toMonitorId),
    async startMonitor(monitor) {
      const selectionToken = getSelectionToken();
      if (selectionToken === null) {
        throw new Error(`Monitor ${monitor.id} requires an applied selection`);
      }
      const activityName = toActivityName(monitor.id);
      cleanUpRemovedActivities();
      // An interval that has already started calls back at once, so its actions are stored first.
      toActionConfigurations(monitor).forEach((configuration) =>
        deviceActivity.configureActions(configuration),
      );
      try {
        await deviceActivity.startMonitoring(
          activityName,
          toActivitySchedule(monitor.schedule),
          toActivityEvents(monitor, selectionToken),
        );
      } catch (error) {
        deviceActivity.cleanUpAfterActivity(activityName);
        throw error;
      }
    },
    async stopMonitor(monitorId) {
      // Stopping a running activity fires intervalDidEnd, so its actions are removed first.
      deviceActivity.cleanUpAfterActivity(toActivityName(monitorId));
      deviceActivity.stopMonitoring([toActivityName(monitorId)]);
    },

    listUsageReports: (monitorId) =>
      deviceActivity
        .getEvents(toActivityName(monitorId))
        .filter(({ callbackName }) => callbackName === 'eventDidReachThreshold')
        .map(({ eventName, lastCalledAt }) => ({
          minute: Number(eventName),
          reportedAt: lastCalledAt,
        })),
    subscribeToUsage(listener) {
      const subscriptions = [
        toUnsubscribe(deviceActivity.onDeviceActivityMonitorEvent(listener)),
        toUnsubscribe(deviceActivity.onAuthorizationStatusChange(listener)),
        clock.setTimeout(listener, AUTHORIZATION_LOAD_TIMEOUT_MS),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    async clearAll() {
      deviceActivity.userDefaultsClearWithPrefix('actions_for_');
      deviceActivity.stopMonitoring();
      deviceActivity.resetBlocks();
      deviceActivity.clearAllManagedSettingsStoreSettings();
      deviceActivity.userDefaultsClear();
    },
  };
}
