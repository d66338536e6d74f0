declare const setProcessTimeZone: (timeZone: string) => void;

/** Includes a 30-minute daylight saving shift, a shift at midnight and a 45-minute offset. */
export const TIME_ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'UTC',
];

/** Sets the TZ of the process until the current unit test ends. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
