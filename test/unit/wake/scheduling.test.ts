import { deleteAlarm, saveAlarm } from '~/features/alarms/alarmActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { buildAlarm } from '~test/builders/alarmBuilders';
import { buildPermissionStatuses } from '~test/fakes/fakePermissions';
import { relaunchAt } from '~test/launchApp';

import { launchWithAlarms } from './launchWithAlarms';

it('does not reschedule an alarm that is already scheduled', async () => {
  const { app, services } = await launchWithAlarms([buildAlarm()]);

  await relaunchAt(app, '2027-01-11T06:30:00');

  expect(services.alarmScheduler.scheduleCalls).toEqual(['alarm-1']);
});

it('schedules each lost system alarm again exactly once', async () => {
  const { app, services } = await launchWithAlarms([buildAlarm(), buildAlarm({ id: 'alarm-2' })]);
  services.alarmScheduler.entries.clear();
  services.alarmScheduler.scheduleCalls = [];

  await Promise.all([reconcileState(app), reconcileState(app)]);

  expect(services.alarmScheduler.scheduleCalls).toEqual(['alarm-1', 'alarm-2']);
});

it('schedules the later of two concurrent edits', async () => {
  const { app, services } = await launchWithAlarms([buildAlarm()]);

  await Promise.all([
    saveAlarm(app, 'alarm-1', buildAlarm({ time: '07:15' })),
    saveAlarm(app, 'alarm-1', buildAlarm({ time: '07:30' })),
  ]);

  expect(services.alarmScheduler.entries.get('alarm-1').alarm.time).toBe('07:30');
});

it.each(['granted', 'unavailable'])(
  'leaves the scheduler empty after an edit and a delete, with system alarms %s',
  async (alarms) => {
    const { app, services } = await launchWithAlarms([buildAlarm()], { permissions: { alarms } });
    await saveAlarm(app, 'alarm-1', buildAlarm({ time: '07:30' }));

    await deleteAlarm(app, 'alarm-1');

    expect(await services.alarmScheduler.getStatus()).toMatchObject({
      scheduledAlarms: [],
      retryAlarm: null,
    });
  },
);

it('stores a refused alarm with a null systemAlarmId', async () => {
  const { app, services } = await launchWithAlarms([]);
  services.alarmScheduler.refusalReason = 'limitReached';

  await saveAlarm(app, null, buildAlarm());

  expect(app.store.getState().alarms).toMatchObject([
    { enabled: true, systemAlarmId: null, refusalReason: 'limitReached' },
  ]);
});

it('marks a new alarm as refused if the scheduler throws', async () => {
  const { app, services } = await launchWithAlarms([]);
  services.alarmScheduler.isFailing = true;

  await saveAlarm(app, null, buildAlarm());

  expect(app.store.getState().alarms).toMatchObject([{ refusalReason: 'systemError' }]);
});

it('runs the other steps when the scheduler throws', async () => {
  const { app, services } = await launchWithAlarms([]);
  services.alarmScheduler.isFailing = true;
  services.reminders.scheduledTime = '22:00';

  await reconcileState(app);

  expect(app.store.getState().stepErrors).toEqual({ alarms: 'Error: getStatus failed' });
  expect(services.reminders.scheduledTime).toBeNull();
});

it('moves an alarm from notifications to the system once that is permitted', async () => {
  const { app, services } = await launchWithAlarms([buildAlarm()], {
    permissions: { alarms: 'denied' },
  });
  services.permissions.statuses.alarms = 'granted';

  await reconcileState(app);

  expect(await services.alarmScheduler.getStatus()).toMatchObject({
    scheduledAlarms: [{ delivery: 'system' }],
    retryAlarm: null,
  });
});

it('prompts on save for the permissions that an alarm needs', async () => {
  const { app, services } = await launchWithAlarms([], {
    permissions: buildPermissionStatuses('undetermined'),
  });

  await saveAlarm(app, null, buildAlarm());

  expect(services.permissions.promptedKinds).toEqual(['alarms', 'notifications', 'camera']);
});

it('never prompts during reconciliation', async () => {
  const { services } = await launchWithAlarms([buildAlarm()], {
    permissions: buildPermissionStatuses('undetermined'),
  });

  expect(services.permissions.promptedKinds).toEqual([]);
});
