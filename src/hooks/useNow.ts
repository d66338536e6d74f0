import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { MS_PER_MINUTE } from '~/domain/time';
import type { Unsubscribe } from '~/services/subscription';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from './useServices';

/** Returns the time, rounded down to `resolutionMs`. Its timer runs only on a visible screen. */
export function useNow(resolutionMs: number = MS_PER_MINUTE): Date {
  const { clock } = useServices();
  const isScreenVisible = useIsScreenVisible();

  const subscribeToTicks = useCallback(
    (onTick: () => void): Unsubscribe => {
      let cancelTimer: Unsubscribe | undefined;
      function handleTick(): void {
        cancelTimer = clock.setTimeout(
          handleTick,
          resolutionMs - (clock.getNow().getTime() % resolutionMs),
        );
        onTick();
      }
      if (isScreenVisible) handleTick();
      return () => cancelTimer?.();
    },
    [clock, isScreenVisible, resolutionMs],
  );

  const nowMs = useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getNow().getTime() / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(nowMs), [nowMs]);
}
