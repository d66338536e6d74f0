import type { Unsubscribe } from './subscription';

/** `inactive`: on screen but covered, for example by a system prompt or the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}
