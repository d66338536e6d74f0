import { buildPermissionStatuses } from '~test/fakes/fakePermissions';

import type { ScenarioGroup } from './scenario';
import { pressControl } from './userActions';
import {
  buildEmptyDevice,
  buildSampleDevice,
  SAMPLE_BLOCK_CONFIG,
} from '../sampleData/sampleDevice';

function openSettings(): Promise<void> {
  return pressControl('Settings');
}

function openEraseConfirmation(): Promise<void> {
  return pressControl('Settings', 'Erase all data');
}

export const SETTINGS_SCENARIOS: ScenarioGroup = {
  sources: { buildDevice: buildSampleDevice, runSteps: () => pressControl(/^Sources/) },
  sourceDetail: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl(/^Sources/, /Watson et al/),
  },
  settings: { buildDevice: buildSampleDevice, runSteps: openSettings },
  settingsPermissionsSkipped: { buildDevice: buildEmptyDevice, runSteps: openSettings },
  settingsPermissionsDenied: {
    buildDevice: () => buildSampleDevice({ permissions: buildPermissionStatuses('denied') }),
    runSteps: () => pressControl('Settings', 'Re-check permissions'),
  },
  settingsNotificationAlarms: {
    buildDevice: () => buildSampleDevice({ permissions: { alarms: 'unavailable' } }),
    runSteps: openSettings,
  },
  settingsStorageFull: {
    buildDevice: buildSampleDevice,
    configureFakes({ storage }) {
      storage.isWritable = false;
    },
    runSteps: openSettings,
  },
  eraseConfirmation: { buildDevice: buildSampleDevice, runSteps: openEraseConfirmation },
  eraseDuringHardBlock: {
    buildDevice: () =>
      buildSampleDevice({
        data: { blockConfig: { ...SAMPLE_BLOCK_CONFIG, mode: 'hard', windowStart: '21:00' } },
      }),
    runSteps: openEraseConfirmation,
  },
  eraseCancelled: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl('Settings', 'Erase all data', 'Cancel'),
  },
  eraseCompleted: {
    buildDevice: buildSampleDevice,
    runSteps: () => pressControl('Settings', 'Erase all data', 'Erase all'),
  },
  eraseFailed: {
    buildDevice: buildSampleDevice,
    async runSteps({ services }) {
      services.alarmScheduler.isFailing = true;
      await pressControl('Settings', 'Erase all data', 'Erase all');
    },
  },
};
