import type { ReactElement } from 'react';

import { EscapeForm } from '~/features/blocker/escape/EscapeForm';
import { EscapeNotice } from '~/features/blocker/escape/EscapeNotice';
import { presentEscapeNotice } from '~/features/blocker/escape/escapePresentation';
import { useBlockStatus } from '~/features/blocker/useBlockStatus';
import type { RootScreenProps } from '~/navigation/routeTypes';

export function EscapeHatchScreen({ navigation }: RootScreenProps<'EscapeHatch'>): ReactElement {
  const status = useBlockStatus();
  const notice = presentEscapeNotice(status);
  return notice === null ? (
    <EscapeForm onClose={navigation.goBack} />
  ) : (
    <EscapeNotice {...notice} status={status} onClose={navigation.goBack} />
  );
}
