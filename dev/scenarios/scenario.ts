import type { FakeDeviceOptions, FakeServices } from '~test/fakes/fakeServices';

import type { Device } from '../device/device';

/** A named state that `?scenario=NAME` opens. */
export interface Scenario {
  buildDevice(): FakeDeviceOptions;
  /** Runs before the app launches. */
  configureFakes?(services: FakeServices): void;
  /** Runs after the app launches, and reaches the state as a user would (see userActions.ts). */
  runSteps?(device: Device): Promise<void>;
}

/** Scenarios by name. */
export type ScenarioGroup = Record<string, Scenario>;
