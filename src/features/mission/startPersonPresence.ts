import { createPresenceTracker } from '~/domain/presence';
import type { PersonPresence } from '~/services/personPresence';
import type { Services } from '~/services/services';

export function startPersonPresence({ clock, poseStream }: Services): PersonPresence {
  const tracker = createPresenceTracker();
  return {
    getPresence: () => tracker.getPresence(clock.getMonotonicMs()),
    stop: poseStream.subscribe((frame) => tracker.addFrame(frame, clock.getMonotonicMs())),
  };
}
