import type { ScenarioGroup } from './scenario';

export const HOME_SCENARIOS: ScenarioGroup = {};
