import { useWindowDimensions } from 'react-native';

import { LARGE_TEXT_SCALE } from '~/theme/typography';

/** True if the text size requires side-by-side content to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_TEXT_SCALE;
}
