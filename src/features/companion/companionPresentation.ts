import type { CompanionMood } from '~/domain/companion';
import { formatCount } from '~/domain/text';
import type { WeekSummary } from '~/domain/weekSummary';

export const MOOD_LABELS: Record<CompanionMood, string> = {
  sharp: 'Sharp',
  steady: 'Steady',
  worn: 'Worn',
  new: 'New',
};

/** Restates the counts that determine the mood, omitting a kind of event that has none. */
export function formatCompanionMessage({ wakeCounts, nightCounts }: WeekSummary): string {
  const phrases = [
    { ...wakeCounts, noun: 'wake-up' },
    { ...nightCounts, noun: 'night' },
  ]
    .filter(({ scheduledCount }) => scheduledCount > 0)
    .map(
      ({ completedCount, scheduledCount, noun }) =>
        `${completedCount} of ${formatCount(scheduledCount, noun)}`,
    );
  const counts = phrases.length > 0 ? phrases.join(' and ') : 'No wake-ups or nights to count';
  return `${counts} in the last 7 days.`;
}
