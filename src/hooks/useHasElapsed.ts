import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** True once the calling component has been mounted for `durationMs`. */
export function useHasElapsed(durationMs: number): boolean {
  const { clock } = useServices();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => clock.setTimeout(() => setHasElapsed(true), durationMs), [clock, durationMs]);
  return hasElapsed;
}
