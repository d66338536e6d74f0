import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function CheckInMinutesEditorScreen(): ReactElement {
  return <Screen title="CheckInMinutesEditor">{null}</Screen>;
}
