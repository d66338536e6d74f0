import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';

import { useAppStore } from '~/hooks/useAppStore';
import { useServices } from '~/hooks/useServices';
import { selectActiveWakeEvent } from '~/state/selectors';

import { type AlarmPlayback, startAlarmPlayback } from './startAlarmPlayback';

const ReduceVolumeContext = createContext<(() => void) | null>(null);

/** Returns the function that a wake mission calls on each rep. */
export function useReduceAlarmVolume(): () => void {
  const reduceVolume = useContext(ReduceVolumeContext);
  if (reduceVolume === null) {
    throw new Error('useReduceAlarmVolume requires an AlarmSoundProvider ancestor');
  }
  return reduceVolume;
}

/**
 * Loops the sound of the active wake event. It is mounted above the error boundary, so a rendering
 * error does not silence the alarm.
 */
export function AlarmSoundProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const sound = useAppStore((state) =>
    state.hasReconciled ? selectActiveWakeEvent(state)?.sound : undefined,
  );
  const playbackRef = useRef<AlarmPlayback | null>(null);

  useEffect(() => {
    if (sound === undefined) return;
    playbackRef.current = startAlarmPlayback(services, sound);
    return () => {
      playbackRef.current?.stop();
      playbackRef.current = null;
    };
  }, [services, sound]);

  const reduceVolume = useCallback(() => playbackRef.current?.reduceVolume(), []);
  return <ReduceVolumeContext value={reduceVolume}>{children}</ReduceVolumeContext>;
}
