import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function HistoryDayScreen(): ReactElement {
  return <Screen title="HistoryDay">{null}</Screen>;
}
