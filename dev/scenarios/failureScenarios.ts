import { FORMAT_VERSION, FORMAT_VERSION_KEY } from '~/state/storageCatalog';

import type { ScenarioGroup } from './scenario';
import { buildSampleDevice } from '../sampleData/sampleDevice';

export const FAILURE_SCENARIOS: ScenarioGroup = {
  schedulingRefused: {
    buildDevice: buildSampleDevice,
    configureFakes({ alarmScheduler }) {
      alarmScheduler.refusalReason = 'systemError';
    },
  },
  storageFull: {
    buildDevice: buildSampleDevice,
    configureFakes({ storage }) {
      storage.isWritable = false;
    },
  },
  storageCorruptRecord: {
    buildDevice: buildSampleDevice,
    configureFakes: ({ storage }) => storage.setItem('escapeUses', '[{"id":7}]'),
  },
  storageUnreadable: {
    buildDevice: buildSampleDevice,
    configureFakes({ storage }) {
      storage.isReadable = false;
    },
  },
  storageNewerFormat: {
    buildDevice: buildSampleDevice,
    configureFakes: ({ storage }) =>
      storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION + 1)),
  },
};
