import PQueue from 'p-queue';

import type { Services } from '~/services/services';

import { type AppStore, createAppStore, type ReconcileStep } from './appStore';
import { createPersistence, type Persistence } from './persistence';

const STEP_TIMEOUT_MS = 10_000;

/** The first argument of every use case. There is one per process. */
export interface AppContext {
  services: Services;
  store: AppStore;
  persistence: Persistence;
  /** One serial queue per step, so that a slow framework delays only its own step. */
  queues: Record<ReconcileStep, PQueue>;
}

function createSerialQueue(): PQueue {
  return new PQueue({ concurrency: 1, timeout: STEP_TIMEOUT_MS });
}

/** Creates the store and loads it synchronously from `services.storage`. */
export function createAppContext(services: Services): AppContext {
  const store = createAppStore(services.locale.getSettings());
  const persistence = createPersistence(store, services.storage);
  persistence.syncStorage();
  const queues = {
    permissions: createSerialQueue(),
    alarms: createSerialQueue(),
    blocker: createSerialQueue(),
    windDown: createSerialQueue(),
  };
  return { services, store, persistence, queues };
}
