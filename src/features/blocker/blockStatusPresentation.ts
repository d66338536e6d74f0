import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { IconName } from '~/components/Icon';
import type { BlockRecords, BlockState } from '~/domain/blockState';
import type { EscapeUse } from '~/domain/escapeUse';
import { SECONDS_PER_MINUTE } from '~/domain/time';
import {
  formatLocalTime,
  formatMinutesAndSeconds,
  formatTimeUntil,
  formatUpcomingDay,
  shortenDuration,
} from '~/domain/timeFormat';
import type { UsageSession } from '~/domain/usageSession';
import type { Tone } from '~/theme/colors';

import type { Enforcement } from './blockerSelectors';

/** The ring of an upcoming window starts to empty a day before the window. */
const UPCOMING_RING_SECONDS = 86_400;

export interface BlockStatus extends BlockRecords {
  state: BlockState;
  usageSession: UsageSession | null;
  enforcement: Enforcement;
  is24HourClock: boolean;
  now: Date;
}

interface StatusBadge {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface StatusRing {
  value: string;
  caption: string;
  /** 0 to 1. */
  progress: number;
}

const OPEN_BADGE: StatusBadge = { label: 'Apps open', icon: 'lock-open', tone: 'accent' };
const SHIELDED_BADGE: StatusBadge = { label: 'Apps shielded', icon: 'lock-closed', tone: 'night' };

const BADGES: Record<BlockState['kind'] | Exclude<Enforcement, 'enforced'>, StatusBadge> = {
  off: { label: 'No apps chosen', icon: 'apps', tone: 'neutral' },
  earnOpen: OPEN_BADGE,
  earnShielded: SHIELDED_BADGE,
  windowUpcoming: OPEN_BADGE,
  windowActive: SHIELDED_BADGE,
  escaped: { ...OPEN_BADGE, tone: 'morning' },
  permissionMissing: { label: 'Nothing is blocked', icon: 'warning', tone: 'neutral' },
  failed: { label: 'Waiting for iOS', icon: 'sync', tone: 'neutral' },
};

export function areSettingsLocked({ state, enforcement }: BlockStatus): boolean {
  const isInWindow = state.kind === 'windowActive' || state.kind === 'escaped';
  return isInWindow && enforcement !== 'permissionMissing';
}

/** Returns the use of the escape hatch in the active window, if any. */
export function getStatusEscapeUse({ state }: BlockStatus): EscapeUse | null {
  return 'escapeUse' in state ? state.escapeUse : null;
}

export function presentStatusBadge({ state, enforcement }: BlockStatus): StatusBadge {
  return BADGES[enforcement === 'enforced' ? state.kind : enforcement];
}

export function formatStatusTime(date: Date, { is24HourClock }: BlockStatus): string {
  return formatLocalTime(date, is24HourClock);
}

function formatRingDuration(target: Date, now: Date): string {
  return shortenDuration(formatTimeUntil(target, now));
}

function presentBalanceRing({
  balanceSeconds,
  blockConfig,
  usageSession,
}: BlockStatus): StatusRing {
  const fullMinutes = Math.max(blockConfig.minutesPerCheckIn, usageSession?.budgetMinutes ?? 0);
  return {
    value: formatMinutesAndSeconds(balanceSeconds),
    caption: 'Left to spend',
    progress: Math.min(1, balanceSeconds / (fullMinutes * SECONDS_PER_MINUTE)),
  };
}

export function presentStatusRing(status: BlockStatus): StatusRing {
  const { state, now } = status;
  switch (state.kind) {
    case 'windowUpcoming':
      return {
        value: formatRingDuration(state.window.start, now),
        caption: 'Until next block',
        progress: Math.min(1, differenceInSeconds(state.window.start, now) / UPCOMING_RING_SECONDS),
      };
    case 'windowActive': {
      const { start, end } = state.window;
      return {
        value: formatRingDuration(end, now),
        caption: `Until ${formatStatusTime(end, status)}`,
        progress: differenceInSeconds(end, now) / differenceInSeconds(end, start),
      };
    }
    case 'escaped': {
      const remainingSeconds = differenceInSeconds(state.escapeEnd, now);
      return {
        value: formatMinutesAndSeconds(remainingSeconds),
        caption: `Until ${formatStatusTime(state.escapeEnd, status)}`,
        progress: remainingSeconds / differenceInSeconds(state.escapeEnd, state.escapeUse.at),
      };
    }
    default:
      return presentBalanceRing(status);
  }
}

function presentEnforcedCard(status: BlockStatus): { value: string; caption: string } {
  const { state, now } = status;
  switch (state.kind) {
    case 'off':
      return { value: 'Off', caption: 'No apps chosen' };
    case 'windowUpcoming':
      return {
        value: formatStatusTime(state.window.start, status),
        caption: `Next block · ${formatUpcomingDay(state.window.start, now)}`,
      };
    case 'windowActive':
      return { value: formatStatusTime(state.window.end, status), caption: 'Shielded until then' };
    case 'escaped':
      return { value: presentStatusRing(status).value, caption: 'Escape · apps open' };
    default:
      return {
        value: formatMinutesAndSeconds(status.balanceSeconds),
        caption: `Left · ${BADGES[state.kind].label.toLowerCase()}`,
      };
  }
}

/** Returns the figure and caption of Home's card. */
export function presentBlockerCard(status: BlockStatus): { value: string; caption: string } {
  const card = presentEnforcedCard(status);
  if (status.state.kind === 'off' || status.enforcement === 'enforced') return card;
  return {
    value: status.blockConfig.mode === 'hard' ? 'Hard Block' : card.value,
    caption: status.enforcement === 'failed' ? BADGES.failed.label : 'Not enforced',
  };
}
