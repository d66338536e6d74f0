import type { HapticFeedback, Haptics } from '~/services/haptics';

export interface FakeHaptics extends Haptics {
  playedFeedback: HapticFeedback[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: HapticFeedback[] = [];
  return { playedFeedback, playFeedback: (feedback) => void playedFeedback.push(feedback) };
}
