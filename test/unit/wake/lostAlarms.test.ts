import { deleteAlarm, saveAlarm } from '~/features/alarms/alarmActions';
import { buildAlarm } from '~test/builders/alarmBuilders';
import { advanceTo, relaunchAt } from '~test/launchApp';

import { launchWithAlarms, listOutcomes } from './launchWithAlarms';

async function launchAndTerminate(alarm = buildAlarm()) {
  const { app, services } = await launchWithAlarms([alarm]);
  app.terminate();
  return { app, services };
}

it.each([{ alarms: 'denied' }, { alarms: 'denied', notifications: 'denied' }])(
  'records no skip after the permissions change to %j',
  async (statuses) => {
    const { app, services } = await launchAndTerminate();
    Object.assign(services.permissions.statuses, statuses);

    const relaunched = await relaunchAt(app, '2027-01-13T12:00:00');

    expect(listOutcomes(relaunched)).toEqual([]);
  },
);

it('records no skip for an alarm that the system lost', async () => {
  const { app, services } = await launchAndTerminate();
  services.alarmScheduler.entries.clear();

  const relaunched = await relaunchAt(app, '2027-01-13T12:00:00');

  expect(listOutcomes(relaunched)).toEqual([]);
});

it('creates no pending event in the background for an alarm that the system lost', async () => {
  const { app, services } = await launchAndTerminate();
  services.alarmScheduler.entries.clear();
  services.appLifecycle.setState('background');

  const relaunched = await relaunchAt(app, '2027-01-11T07:15:00');

  expect(listOutcomes(relaunched)).toEqual([]);
});

it('records no skip for an alarm whose deletion was not written', async () => {
  const { app, services } = await launchWithAlarms([buildAlarm()]);
  services.storage.isWritable = false;
  await deleteAlarm(app, 'alarm-1');

  const relaunched = await relaunchAt(app, '2027-01-13T12:00:00');

  expect(listOutcomes(relaunched)).toEqual([]);
});

it('records the skip of an alarm that was stopped before its permission was revoked', async () => {
  const { app, services } = await launchAndTerminate();
  services.clock.jumpTo('2027-01-11T07:00:10');
  services.alarmScheduler.pressStop();
  services.permissions.statuses.alarms = 'denied';

  const relaunched = await relaunchAt(app, '2027-01-13T12:00:00');

  expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 skipped']);
});

it('records the skip of a one-time alarm that the system removed after it fired', async () => {
  const { app, services } = await launchAndTerminate(buildAlarm({ weekdays: [] }));
  services.clock.jumpTo('2027-01-11T07:15:00');
  await services.alarmScheduler.stopRinging();

  const relaunched = await relaunchAt(app, '2027-01-11T12:00:00');

  expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 skipped']);
});

it('records a skip if the scheduler cannot be read', async () => {
  const { app, services } = await launchAndTerminate();
  services.alarmScheduler.isFailing = true;

  const relaunched = await relaunchAt(app, '2027-01-11T12:00:00');

  expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 skipped']);
});

it('creates the event of an edited alarm after its previous schedule rang', async () => {
  const { app, services } = await launchWithAlarms([buildAlarm()]);
  services.alarmScheduler.isFailing = true;
  await saveAlarm(app, 'alarm-1', buildAlarm({ time: '09:00' }));
  services.clock.jumpTo('2027-01-11T07:00:10');
  services.alarmScheduler.pressStop();
  services.alarmScheduler.isFailing = false;

  const relaunched = await relaunchAt(app, '2027-01-11T08:30:00');
  await advanceTo(relaunched, '2027-01-11T09:00:00');

  expect(listOutcomes(relaunched)).toEqual(['2027-01-11T09:00:00+01:00 pending']);
});
