import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function WindDownSetupScreen(): ReactElement {
  return <Screen title="WindDownSetup">{null}</Screen>;
}
