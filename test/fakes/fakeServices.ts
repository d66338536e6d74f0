import type { PermissionStatuses } from '~/domain/permission';
import type { LocaleSettings } from '~/services/locale';
import type { Services } from '~/services/services';
import { FORMAT_VERSION, FORMAT_VERSION_KEY, type StoredData } from '~/state/storageCatalog';

import { createFakeAccelerometer } from './fakeAccelerometer';
import { createFakeAlarmScheduler } from './fakeAlarmScheduler';
import { createFakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeBattery } from './fakeBattery';
import { createFakeBlockEnforcer } from './fakeBlockEnforcer';
import { createFakeClock } from './fakeClock';
import { createFakeConfirmDialog } from './fakeConfirmDialog';
import { createFakeGlassDetector } from './fakeGlassDetector';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeKeepAwake } from './fakeKeepAwake';
import { createFakeLocale } from './fakeLocale';
import { createFakePermissions } from './fakePermissions';
import { createFakePoseStream } from './fakePoseStream';
import { createFakeReminders } from './fakeReminders';
import { createFakeSoundPlayer } from './fakeSoundPlayer';
import { createFakeStorage } from './fakeStorage';

/** Monday 06:00, local time. */
const DEFAULT_NOW = '2027-01-11T06:00:00';

export interface FakeDeviceOptions {
  now?: Date | string;
  /** Written to the storage. */
  data?: Partial<StoredData>;
  /** Omitted permissions are granted. */
  permissions?: Partial<PermissionStatuses>;
  locale?: Partial<LocaleSettings>;
}

export function createFakeServices(options: FakeDeviceOptions = {}) {
  const clock = createFakeClock(options.now ?? DEFAULT_NOW);
  const permissions = createFakePermissions(options.permissions);
  const storage = createFakeStorage();
  let idCount = 0;

  if (options.data !== undefined) {
    const entries = Object.entries({ [FORMAT_VERSION_KEY]: FORMAT_VERSION, ...options.data });
    entries.forEach(([key, value]) => storage.setItem(key, JSON.stringify(value)));
  }

  /** Deterministic. Includes the time, so that ids differ from those in restored storage. */
  function createId(): string {
    idCount += 1;
    const timeHex = clock.getNow().getTime().toString(16).padStart(12, '0');
    return `${String(idCount).padStart(8, '0')}-0000-4000-8000-${timeHex}`;
  }

  return {
    accelerometer: createFakeAccelerometer(clock),
    alarmScheduler: createFakeAlarmScheduler(clock, permissions),
    appLifecycle: createFakeAppLifecycle(),
    battery: createFakeBattery(),
    blockEnforcer: createFakeBlockEnforcer(clock, permissions),
    clock,
    confirmDialog: createFakeConfirmDialog(),
    glassDetector: createFakeGlassDetector(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    locale: createFakeLocale(options.locale),
    permissions,
    poseStream: createFakePoseStream(clock),
    reminders: createFakeReminders(),
    soundPlayer: createFakeSoundPlayer(),
    storage,
    appVersion: '1.0.0',
    createId,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
