import { getCompanionMood } from '~/domain/companion';
import { formatCompanionMessage } from '~/features/companion/companionPresentation';

it.each([
  [0, 0, 'new'],
  [0, 1, 'worn'],
  [499, 1000, 'worn'],
  [1, 2, 'steady'],
  [799, 1000, 'steady'],
  [4, 5, 'sharp'],
  [12, 15, 'sharp'],
  [1, 1, 'sharp'],
])('maps %i of %i to the mood %s', (completedCount, scheduledCount, expectedMood) => {
  expect(getCompanionMood(completedCount, scheduledCount)).toBe(expectedMood);
});

it.each([
  [[5, 5], [5, 6], '5 of 5 wake-ups and 5 of 6 nights in the last 7 days.'],
  [[1, 1], [0, 0], '1 of 1 wake-up in the last 7 days.'],
  [[0, 0], [0, 1], '0 of 1 night in the last 7 days.'],
  [[0, 0], [0, 0], 'No wake-ups or nights to count in the last 7 days.'],
])('formats wake counts %j and night counts %j', (wakePair, nightPair, expectedMessage) => {
  const [wakeCounts, nightCounts] = [wakePair, nightPair].map(
    ([completedCount, scheduledCount]) => ({ completedCount, scheduledCount }),
  );

  expect(formatCompanionMessage({ wakeCounts, nightCounts })).toBe(expectedMessage);
});
