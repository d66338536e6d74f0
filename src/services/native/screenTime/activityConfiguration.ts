import type {
  Action,
  DateComponents,
  DeviceActivityEvent,
  DeviceActivitySchedule,
} from 'react-native-device-activity';

import type {
  BlockMonitor,
  MonitorSchedule,
  ShieldAction,
  WeeklyTime,
} from '~/domain/blockMonitor';
import { MINUTES_PER_HOUR, parseTimeOfDay, SECONDS_PER_MINUTE } from '~/domain/time';

import { toDateComponents } from '../toDateComponents';
import type { DeviceActivityLibrary } from './deviceActivityLibrary';

/** The id under which the extensions read the selection token. */
export const SELECTION_ID = 'chosenApps';
/**
 * The library matches activity names by prefix. With a terminator, no name is a prefix of another.
 */
const NAME_TERMINATOR = '.';

type ActionConfiguration = Parameters<DeviceActivityLibrary['configureActions']>[0];

export function toActivityName(monitorId: string): string {
  return monitorId + NAME_TERMINATOR;
}

export function toMonitorId(activityName: string): string {
  return activityName.slice(0, -NAME_TERMINATOR.length);
}

/** Foundation numbers weekdays from 1 for Sunday. */
function toWeeklyComponents({ weekday, time }: WeeklyTime): DateComponents {
  return { weekday: weekday + 1, ...parseTimeOfDay(time) };
}

/** The UTC offset fixes the instant in a repeated hour and after a time zone change. */
function toInstantComponents(date: Date): DateComponents {
  return {
    ...toDateComponents(date),
    timeZoneOffsetInSeconds: -date.getTimezoneOffset() * SECONDS_PER_MINUTE,
  };
}

export function toActivitySchedule({ kind, start, end }: MonitorSchedule): DeviceActivitySchedule {
  return kind === 'weekly'
    ? {
        intervalStart: toWeeklyComponents(start),
        intervalEnd: toWeeklyComponents(end),
        repeats: true,
      }
    : {
        intervalStart: toInstantComponents(start),
        intervalEnd: toInstantComponents(end),
        repeats: false,
      };
}

export function toActivityEvents(
  { thresholds }: BlockMonitor,
  selectionToken: string,
): DeviceActivityEvent[] {
  return thresholds.map(({ minute }) => ({
    eventName: String(minute),
    familyActivitySelection: selectionToken,
    threshold: { hour: Math.floor(minute / MINUTES_PER_HOUR), minute: minute % MINUTES_PER_HOUR },
    includesPastActivity: false,
  }));
}

function toAction({ type, notBefore }: ShieldAction): Action {
  return type === 'shield'
    ? {
        type: 'blockSelection',
        familyActivitySelectionId: SELECTION_ID,
        neverTriggerBefore: notBefore,
      }
    : { type: 'resetBlocks', neverTriggerBefore: notBefore };
}

/** Returns one configuration per callback of `monitor` that has actions. */
export function toActionConfigurations(monitor: BlockMonitor): ActionConfiguration[] {
  const activityName = toActivityName(monitor.id);
  const configurations: ActionConfiguration[] = [
    { activityName, callbackName: 'intervalDidStart', actions: monitor.startActions.map(toAction) },
    { activityName, callbackName: 'intervalDidEnd', actions: monitor.endActions.map(toAction) },
    ...monitor.thresholds.map(({ minute, actions }) => ({
      activityName,
      callbackName: 'eventDidReachThreshold' as const,
      eventName: String(minute),
      actions: actions.map(toAction),
    })),
  ];
  return configurations.filter(({ actions }) => actions.length > 0);
}
