import { deleteAlarm } from '~/features/alarms/alarmActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { completeWakeMission } from '~/features/wake/completeWakeMission';
import { createNativeReminders } from '~/services/native/nativeReminders';
import { buildAlarm } from '~test/builders/alarmBuilders';
import { createFakeServices } from '~test/fakes/fakeServices';
import { launchApp, waitUntilIdle } from '~test/launchApp';

import { createScheduler } from './createScheduler';

async function launchWithScheduler(alarmKitStatus, alarmCount = 1) {
  const alarms = Array.from({ length: alarmCount }, (_, index) =>
    buildAlarm({ id: `alarm-${index + 1}`, systemAlarmId: null }),
  );
  const services = createFakeServices({ data: { alarms } });
  const device = createScheduler(alarmKitStatus, services.clock);
  return { ...device, app: await launchApp({ ...services, alarmScheduler: device.scheduler }) };
}

function listRefusalReasons(app) {
  return app.store.getState().alarms.map((alarm) => alarm.refusalReason);
}

describe('fifteen Monday to Friday alarms on notifications', () => {
  it('schedules eight and refuses seven', async () => {
    const { app } = await launchWithScheduler('unavailable', 15);

    expect(listRefusalReasons(app)).toEqual([
      ...Array(8).fill(null),
      ...Array(7).fill('limitReached'),
    ]);
  });

  it('leaves requests for 20 follow-ups and the reminder at the alarm limit', async () => {
    const { scheduler, notifications } = await launchWithScheduler('unavailable', 15);
    await scheduler.schedule(buildAlarm({ id: 'last', weekdays: [1, 2, 3] }));
    await scheduler.schedule(buildAlarm({ id: 'refused', weekdays: [] }));

    await createNativeReminders(notifications).schedule('22:00');

    expect(notifications.pending.size).toBe(64);
    expect(notifications.pending.has('windDownReminder')).toBe(true);
  });

  it('schedules a refused alarm once another is deleted', async () => {
    const { app } = await launchWithScheduler('unavailable', 15);

    await deleteAlarm(app, 'alarm-1');

    expect(listRefusalReasons(app).indexOf('limitReached')).toBe(8);
  });
});

describe('an alarm that lost one of its notifications', () => {
  it('is scheduled again', async () => {
    const { app, notifications } = await launchWithScheduler('unavailable');
    notifications.pending.delete('alarm:alarm-1:3');

    await reconcileState(app);

    expect(notifications.pending.has('alarm:alarm-1:3')).toBe(true);
  });

  it('leaves no request when it is deleted', async () => {
    const { app, notifications } = await launchWithScheduler('unavailable');
    notifications.pending.delete('alarm:alarm-1:3');

    await deleteAlarm(app, 'alarm-1');

    expect(notifications.pending.size).toBe(0);
  });
});

it('replaces the notifications of an edit that was never stored', async () => {
  const { app, scheduler, notifications } = await launchWithScheduler('unavailable');
  await scheduler.schedule(buildAlarm({ time: '09:00', activeSince: '2027-01-11T06:00:00+01:00' }));

  await reconcileState(app);

  expect(notifications.pending.get('alarm:alarm-1:0').trigger).toMatchObject({ hour: 7 });
});

it('schedules no notification when nothing has changed', async () => {
  const { app, notifications } = await launchWithScheduler('unavailable');
  const scheduleNotification = jest.spyOn(notifications, 'scheduleNotificationAsync');

  await reconcileState(app);

  expect(scheduleNotification).not.toHaveBeenCalled();
});

it('moves the alarm from notifications to AlarmKit once that is authorized', async () => {
  const { app, alarmKit, notifications } = await launchWithScheduler('denied');
  alarmKit.authorizationStatus = 'granted';

  await reconcileState(app);

  expect([alarmKit.alarms.length, notifications.pending.size]).toEqual([1, 0]);
});

describe.each([
  ['granted', undefined],
  ['unavailable', new Date('2027-01-12T07:00:30')],
])('a mission with AlarmKit %s', (alarmKitStatus, fireAtAfterCompletion) => {
  let app, scheduler, clock;

  beforeEach(async () => {
    ({ app, scheduler, clock } = await launchWithScheduler(alarmKitStatus));
    clock.jumpTo('2027-01-11T07:00:00');
    await waitUntilIdle(app);
  });

  it('postpones the retry alarm after 10 seconds', async () => {
    clock.advanceBy(10_000);
    await waitUntilIdle(app);

    const { retryAlarm } = await scheduler.getStatus();
    expect(retryAlarm.fireAt).toEqual(new Date('2027-01-11T07:00:40'));
  });

  it('cancels the retry alarm of the completed occurrence', async () => {
    await completeWakeMission(app, { missionType: 'squat', repsDone: 15 });

    const { retryAlarm } = await scheduler.getStatus();
    expect(retryAlarm?.fireAt).toEqual(fireAtAfterCompletion);
  });
});
