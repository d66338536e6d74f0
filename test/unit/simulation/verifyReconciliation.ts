import { waitUntilIdle } from '~test/launchApp';

import { INVARIANTS } from './invariants';
import { recordReconciliation } from './model';

function listOutcomes({ services }, state) {
  const shieldState = services.blockEnforcer.isShieldActive() ? 'shielded' : 'open';
  return [
    `wake ${state.wakeEvents.at(-1)?.outcome}`,
    `night ${state.nightEvents.at(-1)?.outcome}`,
    `ledger ${state.earnLedger.at(-1)?.source}`,
    `delivery ${state.alarmDelivery}`,
    `${state.blockConfig.mode} ${shieldState}`,
    `storage ${state.hasUnsavedChanges ? 'unsaved' : 'saved'}`,
    ...state.alarms.map((alarm) => `refusal ${alarm.refusalReason}`),
    ...['alarms', 'blocker']
      .filter((step) => state.stepErrors[step])
      .map((step) => `${step} failed`),
  ];
}

/** Waits for the app. If it has reconciled since the last call, checks every invariant. */
export async function verifyReconciliation(simulation) {
  if (simulation.app === null) return;
  await waitUntilIdle(simulation.app);
  if (!simulation.hasUnverifiedReconciliation) return;
  simulation.hasUnverifiedReconciliation = false;
  simulation.reconciliationCount += 1;

  const state = simulation.app.store.getState();
  INVARIANTS.forEach((checkInvariant) => checkInvariant(simulation, state));
  recordReconciliation(simulation, state);
  listOutcomes(simulation, state).forEach((outcome) => simulation.outcomes.add(outcome));
}
