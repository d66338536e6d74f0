import { createNativeStorage } from '~/services/native/nativeStorage';

let mmkv, createMMKV, device, storage;

beforeEach(() => {
  const values = new Map([['alarms', '[]']]);
  mmkv = {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => values.delete(key),
    contains: (key) => values.has(key),
    getAllKeys: () => [...values.keys()],
  };
  createMMKV = jest.fn(() => mmkv);
  device = { prepareStorageDirectory: jest.fn(() => '/Documents/mmkv') };
  storage = createNativeStorage(createMMKV, device);
});

it('opens one store, in the directory that is excluded from backups', () => {
  storage.getItem('alarms');
  storage.getAllKeys();

  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'daymark', path: '/Documents/mmkv', recoveryStrategy: 'recover-on-error' }],
  ]);
});

it('throws while the directory is unreadable, and opens it on the next call', () => {
  device.prepareStorageDirectory.mockImplementationOnce(() => {
    throw new Error('Operation not permitted');
  });

  expect(() => storage.getItem('alarms')).toThrow('Operation not permitted');
  expect(storage.getItem('alarms')).toBe('[]');
});

it('lists a written key', () => {
  storage.setItem('windDown', '{}');

  expect(storage.getAllKeys()).toEqual(['alarms', 'windDown']);
});

it('returns null for a key that was removed twice', () => {
  storage.removeItem('alarms');
  storage.removeItem('alarms');

  expect(storage.getItem('alarms')).toBeNull();
});

it('throws if a removal fails', () => {
  mmkv.remove = () => false;

  expect(() => storage.removeItem('alarms')).toThrow('MMKV failed to remove key "alarms"');
});
