import type {
  Action,
  AuthorizationStatusType,
  CallbackName,
  DeviceActivityMonitorEventPayload,
} from 'react-native-device-activity';

import { MINUTES_PER_HOUR } from '~/domain/time';
import type { DeviceActivityLibrary } from '~/services/native/screenTime/deviceActivityLibrary';

import { createEmitter } from '../emitter';
import { createFakeActivityCenter, type ScreenTimeControls } from '../fakeActivityCenter';
import type { FakeClock } from '../fakeClock';
import { parseSchedule } from './fakeDeviceActivitySchedule';

export const AUTHORIZATION_STATUS = { notDetermined: 0, denied: 1, approved: 2 } as const;
const MAX_ACTIVITY_COUNT = 20;
const MAX_SHIELDED_APP_COUNT = 50;

interface FakeDeviceActivity extends DeviceActivityLibrary, ScreenTimeControls {
  userDefaults: Map<string, unknown>;
  /** The status after the next prompt. Any status but `approved` makes the request throw. */
  promptResult: AuthorizationStatusType;
  /** `denied` also removes every activity and shield, as revoking the permission does. */
  setAuthorizationStatus(status: AuthorizationStatusType): void;
  listShieldedApps(): string[];
  /** Runs the monitor extension for one callback, whether or not it is due. */
  runExtension(activityName: string, callbackName: CallbackName, eventName?: string): void;
}

/**
 * Simulates react-native-device-activity 0.6.1 and its monitor extension, which replays the actions
 * stored in `userDefaults` without the app. A selection token is a comma-separated list of apps.
 */
