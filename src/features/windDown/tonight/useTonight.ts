import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';

import { presentTonight, type TonightPresentation } from './tonightPresentation';

/** Returns null if the wind-down is not set up or is disabled. */
export function useTonight(): TonightPresentation | null {
  const windDown = useAppStore((state) => state.windDown);
  const windDownRun = useAppStore((state) => state.windDownRun);
  const nightEvents = useAppStore((state) => state.nightEvents);
  const localeSettings = useAppStore((state) => state.localeSettings);
  const now = useNow();
  if (!windDown?.enabled) return null;
  return presentTonight(windDown, { nightEvents, windDownRun, localeSettings }, now);
}
