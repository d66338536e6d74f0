import type { ScenarioGroup } from './scenario';

export const SETTINGS_SCENARIOS: ScenarioGroup = {};
