import { createAppContext } from '~/state/appContext';
import type { FakeClock } from '~test/fakes/fakeClock';
import { createFakeScene } from '~test/fakes/fakeScene';
import { createFakeServices, type FakeServices } from '~test/fakes/fakeServices';

import type { Device } from './device';
import { restoreDeviceSnapshot, saveDeviceSnapshot } from './deviceSnapshot';
import type { Scenario } from '../scenarios/scenario';
import { FRESH_INSTALL } from '../scenarios/startScenarios';

const TICK_INTERVAL_MS = 16;

function runClockInRealTime(clock: FakeClock): void {
  let lastTickMs = Math.floor(performance.now());
  setInterval(() => {
    const nowMs = Math.floor(performance.now());
    clock.advanceBy(nowMs - lastTickMs);
    lastTickMs = nowMs;
  }, TICK_INTERVAL_MS);
}

function createScenarioServices(scenario: Scenario): FakeServices {
  const services = createFakeServices(scenario.buildDevice());
  scenario.configureFakes?.(services);
  return services;
}

/** Starts the device in `scenario`. Without one, resumes the last page load or a fresh install. */
export function startDevice(scenario: Scenario | null): Device {
  const restoredServices = scenario === null ? restoreDeviceSnapshot() : null;
  const services = restoredServices ?? createScenarioServices(scenario ?? FRESH_INSTALL);
  runClockInRealTime(services.clock);
  window.addEventListener('pagehide', () => saveDeviceSnapshot(services));
  return { services, scene: createFakeScene(services), context: createAppContext(services) };
}
