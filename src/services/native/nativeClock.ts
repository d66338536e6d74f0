import type { Clock } from '~/services/clock';

import type { TimeZoneGuard } from './timeZoneGuard';
import type { DeviceModule } from '../../../modules/daymark-device';

export function createNativeClock(device: DeviceModule, timeZoneGuard: TimeZoneGuard): Clock {
  return {
    getNow: () => new Date(),
    getMonotonicMs: () => device.getUptimeMs(),
    getTimeZone: () => timeZoneGuard.runtimeTimeZone,
    setTimeout(callback, delayMs) {
      const timerId = setTimeout(() => {
        // When the process resumes, an overdue timeout can fire before the lifecycle event.
        if (!timeZoneGuard.reloadIfStale()) callback();
      }, delayMs);
      return () => clearTimeout(timerId);
    },
    setInterval(callback, intervalMs) {
      const timerId = setInterval(callback, intervalMs);
      return () => clearInterval(timerId);
    },
  };
}
