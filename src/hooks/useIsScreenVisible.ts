import { useIsFocused } from '@react-navigation/native';

import { useAppStore } from './useAppStore';

/** True while the enclosing screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useAppStore((state) => state.foregroundedAt !== null);
  return isFocused && isInForeground;
}
