import type * as Localization from 'expo-localization';

/**
 * Hermes caches the UTC offset when its runtime starts, and React Native never resets that cache.
 * After a time zone change, Date is therefore wrong until the runtime restarts, and a
 * reconciliation would create events for the previous zone's local times.
 */
export interface TimeZoneGuard {
  /** The time zone that Date uses. */
  runtimeTimeZone: string;
  /** Returns true, and restarts the runtime, if the system has left `runtimeTimeZone`. */
  reloadIfStale(): boolean;
}

export function createTimeZoneGuard(
  localization: Pick<typeof Localization, 'getCalendars'>,
  reloadApp: (reason: string) => Promise<void>,
): TimeZoneGuard {
  const runtimeTimeZone = getSystemTimeZone();
  let isReloading = false;

  function getSystemTimeZone(): string {
    // `timeZone` is null only in a browser.
    return localization.getCalendars()[0].timeZone ?? 'UTC';
  }

  return {
    runtimeTimeZone,
    reloadIfStale() {
      if (!isReloading && getSystemTimeZone() !== runtimeTimeZone) {
        isReloading = true;
        void reloadApp(`The system time zone is no longer ${runtimeTimeZone}`);
      }
      return isReloading;
    },
  };
}
