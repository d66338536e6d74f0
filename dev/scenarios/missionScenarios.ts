import type { Alarm } from '~/domain/alarm';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import type { ScenarioGroup } from './scenario';
import { advanceClock, performReps, pressControl, waitForSensors } from './userActions';
import type { Device } from '../device/device';
import { ringNextAlarm } from '../device/deviceActions';
import { buildSampleAlarm, LONGEST_LABEL } from '../sampleData/sampleAlarms';
import { buildSampleDevice } from '../sampleData/sampleDevice';

function buildRingingDevice(
  alarm: Partial<Alarm> = {},
  options: FakeDeviceOptions = {},
): FakeDeviceOptions {
  return buildSampleDevice({
    ...options,
    now: '2027-01-15T07:01:00',
    data: { alarms: [buildSampleAlarm(alarm)] },
  });
}

async function waitUntilStalled(device: Device): Promise<void> {
  await waitForSensors(device);
  await advanceClock(device, 120_000);
}

export const MISSION_SCENARIOS: ScenarioGroup = {
  alarmRinging: { buildDevice: buildRingingDevice },
  alarmOnLockScreen: {
    buildDevice: buildSampleDevice,
    runSteps: (device) => ringNextAlarm(device, { isLocked: true }),
  },
  missionSquats: {
    buildDevice: buildRingingDevice,
    runSteps: (device) => performReps(device, 'squat', 7),
  },
  missionJumpingJacks: {
    buildDevice: () =>
      buildRingingDevice({ missionType: 'jumpingJack', repTarget: 50, label: LONGEST_LABEL }),
    runSteps: (device) => performReps(device, 'jumpingJack', 48),
  },
  missionPushUpCoaching: { buildDevice: () => buildRingingDevice({ missionType: 'pushUp' }) },
  missionPushUps: {
    buildDevice: () => buildRingingDevice({ missionType: 'pushUp' }),
    runSteps: (device) => performReps(device, 'pushUp', 4),
  },
  missionTooShallow: {
    buildDevice: buildRingingDevice,
    runSteps: (device) => performReps(device, 'squat', 3, { isShallow: true }),
  },
  missionTooGentle: {
    buildDevice: buildRingingDevice,
    async runSteps(device) {
      device.scene.setPhonePlacement('handheld');
      await performReps(device, 'squat', 6, { isShallow: true });
    },
  },
  missionStalled: { buildDevice: buildRingingDevice, runSteps: waitUntilStalled },
  missionSwitcher: {
    buildDevice: buildRingingDevice,
    async runSteps(device) {
      await waitUntilStalled(device);
      await pressControl('Try another mission');
    },
  },
  missionWithoutMotion: {
    buildDevice: () => buildRingingDevice({}, { permissions: { motion: 'denied' } }),
    async runSteps(device) {
      device.scene.setSubject('person');
      await advanceClock(device, 22_000);
    },
  },
  missionWithoutCamera: {
    buildDevice: () => buildRingingDevice({}, { permissions: { camera: 'denied' } }),
  },
  missionWater: {
    buildDevice: () => buildRingingDevice({ missionType: 'waterPhoto' }),
    runSteps: async ({ scene }) => scene.setSubject('glass'),
  },
  missionWaterRejected: {
    buildDevice: () => buildRingingDevice({ missionType: 'waterPhoto' }),
    runSteps: () => pressControl('Take photo', 'Take photo', 'Take photo'),
  },
  missionSuccess: {
    buildDevice: buildRingingDevice,
    runSteps: (device) => performReps(device, 'squat', 15),
  },
  missionSkipped: { buildDevice: () => buildSampleDevice({ now: '2027-01-15T08:01:00' }) },
  practice: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl('Alarms', /^Long run/, 'Try this mission'),
  },
  practiceDone: {
    buildDevice: buildSampleDevice,
    async runSteps(device) {
      await pressControl('Alarms', /^Work/, 'Try this mission');
      await performReps(device, 'squat', 15);
    },
  },
};
