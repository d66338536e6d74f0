import type { KeyValueStorage } from '~/services/keyValueStorage';

import type { AppStore } from './appStore';
import { readStoredData } from './readStoredData';
import {
  DEFAULT_DATA,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  STORAGE_KEYS,
  type StorageKey,
  type StoredData,
} from './storageCatalog';

/** Exists only while Erase all removes keys. If it exists at launch, every other key is stale. */
const ERASE_MARKER_KEY = 'eraseMarker';

const ERASED_DATA: StoredData = {
  ...DEFAULT_DATA,
  hasCompletedOnboarding: true,
  isErasePending: true,
};

export interface Persistence {
  /** Loads the store if it is not loaded yet, then writes every unsaved key. */
  syncStorage(): void;
  /**
   * Resets the stored properties, removes every key, unknown ones included, and sets
   * `isErasePending`.
   */
  eraseStoredData(): void;
}

function writeValue(storage: KeyValueStorage, key: StorageKey, data: StoredData): void {
  if (data[key] === DEFAULT_DATA[key]) {
    storage.removeItem(key);
  } else {
    storage.setItem(key, JSON.stringify(data[key]));
  }
}

/** Replaces the whole content of `storage` with ERASED_DATA. Idempotent. */
function resetStorage(storage: KeyValueStorage): void {
  storage.setItem(ERASE_MARKER_KEY, 'true');
  const staleKeys = storage.getAllKeys().filter((key) => key !== ERASE_MARKER_KEY);
  staleKeys.forEach((key) => storage.removeItem(key));
  storage.purgeRemovedValues();
  STORAGE_KEYS.forEach((key) => writeValue(storage, key, ERASED_DATA));
  storage.removeItem(ERASE_MARKER_KEY);
}

/**
 * Writes each stored property of `store` when it changes. After a failed write the value stays in
 * memory and `hasUnsavedChanges` is true until a retry succeeds. Nothing is written before a
 * successful load.
 */
export function createPersistence(store: AppStore, storage: KeyValueStorage): Persistence {
  const unsavedKeys = new Set<StorageKey>();
  let isResetPending = false;

  function loadStore(): void {
    const result = readStoredData(storage);
    if (result.status !== 'ready') {
      store.setState({ storageStatus: result.status });
    } else if (storage.getItem(ERASE_MARKER_KEY) !== null) {
      isResetPending = true;
      store.setState({ ...ERASED_DATA, storageStatus: 'ready' });
    } else {
      result.repairedKeys.forEach((key) => unsavedKeys.add(key));
      store.setState({ ...result.data, storageStatus: 'ready' });
    }
  }

  function writeKey(key: StorageKey): void {
    writeValue(storage, key, store.getState());
    unsavedKeys.delete(key);
  }

  /** Returns false if a write failed. */
  function tryWriteUnsavedKeys(): boolean {
    try {
      // First, so that the reset never removes a value that was created after the erase.
      if (isResetPending) resetStorage(storage);
      isResetPending = false;
      if (storage.getItem(FORMAT_VERSION_KEY) !== String(FORMAT_VERSION)) {
        storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
      }
      STORAGE_KEYS.filter((key) => unsavedKeys.has(key)).forEach(writeKey);
      return true;
    } catch {
      return false;
    }
  }

  function saveChanges(): void {
    const hasUnsavedChanges = !tryWriteUnsavedKeys();
    if (hasUnsavedChanges !== store.getState().hasUnsavedChanges) {
      store.setState({ hasUnsavedChanges });
    }
  }

  store.subscribe((state, previousState) => {
    if (previousState.storageStatus !== 'ready') return;
    const changedKeys = STORAGE_KEYS.filter((key) => state[key] !== previousState[key]);
    changedKeys.forEach((key) => unsavedKeys.add(key));
    if (changedKeys.length > 0) saveChanges();
  });

  return {
    syncStorage() {
      if (store.getState().storageStatus !== 'ready') loadStore();
      if (isResetPending || unsavedKeys.size > 0) saveChanges();
    },
    eraseStoredData() {
      isResetPending = true;
      store.setState(ERASED_DATA);
      saveChanges();
    },
  };
}
