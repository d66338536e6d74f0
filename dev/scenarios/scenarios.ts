import { ALARM_SCENARIOS } from './alarmScenarios';
import { BLOCKER_SCENARIOS } from './blockerScenarios';
import { FAILURE_SCENARIOS } from './failureScenarios';
import { HISTORY_SCENARIOS } from './historyScenarios';
import { HOME_SCENARIOS } from './homeScenarios';
import { MISSION_SCENARIOS } from './missionScenarios';
import { ONBOARDING_SCENARIOS } from './onboardingScenarios';
import type { Scenario, ScenarioGroup } from './scenario';
import { SETTINGS_SCENARIOS } from './settingsScenarios';
import { START_SCENARIOS } from './startScenarios';
import { WIND_DOWN_SCENARIOS } from './windDownScenarios';

export const SCENARIO_GROUPS: Record<string, ScenarioGroup> = {
  'Start from': START_SCENARIOS,
  Onboarding: ONBOARDING_SCENARIOS,
  Home: HOME_SCENARIOS,
  Alarms: ALARM_SCENARIOS,
  Missions: MISSION_SCENARIOS,
  Blocker: BLOCKER_SCENARIOS,
  'Wind-down': WIND_DOWN_SCENARIOS,
  History: HISTORY_SCENARIOS,
  'Sources and Settings': SETTINGS_SCENARIOS,
  Failures: FAILURE_SCENARIOS,
};

export const SCENARIOS = new Map(
  Object.values(SCENARIO_GROUPS).flatMap((group) => Object.entries(group)),
);

/**
 * Returns the scenario that the URL names, and removes the name so that a reload keeps the data.
 */
export function takeScenarioFromUrl(): Scenario | null {
  const name = new URLSearchParams(window.location.search).get('scenario');
  if (name === null) return null;
  const scenario = SCENARIOS.get(name);
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${[...SCENARIOS.keys()].join(', ')}`,
    );
  }
  window.history.replaceState(null, '', window.location.pathname);
  return scenario;
}
