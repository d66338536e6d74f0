import type { KeyValueStorage } from '~/services/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  isReadable: boolean;
  isWritable: boolean;
}

export function createFakeStorage(): FakeStorage {
  const storage: FakeStorage = {
    items: new Map(),
    isReadable: true,
    isWritable: true,
    getItem(key) {
      if (!storage.isReadable) throw new Error(`Cannot read key "${key}"`);
      return storage.items.get(key) ?? null;
    },
    setItem(key, value) {
      if (!storage.isWritable) throw new Error(`Cannot write key "${key}"`);
      storage.items.set(key, value);
    },
    removeItem(key) {
      if (!storage.isWritable) throw new Error(`Cannot remove key "${key}"`);
      storage.items.delete(key);
    },
    getAllKeys: () => [...storage.items.keys()],
    purgeRemovedValues() {
      if (!storage.isWritable) throw new Error('Cannot purge removed values');
    },
  };
  return storage;
}
