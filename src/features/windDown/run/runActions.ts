import { completeNight, findOpenNightDate } from '~/domain/nightEvent';
import { type LocalDate, toDateTime } from '~/domain/time';
import { endStep } from '~/domain/windDownRun';
import type { AppContext } from '~/state/appContext';

import { updateNightRecords } from '../updateNightRecords';

export interface RunResult {
  /** The night that was recorded, or null for practice. */
  nightDate: LocalDate | null;
  completedAt: Date;
}

/**
 * Starts a run at its first step. Does nothing if one is in progress or the wind-down is disabled.
 */
export function startRun(context: AppContext): void {
  updateNightRecords(context);
  const { windDown, windDownRun, nightEvents } = context.store.getState();
  if (windDownRun !== null || !windDown?.enabled) return;
  const now = context.services.clock.getNow();
  context.store.setState({
    windDownRun: {
      nightDate: findOpenNightDate(windDown, nightEvents, now),
      steps: windDown.steps,
      stepIndex: 0,
      stepStartedAt: toDateTime(now),
    },
  });
}

export function endStepEarly({ services, store }: AppContext): void {
  store.setState(({ windDownRun }) => ({
    windDownRun: windDownRun && endStep(windDownRun, services.clock.getNow()),
  }));
}

export function discardRun({ store }: AppContext): void {
  store.setState({ windDownRun: null });
}

/** Ends the run after its proof, and records its night. Returns null if no run is in progress. */
export function completeRun(context: AppContext): RunResult | null {
  updateNightRecords(context);
  const { services, store } = context;
  const { windDownRun, nightEvents } = store.getState();
  if (windDownRun === null) return null;

  const { nightDate } = windDownRun;
  const completedAt = services.clock.getNow();
  store.setState({
    nightEvents:
      nightDate === null ? nightEvents : completeNight(nightEvents, nightDate, completedAt),
    windDownRun: null,
  });
  services.haptics.playFeedback('success');
  services.soundPlayer.playEffect('success');
  return { nightDate, completedAt };
}
