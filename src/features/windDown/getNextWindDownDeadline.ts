import { min } from 'date-fns/min';

import { getCurrentNight } from '~/domain/nightSchedule';
import { getStepDeadline } from '~/domain/windDownRun';
import type { AppState } from '~/state/appStore';

/**
 * Returns the first time strictly after `now` at which a step ends or a night opens, starts or
 * closes.
 */
export function getNextWindDownDeadline(
  { windDown, windDownRun }: AppState,
  now: Date,
): Date | null {
  if (!windDown?.enabled) return null;
  const { opensAt, startsAt, closesAt } = getCurrentNight(windDown.startTime, now);
  const stepDeadline = windDownRun && getStepDeadline(windDownRun);
  const deadlines = [opensAt, startsAt, closesAt, stepDeadline].filter(
    (deadline) => deadline !== null,
  );
  return min(deadlines.filter((deadline) => deadline > now));
}
