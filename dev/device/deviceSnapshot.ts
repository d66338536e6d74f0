import type { PermissionStatuses } from '~/domain/permission';
import type { AlarmStop, RetryAlarm } from '~/services/alarmScheduler';
import type { LocaleSettings } from '~/services/locale';
import type { SchedulerEntry } from '~test/fakes/fakeAlarmScheduler';
import { createFakeServices, type FakeServices } from '~test/fakes/fakeServices';

const SNAPSHOT_KEY = 'daymark.device';

interface DeviceSnapshot {
  now: string;
  monotonicMs: number;
  permissions: PermissionStatuses;
  locale: LocaleSettings;
  storageItems: [string, string][];
  scheduledAlarms: SchedulerEntry[];
  retryAlarm: RetryAlarm | null;
  stops: AlarmStop[];
}

export function saveDeviceSnapshot({
  alarmScheduler,
  clock,
  permissions,
  locale,
  storage,
}: FakeServices): void {
  const snapshot: DeviceSnapshot = {
    now: clock.getNow().toISOString(),
    monotonicMs: clock.getMonotonicMs(),
    permissions: permissions.statuses,
    locale: locale.settings,
    storageItems: [...storage.items],
    scheduledAlarms: [...alarmScheduler.entries.values()],
    retryAlarm: alarmScheduler.retryAlarm,
    stops: alarmScheduler.stops,
  };
  localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

function reviveDates(key: string, value: unknown): unknown {
  return key === 'fireAt' || key === 'stoppedAt' ? new Date(String(value)) : value;
}

/**
 * The reminder and the Screen Time monitors are not in the snapshot; reconcileState restores them.
 */
export function restoreDeviceSnapshot(): FakeServices | null {
  const json = localStorage.getItem(SNAPSHOT_KEY);
  if (json === null) return null;
  const {
    monotonicMs,
    storageItems,
    scheduledAlarms,
    retryAlarm,
    stops,
    ...options
  }: DeviceSnapshot = JSON.parse(json, reviveDates);
  const services = createFakeServices(options);
  services.clock.setMonotonicMs(monotonicMs);
  services.storage.items = new Map(storageItems);
  const entries = new Map(scheduledAlarms.map((entry) => [entry.alarmId, entry]));
  Object.assign(services.alarmScheduler, { entries, retryAlarm, stops });
  return services;
}
