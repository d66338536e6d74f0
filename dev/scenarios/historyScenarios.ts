import type { ScenarioGroup } from './scenario';

export const HISTORY_SCENARIOS: ScenarioGroup = {};
