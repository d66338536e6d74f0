import type { createMMKV, MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '~/services/keyValueStorage';

import type { DeviceModule } from '../../../modules/daymark-device';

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

  return {
    getItem: (key) => openStore().getString(key) ?? null,
    setItem: (key, value) => openStore().set(key, value),
    removeItem(key) {
      // `remove` returns false both for a missing key and for a failed write.
      if (!openStore().remove(key) && openStore().contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}"`);
      }
    },
    getAllKeys: () => openStore().getAllKeys(),
  };
}
