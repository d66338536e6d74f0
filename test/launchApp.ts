import { startReconciliation } from '~/features/reconcile/startReconciliation';
import type { Services } from '~/services/services';
import { type AppContext, createAppContext } from '~/state/appContext';

import type { FakeServices } from './fakes/fakeServices';

export interface RunningApp<AppServices extends Services = Services> extends AppContext {
  services: AppServices;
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
export async function launchApp<AppServices extends Services>(
  services: AppServices,
): Promise<RunningApp<AppServices>> {
  const context = createAppContext(services);
  const terminate = startReconciliation(context);
  await waitUntilIdle(context);
  return { ...context, services, terminate };
}

/** Moves the clock to `time` with the app running, and waits for its reconciliation. */
export async function advanceTo(app: RunningApp<FakeServices>, time: Date | string): Promise<void> {
  app.services.clock.jumpTo(time);
  await waitUntilIdle(app);
}

/** Terminates `app`, moves the clock to `time`, and launches a new process. */
export function relaunchAt(
  app: RunningApp<FakeServices>,
  time: Date | string,
): Promise<RunningApp<FakeServices>> {
  app.terminate();
  app.services.clock.jumpTo(time);
  return launchApp(app.services);
}
