import type { ScenarioGroup } from './scenario';

export const ONBOARDING_SCENARIOS: ScenarioGroup = {};
