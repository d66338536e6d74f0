import { MAX_ALARM_COUNT } from '~/domain/alarm';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import type { ScenarioGroup } from './scenario';
import { pressControl, typeText } from './userActions';
import { buildSampleAlarm, LONGEST_LABEL } from '../sampleData/sampleAlarms';
import { buildEmptyDevice, buildSampleDevice } from '../sampleData/sampleDevice';

function buildDeviceAtAlarmLimit(): FakeDeviceOptions {
  const alarms = Array.from({ length: MAX_ALARM_COUNT }, (_, index) =>
    buildSampleAlarm({
      id: `alarm-${index}`,
      time: `10:${10 + index * 2}`,
      weekdays: [0, 1, 2, 4, 5, 6],
      missionType: 'jumpingJack',
      repTarget: 50,
      label: LONGEST_LABEL,
    }),
  );
  return buildSampleDevice({ data: { alarms } });
}

function openAlarms(): Promise<void> {
  return pressControl('Alarms');
}

export const ALARM_SCENARIOS: ScenarioGroup = {
  alarmsEmpty: { buildDevice: buildEmptyDevice, runSteps: openAlarms },
  alarmList: { buildDevice: buildSampleDevice, runSteps: openAlarms },
  alarmList24Hour: {
    buildDevice: () => buildSampleDevice({ locale: { is24HourClock: true, firstWeekday: 0 } }),
    runSteps: openAlarms,
  },
  alarmListFull: { buildDevice: buildDeviceAtAlarmLimit, runSteps: openAlarms },
  alarmsNotScheduled: {
    buildDevice: () =>
      buildSampleDevice({ permissions: { alarms: 'denied', notifications: 'denied' } }),
    runSteps: openAlarms,
  },
  alarmsAsNotifications: {
    buildDevice: () => buildSampleDevice({ permissions: { alarms: 'unavailable' } }),
    runSteps: openAlarms,
  },
  alarmEditorNew: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl('Alarms', 'Add alarm'),
  },
  alarmEditorSounds: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl('Alarms', /^Slow Sunday/, /^Sound/),
  },
  alarmEditorInvalid: {
    buildDevice: buildSampleDevice,
    async runSteps() {
      await pressControl('Alarms', /^Work/);
      await typeText('Rep target', '75');
      await typeText('Label', `${LONGEST_LABEL} again`);
      await pressControl('Save');
    },
  },
  alarmEditorAtLimit: {
    buildDevice: buildDeviceAtAlarmLimit,
    runSteps: () => pressControl('Alarms', 'Add alarm'),
  },
  alarmDeleteConfirmation: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl('Alarms', /^Work/, 'Delete alarm'),
  },
};
