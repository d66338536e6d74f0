import type { KeyValueStorage } from '~/services/keyValueStorage';

import type { AppStore } from './appStore';
import { readStoredData } from './readStoredData';
import {
  DEFAULT_DATA,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  STORAGE_KEYS,
  type StorageKey,
} from './storageCatalog';

export interface Persistence {
  /** Loads the store if it is not loaded yet, then writes every unsaved key. */
  syncStorage(): void;
}

/**
 * Writes each stored property of `store` when it changes. After a failed write the value stays in
 * memory and `hasUnsavedChanges` is true until a retry succeeds. Nothing is written before a
 * successful load.
 */
export function createPersistence(store: AppStore, storage: KeyValueStorage): Persistence {
  const unsavedKeys = new Set<StorageKey>();

  function loadStore(): void {
    const result = readStoredData(storage);
    if (result.status === 'ready') {
      result.repairedKeys.forEach((key) => unsavedKeys.add(key));
      store.setState({ ...result.data, storageStatus: 'ready' });
    } else {
      store.setState({ storageStatus: result.status });
    }
  }

  function writeKey(key: StorageKey): void {
    const value = store.getState()[key];
    if (value === DEFAULT_DATA[key]) {
      storage.removeItem(key);
    } else {
      storage.setItem(key, JSON.stringify(value));
    }
    unsavedKeys.delete(key);
  }

  /** Returns false if a write failed. */
  function tryWriteUnsavedKeys(): boolean {
    try {
      if (storage.getItem(FORMAT_VERSION_KEY) === null) {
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
      if (unsavedKeys.size > 0) saveChanges();
    },
  };
}
