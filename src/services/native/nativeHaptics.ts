import type * as ExpoHaptics from 'expo-haptics';

import type { HapticFeedback, Haptics } from '~/services/haptics';

export function createNativeHaptics(haptics: typeof ExpoHaptics): Haptics {
  const generators: Record<HapticFeedback, () => Promise<void>> = {
    selection: () => haptics.selectionAsync(),
    impact: () => haptics.impactAsync(haptics.ImpactFeedbackStyle.Medium),
    success: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Success),
    warning: () => haptics.notificationAsync(haptics.NotificationFeedbackType.Warning),
  };
  return { playFeedback: (feedback) => void generators[feedback]() };
}
