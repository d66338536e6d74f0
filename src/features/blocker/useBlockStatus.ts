import { addMinutes } from 'date-fns/addMinutes';
import { useShallow } from 'zustand/react/shallow';

import { getBlockState } from '~/domain/blockState';
import { ESCAPE_MINUTES } from '~/domain/escapeUse';
import { MS_PER_MINUTE, MS_PER_SECOND } from '~/domain/time';
import { useAppStore } from '~/hooks/useAppStore';
import { useNow } from '~/hooks/useNow';

import { selectBlockRecords, selectEnforcement } from './blockerSelectors';
import type { BlockStatus } from './blockStatusPresentation';

/** Returns the current status. Updates each minute, and each second during an escape. */
export function useBlockStatus(): BlockStatus {
  const records = useAppStore(useShallow(selectBlockRecords));
  const usageSession = useAppStore((state) => state.usageSession);
  const enforcement = useAppStore(selectEnforcement);
  const { is24HourClock } = useAppStore((state) => state.localeSettings);
  const currentMinute = useNow();
  const lastEscapeUse = records.escapeUses.at(-1);
  const isEscapeRecent =
    lastEscapeUse !== undefined && currentMinute < addMinutes(lastEscapeUse.at, ESCAPE_MINUTES);
  const now = useNow(isEscapeRecent ? MS_PER_SECOND : MS_PER_MINUTE);
  return {
    ...records,
    state: getBlockState(records, now),
    usageSession,
    enforcement,
    is24HourClock,
    now,
  };
}
