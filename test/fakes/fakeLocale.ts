import type { Locale, LocaleSettings } from '~/services/locale';

export interface FakeLocale extends Locale {
  settings: LocaleSettings;
}

export function createFakeLocale(overrides: Partial<LocaleSettings> = {}): FakeLocale {
  const settings = { is24HourClock: false, firstWeekday: 1, ...overrides };
  return { settings, getSettings: () => ({ ...settings }) };
}
