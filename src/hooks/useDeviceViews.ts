import { createContext, useContext } from 'react';

import type { DeviceViews } from '~/services/deviceViews';

export const DeviceViewsProvider = createContext<DeviceViews | null>(null);

export function useDeviceViews(): DeviceViews {
  const views = useContext(DeviceViewsProvider);
  if (views === null) throw new Error('useDeviceViews requires a DeviceViewsProvider ancestor');
  return views;
}
