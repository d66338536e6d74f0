import type { TimeOfDay } from '~/domain/time';

import type { Unsubscribe } from './subscription';

/** The single daily wind-down notification. No method prompts for a permission. */
export interface Reminders {
  getScheduledTime(): Promise<TimeOfDay | null>;
  /** Replaces the scheduled reminder. */
  schedule(time: TimeOfDay): Promise<void>;
  cancel(): Promise<void>;
  /** Calls `listener` once per tap on the reminder, including a tap made before subscribing. */
  subscribeToTap(listener: () => void): Unsubscribe;
}
