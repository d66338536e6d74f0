import type { PermissionStatuses } from '~/domain/permission';
import type { LocaleSettings } from '~/services/locale';
import { createFakeServices, type FakeServices } from '~test/fakes/fakeServices';

const SNAPSHOT_KEY = 'daymark.device';

interface DeviceSnapshot {
  now: string;
  monotonicMs: number;
  permissions: PermissionStatuses;
  locale: LocaleSettings;
  storageItems: [string, string][];
}

export function saveDeviceSnapshot({ clock, permissions, locale, storage }: FakeServices): void {
  const snapshot: DeviceSnapshot = {
    now: clock.getNow().toISOString(),
    monotonicMs: clock.getMonotonicMs(),
    permissions: permissions.statuses,
    locale: locale.settings,
    storageItems: [...storage.items],
  };
  localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/** Scheduled alarms and monitors are not in the snapshot; reconcileState restores them. */
export function restoreDeviceSnapshot(): FakeServices | null {
  const json = localStorage.getItem(SNAPSHOT_KEY);
  if (json === null) return null;
  const { monotonicMs, storageItems, ...options }: DeviceSnapshot = JSON.parse(json);
  const services = createFakeServices(options);
  services.clock.setMonotonicMs(monotonicMs);
  services.storage.items = new Map(storageItems);
  return services;
}
