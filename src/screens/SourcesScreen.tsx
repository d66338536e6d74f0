import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function SourcesScreen(): ReactElement {
  return <Screen title="Sources">{null}</Screen>;
}
