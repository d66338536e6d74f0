import { reconcileState } from '~/features/reconcile/reconcileState';
import { launchApp } from '~test/launchApp';

import { recordLostWrites } from './model';
import { verifyReconciliation } from './verifyReconciliation';

async function startProcess(simulation) {
  simulation.app = await launchApp(simulation.services);
  simulation.hasUnverifiedReconciliation = true;
  // Only reconcileState adds to this queue.
  simulation.app.queues.windDown.on('add', () => {
    simulation.hasUnverifiedReconciliation = true;
  });
}

function setLifecycleState({ services }, state) {
  if (services.appLifecycle.getState() !== state) services.appLifecycle.setState(state);
}

export async function openApp(simulation) {
  setLifecycleState(simulation, 'active');
  if (simulation.app === null) await startProcess(simulation);
  await verifyReconciliation(simulation);
}

export async function leaveApp(simulation) {
  setLifecycleState(simulation, 'background');
  await verifyReconciliation(simulation);
}

export function terminateApp(simulation) {
  if (simulation.app?.store.getState().hasUnsavedChanges) recordLostWrites(simulation.model);
  simulation.app?.terminate();
  simulation.app = null;
  setLifecycleState(simulation, 'background');
}

function runBackgroundTask(simulation) {
  return simulation.app === null ? startProcess(simulation) : reconcileState(simulation.app);
}

export const lifecycleHandlers = { openApp, leaveApp, terminateApp, runBackgroundTask };