export function createFakeDeviceActivity(clock: FakeClock): FakeDeviceActivity {
  const userDefaults = new Map<string, unknown>();
  const blockedApps = new Set<string>();
  const activityCenter = createFakeActivityCenter(clock, () => library.isShieldActive());
  const monitorEmitter = createEmitter<DeviceActivityMonitorEventPayload>();
  const statusEmitter = createEmitter<{ authorizationStatus: AuthorizationStatusType }>();
  let authorizationStatus: AuthorizationStatusType = AUTHORIZATION_STATUS.approved;

  function buildKey(...parts: (string | undefined)[]): string {
    return parts.filter((part) => part !== undefined).join('_');
  }

  function listKeys(prefix: string): string[] {
    activityCenter.deliverDueCallbacks();
    return [...userDefaults.keys()].filter((key) => key.startsWith(prefix));
  }

  function addBlockedApps(selectionId = ''): void {
    library
      .getFamilyActivitySelectionId(selectionId)
      ?.split(',')
      .forEach((app) => blockedApps.add(app));
  }

  function runAction(action: Action): void {
    if (action.neverTriggerBefore && clock.getNow() < action.neverTriggerBefore) return;
    if (action.type === 'blockSelection') {
      addBlockedApps(action.familyActivitySelectionId);
    } else if (action.type === 'resetBlocks') {
      blockedApps.clear();
    } else {
      throw new Error(`Action type ${action.type} is not simulated`);
    }
  }

  const library: FakeDeviceActivity = {
    ...activityCenter.controls,
    userDefaults,
    promptResult: AUTHORIZATION_STATUS.approved,
    setAuthorizationStatus(status) {
      authorizationStatus = status;
      if (status === AUTHORIZATION_STATUS.denied) {
        library.dropMonitors();
        blockedApps.clear();
      }
      statusEmitter.emit({ authorizationStatus });
    },
    listShieldedApps() {
      activityCenter.deliverDueCallbacks();
      // Past the limit, iOS shields nothing and reports no error.
      return blockedApps.size > MAX_SHIELDED_APP_COUNT ? [] : [...blockedApps];
    },
    runExtension(activityName, callbackName, eventName) {
      const key = buildKey(activityName, callbackName, eventName);
      library.userDefaultsGet<Action[]>(`actions_for_${key}`)?.forEach(runAction);
      userDefaults.set(`events_${key}`, clock.getNow().getTime());
      monitorEmitter.emit({ callbackName });
    },

    getAuthorizationStatus: () => authorizationStatus,
    pollAuthorizationStatus: async () => authorizationStatus,
    async requestAuthorization() {
      library.setAuthorizationStatus(library.promptResult);
      if (authorizationStatus !== AUTHORIZATION_STATUS.approved) {
        throw new Error('FamilyControlsError');
      }
    },
    onAuthorizationStatusChange: (listener) => ({ remove: statusEmitter.subscribe(listener) }),
    onDeviceActivityMonitorEvent: (listener) => ({ remove: monitorEmitter.subscribe(listener) }),

    userDefaultsGet: <Value>(key: string) => userDefaults.get(key) as Value | undefined,
    userDefaultsSet(key, value) {
      if (/\bnull\b/.test(JSON.stringify(value))) throw new Error(`Native crash: null in ${key}`);
      userDefaults.set(key, value);
    },
    userDefaultsClear: () => userDefaults.clear(),
    userDefaultsClearWithPrefix: (prefix) =>
      listKeys(prefix).forEach((key) => userDefaults.delete(key)),
    getFamilyActivitySelectionId: (id) => library.userDefaultsGet(`selection_${id}`),
    setFamilyActivitySelectionId: ({ id, familyActivitySelection }) =>
      library.userDefaultsSet(`selection_${id}`, familyActivitySelection),
    updateShield(configuration, actions) {
      library.userDefaultsSet('shieldConfiguration', configuration);
      library.userDefaultsSet('shieldActions', actions);
    },
    configureActions: ({ activityName, callbackName, eventName, actions }) =>
      library.userDefaultsSet(
        buildKey('actions_for', activityName, callbackName, eventName),
        actions,
      ),
    cleanUpAfterActivity(activityName) {
      library.userDefaultsClearWithPrefix(`actions_for_${activityName}`);
      library.userDefaultsClearWithPrefix(`events_${activityName}`);
    },
    getEvents: (namePrefix = '') =>
      listKeys(`events_${namePrefix}`).map((key) => {
        const [, activityName = '', callbackName, eventName] = key.split('_');
        const lastCalledAt = new Date(Number(userDefaults.get(key)));
        return {
          activityName,
          callbackName: callbackName as CallbackName,
          eventName,
          lastCalledAt,
        };
      }),

    isShieldActive: () => library.listShieldedApps().length > 0,
    blockSelection: ({ activitySelectionId }) => addBlockedApps(activitySelectionId),
    resetBlocks: () => blockedApps.clear(),
    clearAllManagedSettingsStoreSettings: () => blockedApps.clear(),

    getActivities: activityCenter.listNames,
    async startMonitoring(name, schedule, events) {
      if (authorizationStatus === AUTHORIZATION_STATUS.denied) throw new Error('unauthorized');
      if (activityCenter.listNames().length >= MAX_ACTIVITY_COUNT) {
        throw new Error('excessiveActivities');
      }
      if (new Set(events.map(({ eventName }) => eventName)).size < events.length) {
        throw new Error(`Native crash: duplicate eventName in ${name}`);
      }
      await activityCenter.startActivity(name, {
        schedule: parseSchedule(schedule),
        onStart: () => library.runExtension(name, 'intervalDidStart'),
        onEnd: () => library.runExtension(name, 'intervalDidEnd'),
        thresholds: events.map(({ eventName, threshold: { hour = 0, minute = 0 } }) => ({
          minute: hour * MINUTES_PER_HOUR + minute,
          onReach: () => library.runExtension(name, 'eventDidReachThreshold', eventName),
        })),
      });
    },
    stopMonitoring(names = []) {
      for (const name of names.length === 0 ? activityCenter.listNames() : names) {
        if (activityCenter.stopActivity(name)) library.runExtension(name, 'intervalDidEnd');
      }
    },
  };
  return library;
}
