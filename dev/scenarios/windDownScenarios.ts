import { MS_PER_MINUTE } from '~/domain/time';
import type { WindDown } from '~/domain/windDown';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import type { Scenario, ScenarioGroup } from './scenario';
import { advanceClock, findByLabel, pressControl, typeText } from './userActions';
import type { Device } from '../device/device';
import { BEDSIDE_CODE, OTHER_CODE } from '../sampleData/sampleCodes';
import { buildEmptyDevice, buildSampleDevice, SAMPLE_WIND_DOWN } from '../sampleData/sampleDevice';

const NEXT_NOON = '2027-01-15T12:00:00';
const FACE_DOWN_PROOF: Partial<WindDown> = { proofMethod: 'faceDown' };
const CODE_PROOF: Partial<WindDown> = { proofMethod: 'code', codePayload: BEDSIDE_CODE };
const LONGEST_ROUTINE: Partial<WindDown> = {
  steps: [
    { text: 'Make tomorrow’s lunch, water the plants and lock every door!', minutes: 60 },
    ...SAMPLE_WIND_DOWN.steps,
    { text: 'Read a chapter', minutes: 20 },
  ],
};

/** Opens the Wind-down tab of the sample device with `changes` applied, then runs `runSteps`. */
function buildWindDownScenario(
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
  windDownTonight: buildWindDownScenario({}),
  windDownInProgress: buildWindDownScenario({}, async (device) => {
    await reachSecondStep(device);
    await pressControl('Close');
  }),
  windDownDone: buildWindDownScenario({}, async (device) => {
    await completeWithCharger(device);
    await pressControl('Done');
  }),
  windDownMissed: buildWindDownScenario({}, undefined, { now: NEXT_NOON, data: { alarms: [] } }),
  windDownOff: buildWindDownScenario({ enabled: false }),
  windDownNoReminder: buildWindDownScenario(LONGEST_ROUTINE, undefined, {
    permissions: { notifications: 'denied' },
  }),
  windDownSetupNew: {
    buildDevice: buildEmptyDevice,
    runSteps: () => pressControl('Wind-down', 'Set up wind-down'),
  },
  windDownSetupStep: buildWindDownScenario({}, () => pressControl('Edit wind-down', /^Step 2/)),
  windDownSetupInvalid: buildWindDownScenario({}, async () => {
    await pressControl('Edit wind-down', 'Add a step');
    await typeText('Minutes', '90');
    await pressControl('Save', 'Move step up');
  }),
  windDownSetupFull: buildWindDownScenario(LONGEST_ROUTINE, () =>
    pressControl('Edit wind-down', 'Add a step', 'Charger'),
  ),
  windDownSetupNoCode: buildWindDownScenario({}, async () => {
    await pressControl('Edit wind-down', 'Code', 'Save');
    (await findByLabel(/^Register a code/)).scrollIntoView({ block: 'center' });
  }),
  codeRegistration: buildWindDownScenario({}, openCodeRegistration),
  codeRegistrationTimeout: buildWindDownScenario({}, async (device) => {
    await openCodeRegistration();
    await advanceClock(device, 8000);
  }),
  windDownStep: buildWindDownScenario({}, reachSecondStep),
  windDownPractice: buildWindDownScenario(
    LONGEST_ROUTINE,
    () => pressControl('Try a practice run'),
    {
      now: NEXT_NOON,
      data: { alarms: [] },
    },
  ),
  windDownAbandoned: buildWindDownScenario({}, async ({ services }) => {
    await reachProof();
    services.clock.jumpTo('2027-01-15T05:00:00');
  }),
  proofCharger: buildWindDownScenario({}, reachProof),
  proofChargerTimeout: buildWindDownScenario({}, async (device) => {
    await reachProof();
    await advanceClock(device, MS_PER_MINUTE);
  }),
  proofFaceDown: buildWindDownScenario(FACE_DOWN_PROOF, reachProof),
  proofFaceDownCounting: buildWindDownScenario(FACE_DOWN_PROOF, layFaceDown),
  proofFaceDownLifted: buildWindDownScenario(FACE_DOWN_PROOF, async (device) => {
    await layFaceDown(device);
    device.scene.liftPhone();
    await advanceClock(device, 500);
  }),
  proofNoSensor: buildWindDownScenario(FACE_DOWN_PROOF, reachProof, {
    permissions: { motion: 'unavailable' },
  }),
  proofCode: buildWindDownScenario(CODE_PROOF, reachProof),
  proofWrongCode: buildWindDownScenario(CODE_PROOF, async (device) => {
    await reachProof();
    device.scene.setCodeInView(OTHER_CODE);
    await advanceClock(device, 500);
    await pressControl('Code not here?');
  }),
  proofCameraDenied: buildWindDownScenario(CODE_PROOF, reachProof, {
    permissions: { camera: 'denied' },
  }),
  goodNight: buildWindDownScenario({}, completeWithCharger),
  goodNightNoAlarm: buildWindDownScenario({}, completeWithCharger, { data: { alarms: [] } }),
  goodNightAlarmIssue: buildWindDownScenario({}, completeWithCharger, {
    permissions: { alarms: 'denied', notifications: 'denied' },
  }),
};
