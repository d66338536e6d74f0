import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function BlockerScreen(): ReactElement {
  return <Screen title="Blocker">{null}</Screen>;
}
