import type {
  AlarmKitModule,
  AlarmKitState,
  AuthorizationStatus,
} from '../../../modules/daymark-alarms';

export interface FakeAlarmKit extends AlarmKitModule, AlarmKitState {
  authorizationStatus: AuthorizationStatus;
  maxAlarmCount: number;
}

export function createFakeAlarmKit(authorizationStatus: AuthorizationStatus): FakeAlarmKit {
  let scheduleCount = 0;

  const alarmKit: FakeAlarmKit = {
    authorizationStatus,
    maxAlarmCount: Infinity,
    alarms: [],
    stops: [],

    getAuthorizationStatus: async () => alarmKit.authorizationStatus,
    async requestAuthorization() {
      if (alarmKit.authorizationStatus === 'undetermined') alarmKit.authorizationStatus = 'granted';
    },
    getState: async () => ({
      alarms: alarmKit.authorizationStatus === 'granted' ? alarmKit.alarms : [],
      stops: alarmKit.stops,
    }),
    async scheduleAlarm(request) {
      if (alarmKit.authorizationStatus !== 'granted') throw new Error('AlarmKit is not authorized');
      if (alarmKit.alarms.length >= alarmKit.maxAlarmCount) return null;
      scheduleCount += 1;
      const systemAlarmId = `UUID-${scheduleCount}`;
      const otherAlarms = alarmKit.alarms.filter(
        (alarm) => !('retry' in request.trigger && 'retry' in alarm.request.trigger),
      );
      alarmKit.alarms = [...otherAlarms, { systemAlarmId, isAlerting: false, request }];
      return systemAlarmId;
    },
    async cancelAlarm(systemAlarmId) {
      alarmKit.alarms = alarmKit.alarms.filter((alarm) => alarm.systemAlarmId !== systemAlarmId);
    },
    async stopAlertingAlarms() {
      alarmKit.alarms = alarmKit.alarms
        .filter(
          ({ isAlerting, request: { trigger } }) =>
            !isAlerting || ('timeOfDay' in trigger && trigger.timeOfDay.weekdays.length > 0),
        )
        .map((alarm) => ({ ...alarm, isAlerting: false }));
    },
    async markResolved(untilMs) {
      alarmKit.stops = alarmKit.stops.filter((stop) => Date.parse(stop.scheduledAt) > untilMs);
    },
    async clearAll() {
      alarmKit.alarms = [];
      alarmKit.stops = [];
    },
  };
  return alarmKit;
}
