import type { TimeOfDay } from '~/domain/time';
import type { Reminders } from '~/services/reminders';

import { createEmitter } from './emitter';

export interface FakeReminders extends Reminders {
  scheduledTime: TimeOfDay | null;
  tapReminder(): void;
}

export function createFakeReminders(): FakeReminders {
  const tapEmitter = createEmitter();
  let hasUndeliveredTap = false;
  const reminders: FakeReminders = {
    scheduledTime: null,
    getScheduledTime: async () => reminders.scheduledTime,
    async schedule(time) {
      reminders.scheduledTime = time;
    },
    async cancel() {
      reminders.scheduledTime = null;
    },
    subscribeToTap(listener) {
      if (hasUndeliveredTap) listener();
      hasUndeliveredTap = false;
      return tapEmitter.subscribe(listener);
    },
    tapReminder() {
      hasUndeliveredTap = tapEmitter.getListenerCount() === 0;
      tapEmitter.emit();
    },
  };
  return reminders;
}
