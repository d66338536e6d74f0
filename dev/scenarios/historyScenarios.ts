import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import type { ScenarioGroup } from './scenario';
import { pressControl } from './userActions';
import { buildEmptyDevice, buildSampleDevice, buildWornDevice } from '../sampleData/sampleDevice';
import { buildExtremeDevice, buildTenYearDevice } from '../sampleData/sampleExtremes';
import { buildSampleHistory } from '../sampleData/sampleHistory';

function buildFirstDayDevice(): FakeDeviceOptions {
  const history = buildSampleHistory({ dayCount: 1, skippedDaysAgo: [], missedDaysAgo: [] });
  return buildSampleDevice({ data: history });
}

function openHistory(): Promise<void> {
  return pressControl('History');
}

export const HISTORY_SCENARIOS: ScenarioGroup = {
  historyEmpty: { buildDevice: buildEmptyDevice, runSteps: openHistory },
  historyFirstDay: { buildDevice: buildFirstDayDevice, runSteps: openHistory },
  historySharp: { buildDevice: buildSampleDevice, runSteps: openHistory },
  historyWorn: { buildDevice: buildWornDevice, runSteps: openHistory },
  history24Hour: {
    buildDevice: () => buildSampleDevice({ locale: { is24HourClock: true } }),
    runSteps: openHistory,
  },
  historyExtremes: { buildDevice: buildExtremeDevice, runSteps: openHistory },
  historyTenYears: { buildDevice: buildTenYearDevice, runSteps: openHistory },
  historyDay: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl('History', /^Yesterday\./),
  },
  historyDaySkipped: {
    buildDevice: buildWornDevice,
    runSteps: () => pressControl('History', /^Yesterday\./),
  },
  historyDayExtremes: {
    buildDevice: buildExtremeDevice,
    runSteps: () => pressControl('History', /^Today\./),
  },
};
