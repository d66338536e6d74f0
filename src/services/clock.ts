import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Wall-clock time. The user can change it. */
  getNow(): Date;
  /** Milliseconds since boot, sleep included. Unaffected by clock changes and relaunches. */
  getMonotonicMs(): number;
  /** IANA identifier, such as "Europe/Berlin". */
  getTimeZone(): string;
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
  setInterval(callback: () => void, intervalMs: number): Unsubscribe;
}
