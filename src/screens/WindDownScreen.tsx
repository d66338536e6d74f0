import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function WindDownScreen(): ReactElement {
  return <Screen title="WindDown">{null}</Screen>;
}
