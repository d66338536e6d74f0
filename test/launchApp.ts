import { startReconciliation } from '~/features/reconcile/startReconciliation';
import type { Services } from '~/services/services';
import { type AppContext, createAppContext } from '~/state/appContext';

export interface RunningApp extends AppContext {
  /** Simulates a force-quit: no listener or timer of this process runs again. */
  terminate(): void;
}

/** Resolves once every queued reconciliation step has finished. */
export async function waitUntilIdle({ queues }: AppContext): Promise<void> {
  const stepQueues = Object.values(queues);
  do {
    await Promise.all(stepQueues.map((queue) => queue.onIdle()));
  } while (stepQueues.some((queue) => queue.pending > 0));
}

/** Starts the app without its UI. Call it again with the same `services` to simulate a relaunch. */
export async function launchApp(services: Services): Promise<RunningApp> {
  const context = createAppContext(services);
  const terminate = startReconciliation(context);
  await waitUntilIdle(context);
  return { ...context, terminate };
}
