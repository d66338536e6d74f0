import { DEFAULT_BLOCK_CONFIG, type BlockConfig } from '~/domain/blockConfig';
import { toDateTime } from '~/domain/time';
import type { WindDown } from '~/domain/windDown';
import { DEFAULT_WIND_DOWN_SETTINGS } from '~/features/windDown/setup/windDownDraft';
import { buildPermissionStatuses } from '~test/fakes/fakePermissions';
import type { FakeDeviceOptions } from '~test/fakes/fakeServices';

import { SAMPLE_ALARMS } from './sampleAlarms';
import { buildSampleHistory } from './sampleHistory';
import { SAMPLE_NOW } from './sampleTime';

export const SAMPLE_BLOCK_CONFIG: BlockConfig = {
  ...DEFAULT_BLOCK_CONFIG,
  selectionToken: 'sample',
  appCount: 6,
  categoryCount: 1,
};

export const SAMPLE_WIND_DOWN: WindDown = {
  ...DEFAULT_WIND_DOWN_SETTINGS,
  activeSince: toDateTime(SAMPLE_NOW),
};

/**
 * A phone after 14 days of use, with every permission granted. `options.data` replaces whole keys.
 */
export function buildSampleDevice(options: FakeDeviceOptions = {}): FakeDeviceOptions {
  return {
    now: SAMPLE_NOW,
    ...options,
    data: {
      hasCompletedOnboarding: true,
      alarms: SAMPLE_ALARMS,
      blockConfig: SAMPLE_BLOCK_CONFIG,
      windDown: SAMPLE_WIND_DOWN,
      ...buildSampleHistory({ dayCount: 14, skippedDaysAgo: [], missedDaysAgo: [5, 11] }),
      reportedSkipId:
        options.data?.wakeEvents?.findLast((event) => event.outcome === 'skipped')?.id ?? null,
      ...options.data,
    },
  };
}

/** The sample phone after a week with 5 of 12 events completed. */
export function buildWornDevice(): FakeDeviceOptions {
  return buildSampleDevice({
    data: buildSampleHistory({
      dayCount: 14,
      skippedDaysAgo: [0, 1, 3],
      missedDaysAgo: [1, 2, 4, 5],
    }),
  });
}

/** A phone just past onboarding, with every permission skipped. */
export function buildEmptyDevice(): FakeDeviceOptions {
  return {
    now: SAMPLE_NOW,
    permissions: buildPermissionStatuses('undetermined'),
    data: { hasCompletedOnboarding: true },
  };
}
