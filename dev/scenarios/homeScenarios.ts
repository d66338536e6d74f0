import type { ScenarioGroup } from './scenario';
import { buildEmptyDevice, buildSampleDevice, buildWornDevice } from '../sampleData/sampleDevice';
import { buildExtremeDevice, buildTenYearDevice } from '../sampleData/sampleExtremes';
import { buildSampleHistory } from '../sampleData/sampleHistory';

export const HOME_SCENARIOS: ScenarioGroup = {
  homeEmpty: { buildDevice: buildEmptyDevice },
  homeSteady: {
    buildDevice: () =>
      buildSampleDevice({
        data: buildSampleHistory({ dayCount: 14, skippedDaysAgo: [3], missedDaysAgo: [1, 5] }),
      }),
  },
  homeWorn: { buildDevice: buildWornDevice },
  home24Hour: {
    buildDevice: () => buildSampleDevice({ locale: { is24HourClock: true } }),
  },
  homeExtremes: { buildDevice: buildExtremeDevice },
  homeTenYears: { buildDevice: buildTenYearDevice },
};
