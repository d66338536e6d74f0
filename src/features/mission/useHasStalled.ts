import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '~/domain/time';
import { useServices } from '~/hooks/useServices';

const STALL_TIMEOUT_MS = 2 * MS_PER_MINUTE;

/** True once the camera has run for STALL_TIMEOUT_MS without `progressCount` changing. */
export function useHasStalled(isCameraRunning: boolean, progressCount: number): boolean {
  const { clock } = useServices();
  const [stalledCount, setStalledCount] = useState<number | null>(null);

  useEffect(() => {
    if (isCameraRunning) {
      return clock.setTimeout(() => setStalledCount(progressCount), STALL_TIMEOUT_MS);
    }
  }, [clock, isCameraRunning, progressCount]);

  return stalledCount === progressCount;
}
