import type { ScenarioGroup } from './scenario';

export const WIND_DOWN_SCENARIOS: ScenarioGroup = {};
