import type { ScenarioGroup } from './scenario';

export const BLOCKER_SCENARIOS: ScenarioGroup = {};
