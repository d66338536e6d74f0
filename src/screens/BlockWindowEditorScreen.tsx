import type { ReactElement } from 'react';

import { Screen } from '~/components/Screen';

export function BlockWindowEditorScreen(): ReactElement {
  return <Screen title="BlockWindowEditor">{null}</Screen>;
}
