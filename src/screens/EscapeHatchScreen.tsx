import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function EscapeHatchScreen(): ReactElement {
  return <Screen title="EscapeHatch">{null}</Screen>;
}
