import type { Unsubscribe } from './subscription';

export interface Battery {
  /** True while charging or full. */
  isPluggedIn(): Promise<boolean>;
  subscribe(listener: (isPluggedIn: boolean) => void): Unsubscribe;
}
