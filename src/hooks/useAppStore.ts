import { useStore } from 'zustand';

import type { AppState } from '~/state/appStore';

import { useAppContext } from './useAppContext';

/** `selector` must return the same reference for the same state. */
export function useAppStore<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppContext().store, selector);
}
