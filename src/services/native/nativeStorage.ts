import type { createMMKV, MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '~/services/keyValueStorage';

import type { DeviceModule } from '../../../modules/daymark-device';

/** MMKV never truncates its file below one memory page. */
const MEMORY_PAGE_BYTES = 16_384;
const PADDING_KEY = 'padding';

/** Opens the store on first use. If opening throws, the next call tries again. */
export function createNativeStorage(
  createStore: typeof createMMKV,
  device: DeviceModule,
): KeyValueStorage {
  let store: MMKV | undefined;

  function openStore(): MMKV {
    store ??= createStore({
      id: 'daymark',
      path: device.prepareStorageDirectory(),
      // By default, MMKV discards the whole store after a checksum error.
      recoveryStrategy: 'recover-on-error',
    });
    return store;
  }

  function removeItem(key: string): void {
    // `remove` returns false both for a missing key and for a failed write.
    if (!openStore().remove(key) && openStore().contains(key)) {
      throw new Error(`MMKV failed to remove key "${key}"`);
    }
  }

  /**
   * `trim` and `clearAll` truncate the file but zero no byte, so a padding value overwrites the
   * remainder. `deleteMMKV` would free an instance that the library's listeners still call.
   */
  function purgeRemovedValues(): void {
    const mmkv = openStore();
    mmkv.trim();
    mmkv.set(PADDING_KEY, ' '.repeat(MEMORY_PAGE_BYTES + mmkv.byteSize));
    removeItem(PADDING_KEY);
    mmkv.trim();
  }

  return {
    getItem: (key) => openStore().getString(key) ?? null,
    setItem: (key, value) => openStore().set(key, value),
    removeItem,
    getAllKeys: () => openStore().getAllKeys(),
    purgeRemovedValues,
  };
}
