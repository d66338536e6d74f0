import type { BlockConfig } from '~/domain/blockConfig';
import { formatClockTime } from '~/domain/timeFormat';
import type { ShieldContent } from '~/services/blockEnforcer';

/** The system shield cannot open Daymark, so its message says how or when it lifts. */
export function presentShield(
  { mode, minutesPerCheckIn, windowEnd }: BlockConfig,
  is24HourClock: boolean,
): ShieldContent {
  const textByMode = {
    earn: {
      title: 'Move first, then scroll',
      message: `Open Daymark and check in to earn ${minutesPerCheckIn} minutes.`,
    },
    hard: {
      title: `Blocked until ${formatClockTime(windowEnd, is24HourClock)}`,
      message:
        'You set this time aside. If it can’t wait, open Daymark: each block has one escape hatch.',
    },
  };
  return { mode, ...textByMode[mode], buttonLabel: 'Close' };
}
