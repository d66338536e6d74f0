import { createNativeStorage } from '~/services/native/nativeStorage';
import { createAppContext } from '~/state/appContext';
import { buildEscapeUse } from '~test/builders/blockerBuilders';
import { createFakeServices } from '~test/fakes/fakeServices';
import { createFakeMmkv } from '~test/fakes/libraries/fakeMmkv';

let mmkv, createMMKV, device, storage;

beforeEach(() => {
  mmkv = createFakeMmkv();
  mmkv.set('alarms', '[]');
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

it('keeps a removed value in the file until a purge', () => {
  storage.setItem('escapeUses', 'private reason');

  storage.removeItem('escapeUses');

  expect(mmkv.readFile()).toContain('private reason');
});

it('keeps the stored keys in a purge', () => {
  storage.purgeRemovedValues();

  expect(storage.getAllKeys()).toEqual(['alarms']);
});

it.each([1, 100, 2000])('leaves none of %i records in the file after Erase all', (recordCount) => {
  const escapeUses = Array(recordCount).fill(buildEscapeUse({ reason: 'private reason' }));
  storage.setItem('escapeUses', JSON.stringify(escapeUses));
  const { persistence } = createAppContext({ ...createFakeServices(), storage });

  persistence.eraseStoredData();

  expect(mmkv.readFile()).not.toContain('private');
});
