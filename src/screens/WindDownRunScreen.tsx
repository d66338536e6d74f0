import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function WindDownRunScreen(): ReactElement {
  return <Screen title="WindDownRun">{null}</Screen>;
}
