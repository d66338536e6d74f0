import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { MIN_WINDOW_MINUTES, type WindowSettings } from './blockConfig';
import type { BlockMonitor, ShieldAction } from './blockMonitor';
import { type BlockRecords, getBlockState, type WindowState } from './blockState';
import { isOvernightWindow } from './blockWindow';
import { ESCAPE_MINUTES } from './escapeUse';
import type { DateTime } from './time';
import {
  getBackupSession,
  getEarliestCallbackTime,
  isWallClockSession,
  listBudgetMinutes,
  type UsageSession,
} from './usageSession';
import { DAYS_PER_WEEK } from './weekdays';

/** Under Screen Time's limit of one week, also across a daylight saving change. */
const USAGE_MONITOR_HOURS = 166;
/** Thresholds past the budget. Each shields again, in case the callback at the budget is lost. */
const OVERRUN_MINUTES = [1, 2, 5];
/** Thresholds in a window. Each shields again, in case a start or escape-end callback is lost. */
const WINDOW_THRESHOLD_MINUTES = [1, 5, ESCAPE_MINUTES + 1];

/** The expected shield state, and the monitors that maintain it while the app is closed. */
export interface BlockPlan {
  isShielded: boolean;
  monitors: BlockMonitor[];
}

/**
 * Returns a monitor that shields at `deadline`, and one that repeats its actions a minute later.
 */
function createDeadlineMonitors(
  id: string,
  startedAt: DateTime,
  deadline: Date,
  laterActions: ShieldAction[] = [],
): BlockMonitor[] {
  const actions: ShieldAction[] = [
    { type: 'shield', notBefore: getEarliestCallbackTime(deadline) },
    ...laterActions,
  ];
  const retryAt = addMinutes(deadline, 1);
  return [
    {
      id,
      schedule: { kind: 'dated', start: subMinutes(startedAt, MIN_WINDOW_MINUTES), end: deadline },
      startActions: [],
      endActions: actions,
      thresholds: [],
    },
    {
      id: `${id}-retry`,
      schedule: { kind: 'dated', start: retryAt, end: addMinutes(retryAt, MIN_WINDOW_MINUTES) },
      startActions: actions,
      endActions: [],
      thresholds: [],
    },
  ];
}

/** Returns a monitor that reports each of `minutes`, and shields once the budget is spent. */
function createUsageMonitor(session: UsageSession, minutes: readonly number[]): BlockMonitor {
  const { id, startedAt, budgetMinutes } = session;
  const notBefore = getEarliestCallbackTime(addMinutes(startedAt, budgetMinutes));
  const shield: ShieldAction = { type: 'shield', notBefore };
  const overrunMinutes = OVERRUN_MINUTES.map((overrun) => budgetMinutes + overrun);
  return {
    id,
    schedule: {
      kind: 'dated',
      start: new Date(startedAt),
      end: addHours(startedAt, USAGE_MONITOR_HOURS),
    },
    startActions: [],
    endActions: [shield],
    thresholds: [...minutes, ...overrunMinutes].map((minute) => ({
      minute,
      actions: minute >= budgetMinutes ? [shield] : [],
    })),
  };
}

/** The first monitor has the id of `session`. */
export function createSessionMonitors(session: UsageSession): BlockMonitor[] {
  const { id, startedAt, budgetMinutes } = session;
  if (isWallClockSession(session)) {
    return createDeadlineMonitors(id, startedAt, addMinutes(startedAt, budgetMinutes));
  }
  return [
    createUsageMonitor(session, listBudgetMinutes(session)),
    createUsageMonitor(getBackupSession(session), [budgetMinutes]),
  ];
}

function createWindowMonitor(
  settings: WindowSettings,
  weekday: number,
  notBefore?: Date,
): BlockMonitor {
  const { windowStart, windowEnd } = settings;
  const endWeekday = isOvernightWindow(settings) ? (weekday + 1) % DAYS_PER_WEEK : weekday;
  const actions: ShieldAction[] = [{ type: 'shield', notBefore }];
  return {
    id: `window-${weekday}-${windowStart}-${windowEnd}-${notBefore?.getTime() ?? 0}`,
    schedule: {
      kind: 'weekly',
      start: { weekday, time: windowStart },
      end: { weekday: endWeekday, time: windowEnd },
    },
    startActions: actions,
    endActions: [{ type: 'unshield' }],
    thresholds: WINDOW_THRESHOLD_MINUTES.map((minute) => ({ minute, actions })),
  };
}

function createHardBlockMonitors(settings: WindowSettings, state: WindowState): BlockMonitor[] {
  if (state.kind !== 'escaped') {
    return settings.weekdays.map((weekday) => createWindowMonitor(settings, weekday));
  }
  const { window, escapeUse, escapeEnd } = state;
  // The escaped window's start and threshold callbacks must not shield before `escapeEnd`.
  const windowMonitors = settings.weekdays.map((weekday) =>
    createWindowMonitor(
      settings,
      weekday,
      weekday === window.start.getDay() ? escapeEnd : undefined,
    ),
  );
  if (escapeEnd >= window.end) return windowMonitors;

  // A callback waits until the phone is in use, which can be after the window has ended.
  const unshield: ShieldAction = { type: 'unshield', notBefore: window.end };
  const id = `escape-${escapeEnd.getTime()}-${window.end.getTime()}`;
  return [...windowMonitors, ...createDeadlineMonitors(id, escapeUse.at, escapeEnd, [unshield])];
}

/** In Earn mode the apps are open only while `usageSession` counts their usage. */
export function getBlockPlan(
  records: BlockRecords,
  usageSession: UsageSession | null,
  now: Date,
): BlockPlan {
  const state = getBlockState(records, now);
  if (state.kind === 'off') return { isShielded: false, monitors: [] };
  if ('window' in state) {
    return {
      isShielded: state.kind === 'windowActive',
      monitors: createHardBlockMonitors(records.blockConfig, state),
    };
  }
  return state.kind === 'earnOpen' && usageSession !== null
    ? { isShielded: false, monitors: createSessionMonitors(usageSession) }
    : { isShielded: true, monitors: [] };
}
