import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatuses } from '~/domain/permission';
import type { WakeEvent } from '~/domain/wakeEvent';
import type { AlarmDelivery } from '~/services/alarmScheduler';
import type { LocaleSettings } from '~/services/locale';

import type { ReadResult } from './readStoredData';
import { DEFAULT_DATA, type StoredData } from './storageCatalog';

/** The parts of reconciliation that run, and fail, independently. */
export type ReconcileStep = 'permissions' | 'alarms' | 'blocker' | 'windDown';

/** State that lasts only as long as the process. */
interface TransientState {
  storageStatus: ReadResult['status'];
  hasUnsavedChanges: boolean;
  /**
   * False until the stored wake events are updated for the current time. Nothing renders before.
   */
  hasReconciled: boolean;
  /** The error message of each step whose last run failed. */
  stepErrors: Partial<Record<ReconcileStep, string>>;
  /** Null until the first read completes. */
  permissions: PermissionStatuses | null;
  alarmDelivery: AlarmDelivery | null;
  localeSettings: LocaleSettings;
  /** When the app entered the foreground, or null while it is in the background. */
  foregroundedAt: Date | null;
  /** The event that the Success screen shows. */
  completedWakeEvent: WakeEvent | null;
  /** The event that Home's skip notice shows. */
  skippedWakeEvent: WakeEvent | null;
}

export type AppState = StoredData & TransientState;
export type AppStore = StoreApi<AppState>;

export function createAppStore(localeSettings: LocaleSettings): AppStore {
  return createStore<AppState>(() => ({
    ...DEFAULT_DATA,
    storageStatus: 'unreadable',
    hasUnsavedChanges: false,
    hasReconciled: false,
    stepErrors: {},
    permissions: null,
    alarmDelivery: null,
    localeSettings,
    foregroundedAt: null,
    completedWakeEvent: null,
    skippedWakeEvent: null,
  }));
}
