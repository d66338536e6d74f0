import type { PermissionStatuses } from '~/domain/permission';

import type { Scenario, ScenarioGroup } from './scenario';
import { FRESH_INSTALL } from './startScenarios';
import { pressControl } from './userActions';

const CAMERA_STEP_PATH = ['Continue', 'Continue', 'Continue'];
const MOTION_STEP_PATH = [...CAMERA_STEP_PATH, 'Skip for now'];
const ALARMS_STEP_PATH = [...MOTION_STEP_PATH, 'Skip for now'];
const SCREEN_TIME_STEP_PATH = [...ALARMS_STEP_PATH, 'Skip for now'];

/** Presses the controls with `labels` on a fresh install that has `statuses`. */
function buildOnboardingScenario(
  labels: string[],
  statuses: Partial<PermissionStatuses> = {},
): Scenario {
  return {
    ...FRESH_INSTALL,
    configureFakes: ({ permissions }) => Object.assign(permissions.statuses, statuses),
    runSteps: () => pressControl(...labels),
  };
}

export const ONBOARDING_SCENARIOS: ScenarioGroup = {
  onboardingDay: buildOnboardingScenario(['Continue']),
  onboardingNight: buildOnboardingScenario(['Continue', 'Continue']),
  onboardingCamera: buildOnboardingScenario(CAMERA_STEP_PATH),
  onboardingCameraAllowed: buildOnboardingScenario([...CAMERA_STEP_PATH, 'Allow camera']),
  onboardingCameraDenied: buildOnboardingScenario(CAMERA_STEP_PATH, { camera: 'denied' }),
  onboardingMotion: buildOnboardingScenario(MOTION_STEP_PATH),
  onboardingAlarms: buildOnboardingScenario(ALARMS_STEP_PATH),
  onboardingAlarmsDenied: buildOnboardingScenario(ALARMS_STEP_PATH, {
    alarms: 'denied',
    notifications: 'denied',
  }),
  onboardingAlarmsUnavailable: buildOnboardingScenario(ALARMS_STEP_PATH, {
    alarms: 'unavailable',
    notifications: 'granted',
  }),
  onboardingScreenTime: buildOnboardingScenario(SCREEN_TIME_STEP_PATH),
};
