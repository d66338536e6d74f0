import { createContext, useContext } from 'react';

import type { AppContext } from '~/state/appContext';

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = useContext(AppContextProvider);
  if (context === null) throw new Error('useAppContext requires an AppContextProvider ancestor');
  return context;
}
