import { createContext, useContext, useEffect, useReducer } from 'react';
import type { AppContext } from '~/state/appContext';
import type { FakeScene } from '~test/fakes/fakeScene';
import type { FakeServices } from '~test/fakes/fakeServices';

const POLL_INTERVAL_MS = 150;

/** The simulated phone. */
export interface Device {
  services: FakeServices;
  scene: FakeScene;
  context: AppContext;
}

export const DeviceProvider = createContext<Device | null>(null);

/** Returns the device, and re-renders every `intervalMs`, because the fakes are mutable objects. */
export function usePolledDevice(intervalMs = POLL_INTERVAL_MS): Device {
  const device = useContext(DeviceProvider);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(forceRender, intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  if (device === null) throw new Error('usePolledDevice requires a DeviceProvider ancestor');
  return device;
}
