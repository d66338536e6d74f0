export interface LocaleSettings {
  is24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Locale {
  getSettings(): LocaleSettings;
}
