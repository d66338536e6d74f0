import { DEFAULT_BLOCK_CONFIG } from '~/domain/blockConfig';
import { MS_PER_MINUTE, MS_PER_SECOND, toDateTime } from '~/domain/time';
import { buildLedgerEntry } from '~test/builders/blockerBuilders';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import type { Scenario, ScenarioGroup } from './scenario';
import {
  advanceClock,
  findByLabel,
  performReps,
  pressControl,
  typeText,
  waitForRender,
} from './userActions';
import type { Device } from '../device/device';
import { APP_BATCH } from '../sampleData/sampleApps';
import {
  buildEmptyDevice,
  buildSampleDevice,
  SAMPLE_BLOCK_CONFIG,
} from '../sampleData/sampleDevice';
import { SAMPLE_NOW } from '../sampleData/sampleTime';

const TIME_IN_WINDOW = '2027-01-14T23:15:00';
const REASON = 'Need the address for tomorrow’s interview';

function buildDeviceWithBalance(minutes: number): FakeDeviceOptions {
  return buildSampleDevice({
    data: { earnLedger: [buildLedgerEntry(minutes, toDateTime(SAMPLE_NOW))] },
  });
}

function buildDeviceBeforeWindow(): FakeDeviceOptions {
  return buildSampleDevice({ data: { blockConfig: { ...SAMPLE_BLOCK_CONFIG, mode: 'hard' } } });
}

function buildDeviceInWindow(): FakeDeviceOptions {
  return { ...buildDeviceBeforeWindow(), now: TIME_IN_WINDOW };
}

/** Opens the Blocker tab, then presses each of `labels`. */
function buildBlockerScenario(
  buildDevice: Scenario['buildDevice'],
  ...labels: (string | RegExp)[]
): Scenario {
  return { buildDevice, runSteps: () => pressControl('Blocker', ...labels) };
}

async function holdEscapeHatch(device: Device, reason: string, seconds: number): Promise<void> {
  await pressControl('Blocker', 'Use escape hatch');
  await typeText('Reason', reason);
  const button = await findByLabel(/^Hold for/);
  button.dispatchEvent(new MouseEvent('mousedown', { bubbles: true, buttons: 1 }));
  await waitForRender();
  await advanceClock(device, seconds * MS_PER_SECOND);
}

async function completeEscape(device: Device, elapsedMinutes: number): Promise<void> {
  await holdEscapeHatch(device, REASON, 60);
  await pressControl('Done');
  await advanceClock(device, elapsedMinutes * MS_PER_MINUTE);
}

export const BLOCKER_SCENARIOS: ScenarioGroup = {
  blockerNoApps: buildBlockerScenario(() =>
    buildSampleDevice({ data: { blockConfig: DEFAULT_BLOCK_CONFIG } }),
  ),
  blockerPermissionNotAsked: buildBlockerScenario(buildEmptyDevice),
  blockerNotEnforced: buildBlockerScenario(() =>
    buildSampleDevice({ permissions: { screenTime: 'denied' } }),
  ),
  blockerEnforcementFailed: {
    ...buildBlockerScenario(buildSampleDevice),
    configureFakes({ blockEnforcer }) {
      blockEnforcer.isFailing = true;
    },
  },
  blockerPicker: buildBlockerScenario(buildSampleDevice, /^Choose apps/),
  blockerTooManyApps: buildBlockerScenario(
    buildSampleDevice,
    /^Choose apps/,
    APP_BATCH.name,
    'Save',
  ),

  earnOpen: buildBlockerScenario(buildSampleDevice),
  earnShielded: {
    buildDevice: buildSampleDevice,
    async runSteps({ services }) {
      await pressControl('Blocker');
      while (services.blockEnforcer.simulateUsageMinute()) await waitForRender();
    },
  },
  earnBalanceFull: buildBlockerScenario(() => buildDeviceWithBalance(180)),
  earnByWallClock: {
    buildDevice: buildSampleDevice,
    async runSteps({ services }) {
      await pressControl('Blocker');
      services.blockEnforcer.fireThresholdsEarly();
      await waitForRender();
      services.blockEnforcer.fireThresholdsEarly();
    },
  },
  earnMinutesEditor: buildBlockerScenario(buildSampleDevice, /^Per check-in/),
  earnMinutesInvalid: {
    buildDevice: buildSampleDevice,
    async runSteps() {
      await pressControl('Blocker', /^Per check-in/);
      await typeText('Minutes per check-in', '90');
    },
  },
  checkIn: buildBlockerScenario(buildSampleDevice, /^Check in for/),
  checkInNearLimit: buildBlockerScenario(() => buildDeviceWithBalance(174), /^Check in for/),
  checkInCredit: {
    buildDevice: buildSampleDevice,
    async runSteps(device) {
      await pressControl('Blocker', /^Check in for/, /^Start/);
      await performReps(device, 'squat', 15);
    },
  },

  hardBlockUpcoming: buildBlockerScenario(buildDeviceBeforeWindow),
  hardBlockActive: buildBlockerScenario(buildDeviceInWindow),
  hardBlockOnHome: { buildDevice: buildDeviceInWindow },
  hardBlockEditor: buildBlockerScenario(buildDeviceBeforeWindow, /^Block hours/),
  hardBlockEditorInvalid: buildBlockerScenario(
    buildDeviceBeforeWindow,
    /^Block hours/,
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Save',
  ),
  hardBlockConfirmation: buildBlockerScenario(
    () => buildSampleDevice({ now: TIME_IN_WINDOW }),
    'Hard Block',
    'Save',
  ),

  escapeHatch: buildBlockerScenario(buildDeviceInWindow, 'Use escape hatch'),
  escapeReasonTooShort: {
    buildDevice: buildDeviceInWindow,
    runSteps: (device) => holdEscapeHatch(device, 'Bored', 0),
  },
  escapeHolding: {
    buildDevice: buildDeviceInWindow,
    runSteps: (device) => holdEscapeHatch(device, REASON, 22),
  },
  escapeFailed: {
    buildDevice: buildDeviceInWindow,
    async runSteps(device) {
      await waitForRender();
      device.services.blockEnforcer.isFailing = true;
      await holdEscapeHatch(device, REASON, 60);
    },
  },
  escapeOpened: {
    buildDevice: buildDeviceInWindow,
    runSteps: (device) => holdEscapeHatch(device, REASON, 60),
  },
  escapeCountdown: {
    buildDevice: buildDeviceInWindow,
    runSteps: (device) => completeEscape(device, 2.5),
  },
  escapeUsed: {
    buildDevice: buildDeviceInWindow,
    runSteps: (device) => completeEscape(device, 35),
  },
  escapeRefused: {
    buildDevice: buildDeviceInWindow,
    async runSteps(device) {
      await completeEscape(device, 35);
      await pressControl(/^Escape hatch, Used/);
    },
  },
};
