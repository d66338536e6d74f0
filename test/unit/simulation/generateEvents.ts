import * as fc from 'fast-check';

import { TIME_ZONES } from '~test/timeZone';

/** Exceeds the number of events that one simulated year consumes. */
const EVENT_COUNT = 4000;

const index = fc.nat(3);
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
/** Includes times that daylight saving skips or repeats in TIME_ZONES. */
const time = fc.constantFrom('00:00', '02:15', '02:30', '06:45', '07:00', '22:00', '23:30');
const alarmSettings = fc.record({ time, weekdays: fc.oneof(weekdays, weekdays, fc.constant([])) });

/** The relative frequency of each kind of event, and the arbitraries of its parameters. */
const EVENT_KINDS = {
  waitMinutes: [20, { minutes: fc.constantFrom(0.5, 1, 4, 6, 10, 30, 59, 60, 240, 600) }],
  waitForAlarm: [16, { offsetMinutes: fc.constantFrom(-20, 0, 0, 0.5, 3, 25, 61) }],
  closeForDays: [1, { days: fc.integer({ min: 1, max: 45 }) }],
  changeTimeZone: [
    4,
    { flightHours: fc.constantFrom(0, 2, 12), timeZone: fc.constantFrom(...TIME_ZONES) },
  ],
  changeClock: [4, { minutes: fc.constantFrom(-1440, -60, -30, -9, -5, 5, 45, 180, 4320) }],
  rebootPhone: [1],

  openApp: [14],
  leaveApp: [4],
  terminateApp: [5],
  runBackgroundTask: [5],

  saveAlarm: [5, { index, settings: alarmSettings }],
  toggleAlarm: [2, { index }],
  deleteAlarm: [1, { index }],
  pressStop: [10, { canScheduleRetry: fc.boolean() }],
  completeMission: [8],
  completeCheckIn: [4],
  simulateUsage: [
    6,
    { minutes: fc.constantFrom(1, 6, 20, 70), isAppTerminated: fc.constantFrom(true, true, false) },
  ],
  selectApps: [2, { selectionToken: fc.constantFrom('feed', 'clips', 'news', 'games', null) }],
  configureEarn: [3, { minutesPerCheckIn: fc.constantFrom(5, 5, 15, 60) }],
  configureHardBlock: [
    2,
    { windowStart: time, windowEnd: fc.constantFrom('09:00', '21:00'), weekdays },
  ],
  openEscapeHatch: [5],
  saveWindDown: [1, { startTime: time, enabled: fc.constantFrom(true, true, false) }],
  startWindDown: [2],
  completeWindDown: [3],
  eraseAllData: [0.25],

  revokePermissions: [2, { kinds: fc.subarray(['alarms', 'notifications', 'screenTime']) }],
  failWrites: [0.5],
  refuseScheduling: [0.5, { reason: fc.constantFrom('limitReached', 'systemError') }],
  failScheduler: [0.5],
  failEnforcer: [1],
  loseSystemAlarms: [1],
  loseMonitors: [0.5],
  setCallbackDelivery: [0.5, { delivery: fc.constantFrom('lost', 'repeated') }],
  fireThresholdsEarly: [1],
  clearFaults: [5],
};

const eventArbitrary = fc.oneof(
  ...Object.entries(EVENT_KINDS).map(([kind, [frequency, parameters]]) => ({
    weight: frequency * 100,
    arbitrary: fc.record({ kind: fc.constant(kind), ...parameters }),
  })),
);

export function generateEvents(seed) {
  return fc.sample(eventArbitrary, { seed, numRuns: EVENT_COUNT, unbiased: true });
}
