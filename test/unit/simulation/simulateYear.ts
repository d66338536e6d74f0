import { createFakeServices } from '~test/fakes/fakeServices';
import { TIME_ZONES } from '~test/timeZone';
import { DAY_MS } from '~test/unit/referenceRules';

import { faultHandlers } from './faultHandlers';
import { generateEvents } from './generateEvents';
import { lifecycleHandlers, terminateApp } from './lifecycleHandlers';
import { createModel } from './model';
import { setDeviceTimeZone, timeHandlers } from './timeHandlers';
import { userHandlers } from './userHandlers';
import { verifyReconciliation } from './verifyReconciliation';

const REPORTED_EVENT_COUNT = 20;

export const YEAR_MS = 365 * DAY_MS;
export const EVENT_HANDLERS = {
  ...timeHandlers,
  ...lifecycleHandlers,
  ...userHandlers,
  ...faultHandlers,
};

function describeFailure(seed, { log }, error) {
  const lines = log
    .slice(-REPORTED_EVENT_COUNT)
    .map(({ time, event }) => `${time.toISOString()} ${JSON.stringify(event)}`);
  return [
    `SIMULATION_SEEDS=${seed} failed at event ${log.length}: ${error.message}`,
    ...lines,
  ].join('\n');
}

function summarizeSimulation({ model, log, reconciliationCount, outcomes }) {
  const eventKinds = new Set(log.map(({ event }) => event.kind));
  return {
    elapsedMs: model.elapsedMs,
    eventCount: log.length,
    reconciliationCount,
    eventKinds,
    outcomes,
  };
}

/** Applies the events of `seed` to a new install for YEAR_MS. Rejects if an invariant fails. */
export async function simulateYear(seed) {
  const simulation = {
    services: createFakeServices({ now: '2027-01-11T06:00:00Z' }),
    /** Null while the process is not running. */
    app: null,
    model: createModel(),
    hasBlockerFault: false,
    hasUnverifiedReconciliation: false,
    reconciliationCount: 0,
    outcomes: new Set(),
    log: [],
  };
  setDeviceTimeZone(simulation.services, TIME_ZONES[seed % TIME_ZONES.length]);
  terminateApp(simulation);

  for (const event of generateEvents(seed)) {
    if (simulation.model.elapsedMs >= YEAR_MS) break;
    simulation.log.push({ time: simulation.services.clock.getNow(), event });
    try {
      await EVENT_HANDLERS[event.kind](simulation, event);
      await verifyReconciliation(simulation);
    } catch (error) {
      throw new Error(describeFailure(seed, simulation, error), { cause: error });
    }
  }
  return summarizeSimulation(simulation);
}
