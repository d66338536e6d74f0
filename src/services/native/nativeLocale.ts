import type * as Localization from 'expo-localization';

import type { Locale } from '~/services/locale';

export function createNativeLocale(
  localization: Pick<typeof Localization, 'getCalendars'>,
): Locale {
  return {
    getSettings() {
      const [{ uses24hourClock, firstWeekday }] = localization.getCalendars();
      // The library's weekday 1 is Sunday.
      return { is24HourClock: uses24hourClock ?? false, firstWeekday: (firstWeekday ?? 1) - 1 };
    },
  };
}
