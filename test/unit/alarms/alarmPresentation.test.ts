import { listAlarmIssues } from '~/features/alarms/alarmIssues';
import { formatAlarmsSummary, presentNextAlarm } from '~/features/alarms/alarmPresentation';
import { buildAlarm } from '~test/builders/alarmBuilders';
import { buildPermissionStatuses } from '~test/fakes/fakePermissions';

const LOCALE = { is24HourClock: false, firstWeekday: 1 };
const REFUSED_ALARM = buildAlarm({ systemAlarmId: null, refusalReason: 'limitReached' });

it('presents the nearest occurrence, not the earliest time of day', () => {
  const alarms = [
    buildAlarm({ time: '06:30', weekdays: [3] }),
    buildAlarm({ time: '07:30', weekdays: [2] }),
  ];

  expect(presentNextAlarm(alarms, new Date('2027-01-11T22:00:00'), LOCALE)).toMatchObject({
    day: 'Tomorrow',
    time: '7:30 AM',
    status: 'in 9 h 30 min',
  });
});

it('counts elapsed time across the start of daylight saving', () => {
  const alarms = [buildAlarm({ time: '08:30', weekdays: [0] })];

  expect(presentNextAlarm(alarms, new Date('2027-03-27T23:00:00'), LOCALE).status).toBe(
    'in 8 h 30 min',
  );
});

it('presents a refused alarm without a countdown', () => {
  expect(presentNextAlarm([REFUSED_ALARM], new Date('2027-01-11T06:00:00'), LOCALE).status).toBe(
    'Not scheduled',
  );
});

it('omits a refused alarm from the list summary', () => {
  expect(
    formatAlarmsSummary(
      [REFUSED_ALARM, buildAlarm({ time: '08:00' })],
      new Date('2027-01-11T06:00:00'),
    ),
  ).toBe('Next rings in 2 h');
});

it('lists one issue for alarms that share a refusal reason', () => {
  expect(
    listAlarmIssues([REFUSED_ALARM, REFUSED_ALARM], buildPermissionStatuses('granted')),
  ).toMatchObject([{ title: '2 alarms aren’t scheduled' }]);
});

it.each([
  [true, ['Missions need the camera']],
  [false, []],
])('with the camera denied and enabled %s, lists the issues %j', (enabled, expectedTitles) => {
  const issues = listAlarmIssues([buildAlarm({ enabled })], buildPermissionStatuses('denied'));

  expect(issues.map((issue) => issue.title)).toEqual(expectedTitles);
});
