import type { IconName } from '~/components/Icon';
import type { AppSelection } from '~/domain/blockConfig';

import { SAMPLE_BLOCK_CONFIG } from './sampleDevice';

export interface PickerItem {
  name: string;
  icon: IconName;
}

export const SAMPLE_CATEGORIES: PickerItem[] = [
  { name: 'Games', icon: 'game-controller' },
  { name: 'Social', icon: 'people' },
];

export const SAMPLE_APPS: (PickerItem & { category?: string })[] = [
  { name: 'Feed', icon: 'images', category: 'Social' },
  { name: 'Clips', icon: 'play-circle' },
  { name: 'Chat', icon: 'chatbubbles', category: 'Social' },
  { name: 'News', icon: 'newspaper' },
  { name: 'Shop', icon: 'cart' },
  { name: 'Puzzle', icon: 'extension-puzzle', category: 'Games' },
  { name: 'Mail', icon: 'mail' },
  { name: 'Maps', icon: 'map' },
];

/** One picker row that selects more apps than the limit allows. */
export const APP_BATCH = { name: '51 more apps', icon: 'apps', appCount: 51 } as const;

/** A fake token lists the selected names, except for that of SAMPLE_BLOCK_CONFIG. */
export function parseSelectionToken(token: string | null): string[] {
  if (token !== SAMPLE_BLOCK_CONFIG.selectionToken) return token?.split(',') ?? [];
  const { appCount, categoryCount } = SAMPLE_BLOCK_CONFIG;
  return [...SAMPLE_APPS.slice(0, appCount), ...SAMPLE_CATEGORIES.slice(0, categoryCount)].map(
    ({ name }) => name,
  );
}

export function buildSelection(names: string[]): AppSelection {
  const batchCount = names.includes(APP_BATCH.name) ? APP_BATCH.appCount : 0;
  return {
    selectionToken: names.length === 0 ? null : names.join(','),
    appCount: batchCount + SAMPLE_APPS.filter(({ name }) => names.includes(name)).length,
    categoryCount: SAMPLE_CATEGORIES.filter(({ name }) => names.includes(name)).length,
    websiteCount: 0,
  };
}
