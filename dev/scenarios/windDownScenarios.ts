import { MS_PER_MINUTE } from '~/domain/time';
import type { WindDown } from '~/domain/windDown';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import type { Scenario, ScenarioGroup } from './scenario';
import { advanceClock, findByLabel, pressControl, typeText } from './userActions';
import type { Device } from '../device/device';
import { BEDSIDE_CODE, OTHER_CODE } from '../sampleData/sampleCodes';
import { buildEmptyDevice, buildSampleDevice, SAMPLE_WIND_DOWN } from '../sampleData/sampleDevice';

const NEXT_NOON = '2027-01-15T12:00:00';
const FACE_DOWN: Partial<WindDown> = { proofMethod: 'faceDown' };
const CODE: Partial<WindDown> = { proofMethod: 'code', codePayload: BEDSIDE_CODE };
const LONGEST_ROUTINE: Partial<WindDown> = {
  steps: [
    { text: 'Make tomorrow’s lunch, water the plants and lock every door!', minutes: 60 },
    ...SAMPLE_WIND_DOWN.steps,
    { text: 'Read a chapter', minutes: 20 },
  ],
};

/** Opens the Wind-down tab of the sample device with `changes` applied, then runs `runSteps`. */
function buildScenario(
  changes: Partial<WindDown>,
  runSteps?: Scenario['runSteps'],
  options: FakeDeviceOptions = {},
): Scenario {
  const data = { windDown: { ...SAMPLE_WIND_DOWN, ...changes }, ...options.data };
  return {
    buildDevice: () => buildSampleDevice({ ...options, data }),
    async runSteps(device) {
      await pressControl('Wind-down');
      await runSteps?.(device);
    },
  };
}

async function reachSecondStep(device: Device): Promise<void> {
  await pressControl('Start wind-down', 'Next step');
  await advanceClock(device, 95_000);
}

function reachProof(): Promise<void> {
  return pressControl('Start wind-down', ...SAMPLE_WIND_DOWN.steps.map(() => 'Next step'));
}

async function layFaceDown(device: Device): Promise<void> {
  await reachProof();
  device.scene.layFaceDown();
  await advanceClock(device, 1500);
}

async function completeWithCharger({ services }: Device): Promise<void> {
  services.battery.setPluggedIn(true);
  await reachProof();
  await findByLabel('Done');
}

function openCodeRegistration(): Promise<void> {
  return pressControl('Edit wind-down', 'Code', /^Register a code/);
}

export const WIND_DOWN_SCENARIOS: ScenarioGroup = {
  windDownEmpty: { buildDevice: buildEmptyDevice, runSteps: () => pressControl('Wind-down') },
  windDownTonight: buildScenario({}),
  windDownInProgress: buildScenario({}, async (device) => {
    await reachSecondStep(device);
    await pressControl('Close');
  }),
  windDownDone: buildScenario({}, async (device) => {
    await completeWithCharger(device);
    await pressControl('Done');
  }),
  windDownMissed: buildScenario({}, undefined, { now: NEXT_NOON, data: { alarms: [] } }),
  windDownOff: buildScenario({ enabled: false }),
  windDownNoReminder: buildScenario(LONGEST_ROUTINE, undefined, {
    permissions: { notifications: 'denied' },
  }),
  windDownSetupNew: {
    buildDevice: buildEmptyDevice,
    runSteps: () => pressControl('Wind-down', 'Set up wind-down'),
  },
  windDownSetupStep: buildScenario({}, () => pressControl('Edit wind-down', /^Step 2/)),
  windDownSetupInvalid: buildScenario({}, async () => {
    await pressControl('Edit wind-down', 'Add a step');
    await typeText('Minutes', '90');
    await pressControl('Save', 'Move step up');
  }),
  windDownSetupFull: buildScenario(LONGEST_ROUTINE, () =>
    pressControl('Edit wind-down', 'Add a step', 'Charger'),
  ),
  windDownSetupNoCode: buildScenario({}, async () => {
    await pressControl('Edit wind-down', 'Code', 'Save');
    (await findByLabel(/^Register a code/)).scrollIntoView({ block: 'center' });
  }),
  codeRegistration: buildScenario({}, openCodeRegistration),
  codeRegistrationTimeout: buildScenario({}, async (device) => {
    await openCodeRegistration();
    await advanceClock(device, 8000);
  }),
  windDownStep: buildScenario({}, reachSecondStep),
  windDownPractice: buildScenario(LONGEST_ROUTINE, () => pressControl('Try a practice run'), {
    now: NEXT_NOON,
    data: { alarms: [] },
  }),
  windDownAbandoned: buildScenario({}, async ({ services }) => {
    await reachProof();
    services.clock.jumpTo('2027-01-15T05:00:00');
  }),
  proofCharger: buildScenario({}, reachProof),
  proofChargerTimeout: buildScenario({}, async (device) => {
    await reachProof();
    await advanceClock(device, MS_PER_MINUTE);
  }),
  proofFaceDown: buildScenario(FACE_DOWN, reachProof),
  proofFaceDownCounting: buildScenario(FACE_DOWN, layFaceDown),
  proofFaceDownLifted: buildScenario(FACE_DOWN, async (device) => {
    await layFaceDown(device);
    device.scene.liftPhone();
    await advanceClock(device, 500);
  }),
  proofNoSensor: buildScenario(FACE_DOWN, reachProof, { permissions: { motion: 'unavailable' } }),
  proofCode: buildScenario(CODE, reachProof),
  proofWrongCode: buildScenario(CODE, async (device) => {
    await reachProof();
    device.scene.setCodeInView(OTHER_CODE);
    await advanceClock(device, 500);
    await pressControl('Code not here?');
  }),
  proofCameraDenied: buildScenario(CODE, reachProof, { permissions: { camera: 'denied' } }),
  goodNight: buildScenario({}, completeWithCharger),
  goodNightNoAlarm: buildScenario({}, completeWithCharger, { data: { alarms: [] } }),
  goodNightAlarmIssue: buildScenario({}, completeWithCharger, {
    permissions: { alarms: 'denied', notifications: 'denied' },
  }),
};
