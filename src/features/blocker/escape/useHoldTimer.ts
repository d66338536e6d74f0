import { useEffect, useEffectEvent, useState } from 'react';

import { MS_PER_SECOND } from '~/domain/time';
import { useServices } from '~/hooks/useServices';

const TICK_INTERVAL_MS = 100;

export interface HoldTimer {
  /** Null while no hold is running. */
  heldSeconds: number | null;
  startHold: () => void;
  resetHold: () => void;
}

/** Times a hold on the monotonic clock. Leaving the app resets it. */
export function useHoldTimer(durationSeconds: number, onComplete: () => void): HoldTimer {
  const { appLifecycle, clock } = useServices();
  const [heldSeconds, setHeldSeconds] = useState<number | null>(null);
  const isHolding = heldSeconds !== null;
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isHolding) return;
    const startMs = clock.getMonotonicMs();
    const cancelTimer = clock.setInterval(() => {
      const seconds = Math.floor((clock.getMonotonicMs() - startMs) / MS_PER_SECOND);
      // A tick between a reset and this effect's cleanup must not restart the hold.
      setHeldSeconds((current) => (current === null ? null : seconds));
      if (seconds < durationSeconds) return;
      endHold();
      completeHold();
    }, TICK_INTERVAL_MS);

    function endHold(): void {
      cancelTimer();
      setHeldSeconds(null);
    }

    const unsubscribe = appLifecycle.subscribe((state) => {
      if (state !== 'active') endHold();
    });
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appLifecycle, clock, durationSeconds, isHolding]);

  return { heldSeconds, startHold: () => setHeldSeconds(0), resetHold: () => setHeldSeconds(null) };
}
