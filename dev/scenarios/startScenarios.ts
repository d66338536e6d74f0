import { buildPermissionStatuses } from '~test/fakes/fakePermissions';

import type { Scenario, ScenarioGroup } from './scenario';
import { buildSampleDevice } from '../sampleData/sampleDevice';
import { SAMPLE_NOW } from '../sampleData/sampleTime';

export const FRESH_INSTALL: Scenario = {
  buildDevice: () => ({ now: SAMPLE_NOW, permissions: buildPermissionStatuses('undetermined') }),
};

export const START_SCENARIOS: ScenarioGroup = {
  freshInstall: FRESH_INSTALL,
  fourteenDayHistory: { buildDevice: buildSampleDevice },
};
