import { createNativePermissions } from '~/services/native/nativePermissions';
import { createFakeAlarmKit } from '~test/fakes/libraries/fakeAlarmKit';

const KINDS = ['alarms', 'camera', 'motion', 'notifications'];

function createPermissionApi(status = 'undetermined') {
  return {
    getPermissionsAsync: async () => ({ status }),
    async requestPermissionsAsync() {
      status = 'granted';
    },
  };
}

function createPermissions(overrides = {}) {
  const cameraApi = createPermissionApi();
  return createNativePermissions({
    accelerometer: { isAvailableAsync: async () => true },
    alarmKit: createFakeAlarmKit('undetermined'),
    camera: {
      getCameraPermissionsAsync: cameraApi.getPermissionsAsync,
      requestCameraPermissionsAsync: cameraApi.requestPermissionsAsync,
    },
    deviceMotion: createPermissionApi(),
    notifications: createPermissionApi(),
    ...overrides,
  });
}

it.each(KINDS)('prompts for the %s permission and no other', async (kind) => {
  const permissions = createPermissions();

  await permissions.request(kind);

  const statuses = await Promise.all(KINDS.map(permissions.getStatus));
  expect(KINDS.filter((_, index) => statuses[index] === 'granted')).toEqual([kind]);
});

it('returns the status after the prompt', async () => {
  expect(await createPermissions().request('camera')).toBe('granted');
});

it('does not prompt for a denied permission', async () => {
  const permissions = createPermissions({ notifications: createPermissionApi('denied') });

  expect(await permissions.request('notifications')).toBe('denied');
});

it('reports motion as unavailable without an accelerometer', async () => {
  const permissions = createPermissions({ accelerometer: { isAvailableAsync: async () => false } });

  expect(await permissions.request('motion')).toBe('unavailable');
});

it('opens the system Settings app', async () => {
  const linking = { openSettings: jest.fn() };

  await createPermissions({ linking }).openSettings();

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});
