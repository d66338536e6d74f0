import type { Scenario } from './scenario';
import { waitForRender } from './userActions';
import type { Device } from '../device/device';

/** Runs the steps of `scenario` once, then sets `data-scenario="ready"` on the document body. */
export async function runScenario(scenario: Scenario, device: Device): Promise<void> {
  const { dataset } = document.body;
  if (dataset.scenario !== undefined) return;
  dataset.scenario = 'running';
  await waitForRender();
  await scenario.runSteps?.(device);
  dataset.scenario = 'ready';
}
