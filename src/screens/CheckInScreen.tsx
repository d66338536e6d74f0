import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function CheckInScreen(): ReactElement {
  return <Screen title="CheckIn">{null}</Screen>;
}
