import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { MS_PER_MINUTE } from '~/domain/time';
import { useHasElapsed } from '~/hooks/useHasElapsed';
import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';
import { useServices } from '~/hooks/useServices';

import { ChargerArtwork } from './ChargerArtwork';
import { NightPrompt } from '../NightPrompt';
import type { ProofProps } from './proofProps';

/** iOS may not report a charger while it holds the battery at a charge limit. */
const CHARGER_TIMEOUT_MS = MS_PER_MINUTE;

export function ChargerProof({ alternatives, isFallback, onComplete }: ProofProps): ReactElement {
  const { battery } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const isUndetected = useHasElapsed(CHARGER_TIMEOUT_MS) || hasReadFailed;

  const handleBatteryState = useEffectEvent((isPluggedIn: boolean) => {
    if (isPluggedIn) onComplete();
  });

  useEffect(() => {
    if (!isScreenVisible) return;
    battery.isPluggedIn().then(
      (isPluggedIn) => handleBatteryState(isPluggedIn),
      () => setHasReadFailed(true),
    );
    return battery.subscribe((isPluggedIn) => handleBatteryState(isPluggedIn));
  }, [battery, isScreenVisible]);

  return (
    <NightPrompt
      artwork={<ChargerArtwork />}
      title="Plug in"
      message={
        isUndetected
          ? 'No charger seen yet. Check the cable and the socket.'
          : 'Connect the charger before you lock your phone, then leave it out of reach.'
      }
    >
      {(isUndetected || isFallback) && alternatives}
    </NightPrompt>
  );
}
