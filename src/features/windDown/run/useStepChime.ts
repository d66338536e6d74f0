import { useEffect } from 'react';

import { useAppContext } from '~/hooks/useAppContext';
import { useIsScreenVisible } from '~/hooks/useIsScreenVisible';

/** Plays the chime each time that a step ends while the enclosing screen is visible. */
export function useStepChime(): void {
  const { services, store } = useAppContext();
  const isScreenVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isScreenVisible) return;
    return store.subscribe(({ windDownRun: run }, { windDownRun: previousRun }) => {
      if (run !== null && previousRun !== null && run.stepIndex > previousRun.stepIndex) {
        services.soundPlayer.playEffect('chime');
      }
    });
  }, [isScreenVisible, services, store]);
}
