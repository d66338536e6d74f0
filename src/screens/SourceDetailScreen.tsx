import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function SourceDetailScreen(): ReactElement {
  return <Screen title="SourceDetail">{null}</Screen>;
}
