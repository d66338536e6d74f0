export type CompanionMood = 'new' | 'worn' | 'steady' | 'sharp';

const MIN_SHARP_RATIO = 0.8;
const MIN_STEADY_RATIO = 0.5;

/** Maps `completedCount / scheduledCount` to a mood. Returns `new` if `scheduledCount` is 0. */
export function getCompanionMood(completedCount: number, scheduledCount: number): CompanionMood {
  if (scheduledCount === 0) return 'new';
  const completionRatio = completedCount / scheduledCount;
  if (completionRatio >= MIN_SHARP_RATIO) return 'sharp';
  return completionRatio >= MIN_STEADY_RATIO ? 'steady' : 'worn';
}
