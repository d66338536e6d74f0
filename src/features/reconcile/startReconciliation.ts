import { min } from 'date-fns/min';

import { getNextBlockerDeadline } from '~/features/blocker/enforcement/getNextBlockerDeadline';
import { getNextWakeDeadline } from '~/features/wake/getNextWakeDeadline';
import { getNextWindDownDeadline } from '~/features/windDown/getNextWindDownDeadline';
import type { LifecycleState } from '~/services/appLifecycle';
import type { Unsubscribe } from '~/services/subscription';
import type { AppContext } from '~/state/appContext';
import type { AppState } from '~/state/appStore';
import { selectActiveWakeEvent } from '~/state/selectors';

import { reconcileState } from './reconcileState';

function getNextDeadline(state: AppState, now: Date): Date | null {
  // In the background the process runs only while the alarm sound plays.
  if (state.foregroundedAt === null && selectActiveWakeEvent(state) === null) return null;
  const deadlines = [
    getNextWakeDeadline(state, now),
    getNextBlockerDeadline(state, now),
    getNextWindDownDeadline(state, now),
  ].filter((deadline) => deadline !== null);
  return deadlines.length > 0 ? min(deadlines) : null;
}

/** Runs reconcileState now, on each lifecycle change, on reported usage and at each deadline. */
export function startReconciliation(context: AppContext): Unsubscribe {
  const { store } = context;
  const { appLifecycle, blockEnforcer, clock } = context.services;
  let cancelTimer: Unsubscribe | undefined;
  let lastRunAt = clock.getNow();

  function runReconciliation(): void {
    lastRunAt = clock.getNow();
    void reconcileState(context);
  }

  function restartTimer(): void {
    cancelTimer?.();
    const nowMs = clock.getNow().getTime();
    // Measured from the start of the last run, so that a deadline that passes during it is not
    // lost.
    const deadline = getNextDeadline(store.getState(), min([lastRunAt, nowMs]));
    if (deadline !== null) {
      cancelTimer = clock.setTimeout(runReconciliation, Math.max(0, deadline.getTime() - nowMs));
    }
  }

  function handleLifecycleChange(lifecycleState: LifecycleState): void {
    const foregroundedAt = store.getState().foregroundedAt ?? clock.getNow();
    store.setState({ foregroundedAt: lifecycleState === 'background' ? null : foregroundedAt });
    runReconciliation();
  }

  const subscriptions = [
    store.subscribe(restartTimer),
    appLifecycle.subscribe(handleLifecycleChange),
    blockEnforcer.subscribeToUsage(runReconciliation),
  ];
  handleLifecycleChange(appLifecycle.getState());

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelTimer?.();
  };
}
