import type { ReactElement } from 'react';

import { VerticalGradient } from '~/components/VerticalGradient';
import { palettes } from '~/theme/colors';

const GRADIENT_STOPS = [
  { offset: 0, stopOpacity: 0.92 },
  { offset: 0.42, stopOpacity: 0.6 },
  { offset: 0.55, stopOpacity: 0.25 },
  { offset: 0.75, stopOpacity: 0.35 },
  { offset: 0.88, stopOpacity: 0.75 },
  { offset: 1, stopOpacity: 0.95 },
].map((stop) => ({ ...stop, stopColor: palettes.dark.background }));

/** Darkens the preview behind the counter and the hint, so both stay readable in a bright room. */
export function CameraScrim(): ReactElement {
  return <VerticalGradient stops={GRADIENT_STOPS} />;
}
