import type { Tone } from '~/theme/colors';

import type { OutcomeStatus } from './dayPresentation';

export type OutcomePhase = 'morning' | 'night';

export function getOutcomeTone(dayPhase: OutcomePhase, status: OutcomeStatus): Tone {
  if (status === 'completed') return dayPhase;
  return status === 'failed' ? 'error' : 'neutral';
}
