import type { ReactElement } from 'react';

import { Badge } from '~/components/Badge';

import { NO_DATA_TEXT, type OutcomePresentation } from './dayPresentation';
import { getOutcomeTone, type OutcomePhase } from './getOutcomeTone';

interface OutcomeBadgeProps extends OutcomePresentation {
  dayPhase: OutcomePhase;
}

export function OutcomeBadge({ dayPhase, status, label }: OutcomeBadgeProps): ReactElement {
  return (
    <Badge
      icon={dayPhase === 'morning' ? 'sunny' : 'moon'}
      tone={getOutcomeTone(dayPhase, status)}
      label={status === 'none' ? NO_DATA_TEXT : label}
    />
  );
}
