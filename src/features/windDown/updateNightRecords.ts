import { applyDueNights } from '~/domain/dueNightEvents';
import { findOpenNightDate } from '~/domain/nightEvent';
import { advanceRun, compensateClockChange } from '~/domain/windDownRun';
import { readCheckpoint } from '~/features/reconcile/readCheckpoint';
import type { AppContext } from '~/state/appContext';

/** Updates the night events and the run for the time that has passed since `nightCheckpoint`. */
export function updateNightRecords({ services, store }: AppContext): void {
  const { windDown, windDownRun, nightEvents, nightCheckpoint } = store.getState();
  if (windDown === null) return;
  const checkpoint = readCheckpoint(services.clock);
  const now = new Date(checkpoint.epochMs);

  const updatedEvents = applyDueNights(nightEvents, windDown, nightCheckpoint, checkpoint);
  const isUnchanged =
    updatedEvents.length === nightEvents.length &&
    updatedEvents.every((event, index) => event === nightEvents[index]);
  const run = windDownRun && compensateClockChange(windDownRun, nightCheckpoint, checkpoint);
  const openNightDate = findOpenNightDate(windDown, updatedEvents, now);
  store.setState({
    // A new array would rewrite the whole history in storage.
    nightEvents: isUnchanged ? nightEvents : updatedEvents,
    windDownRun: run !== null && windDown.enabled ? advanceRun(run, openNightDate, now) : null,
    nightCheckpoint: checkpoint,
  });
}
