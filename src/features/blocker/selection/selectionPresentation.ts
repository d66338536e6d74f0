import { type AppSelection, MAX_SELECTION_COUNT } from '~/domain/blockConfig';
import { formatCount } from '~/domain/text';

/** Returns "6 apps and 1 category", without the counts that are 0. */
export function formatSelection({ appCount, categoryCount, websiteCount }: AppSelection): string {
  const parts = [
    appCount > 0 && formatCount(appCount, 'app'),
    categoryCount > 0 && formatCount(categoryCount, 'category', 'categories'),
    websiteCount > 0 && formatCount(websiteCount, 'website'),
  ].filter((part) => part !== false);
  const lastPart = parts.pop() ?? 'No apps chosen';
  return parts.length === 0 ? lastPart : `${parts.join(', ')} and ${lastPart}`;
}

export function getSelectionError({ appCount, websiteCount }: AppSelection): string | null {
  const [count, noun] = appCount >= websiteCount ? [appCount, 'app'] : [websiteCount, 'website'];
  if (count <= MAX_SELECTION_COUNT) return null;
  return `You chose ${formatCount(count, noun)}, and iOS shields up to ${MAX_SELECTION_COUNT}. Choose whole categories instead. Nothing was changed.`;
}
