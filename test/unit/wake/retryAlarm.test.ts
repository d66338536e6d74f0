import { completeWakeMission } from '~/features/wake/completeWakeMission';
import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';
import { advanceTo, relaunchAt, waitUntilIdle } from '~test/launchApp';

import { FIFTEEN_SQUATS, launchWithAlarms, listOutcomes } from './launchWithAlarms';

async function launchIntoMission() {
  const { app, services } = await launchWithAlarms([buildAlarm()]);
  await advanceTo(app, '2027-01-11T07:00:00');
  return { app, services, scheduler: services.alarmScheduler };
}

async function stopWithAppClosed({ canScheduleRetry }) {
  const { app, services } = await launchWithAlarms([buildAlarm()]);
  app.terminate();
  services.clock.jumpTo('2027-01-11T07:00:10');
  services.alarmScheduler.pressStop({ canScheduleRetry });
  return app;
}

describe('while the mission is on screen', () => {
  it('stops the system alarm', async () => {
    const { scheduler } = await launchIntoMission();

    expect(scheduler.getRingingAlarm()).toBeNull();
  });

  it('postpones the retry alarm every 10 seconds', async () => {
    const { app, scheduler } = await launchIntoMission();

    await advanceTo(app, '2027-01-11T07:00:10');

    expect(scheduler.retryAlarm.fireAt).toEqual(new Date('2027-01-11T07:00:40'));
  });

  it('rings again 30 seconds after a force-quit', async () => {
    const { app, services, scheduler } = await launchIntoMission();

    app.terminate();
    services.clock.jumpTo('2027-01-11T07:00:30');

    expect(scheduler.getRingingAlarm()).toMatchObject({ alarmId: 'alarm-1' });
  });

  it('rings again 30 seconds after the volume is turned down', async () => {
    const { app, services, scheduler } = await launchIntoMission();

    services.soundPlayer.outputVolume = 0;
    await advanceTo(app, '2027-01-11T07:00:15');
    await advanceTo(app, '2027-01-11T07:00:30');

    expect(scheduler.getRingingAlarm()).toMatchObject({ alarmId: 'alarm-1' });
  });

  it('rings again 30 seconds after the app enters the background', async () => {
    const { app, services, scheduler } = await launchIntoMission();

    services.appLifecycle.setState('background');
    await waitUntilIdle(app);
    await advanceTo(app, '2027-01-11T07:00:30');

    expect(scheduler.getRingingAlarm()).toMatchObject({ alarmId: 'alarm-1' });
  });

  it('schedules no retry alarm past the 60-minute deadline', async () => {
    const { app, scheduler } = await launchIntoMission();

    await advanceTo(app, '2027-01-11T07:59:30');

    expect(scheduler.retryAlarm).toBeNull();
  });

  it('cancels the retry alarm on completion', async () => {
    const { app, scheduler } = await launchIntoMission();

    await completeWakeMission(app, FIFTEEN_SQUATS);

    expect(scheduler.retryAlarm).toBeNull();
  });
});

describe('after the system Stop', () => {
  it('keeps the event pending while a retry alarm is scheduled', async () => {
    const app = await stopWithAppClosed({ canScheduleRetry: true });

    const relaunched = await relaunchAt(app, '2027-01-11T07:30:00');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 pending']);
  });

  it.each([
    ['07:05:10', 'pending'],
    ['07:05:11', 'skipped'],
  ])('without a retry alarm, opened at %s, the event is %s', async (time, expectedOutcome) => {
    const app = await stopWithAppClosed({ canScheduleRetry: false });

    const relaunched = await relaunchAt(app, `2027-01-11T${time}`);

    expect(relaunched.store.getState().wakeEvents[0].outcome).toBe(expectedOutcome);
  });

  it('records no dismissal if the mission was opened within 5 minutes', async () => {
    const app = await relaunchAt(
      await stopWithAppClosed({ canScheduleRetry: false }),
      '2027-01-11T07:02:00',
    );
    app.services.alarmScheduler.retryAlarm = null;

    const relaunched = await relaunchAt(app, '2027-01-11T07:20:00');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 pending']);
  });
});

it('stops a ringing system alarm whose event is already resolved', async () => {
  const { app, services } = await launchWithAlarms([buildAlarm()], {
    data: { wakeEvents: [buildWakeEvent()] },
  });

  await advanceTo(app, '2027-01-11T07:00:00');

  expect(services.alarmScheduler.getRingingAlarm()).toBeNull();
  expect(services.alarmScheduler.retryAlarm).toBeNull();
});

describe('with notification delivery', () => {
  const permissions = { alarms: 'unavailable' };

  it('schedules follow-ups for the nearest occurrence in advance', async () => {
    const { services } = await launchWithAlarms([buildAlarm()], { permissions });

    expect(services.alarmScheduler.retryAlarm.fireAt).toEqual(new Date('2027-01-11T07:00:30'));
  });

  it('moves the follow-ups to the next occurrence on completion', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()], { permissions });
    await advanceTo(app, '2027-01-11T07:01:00');

    await completeWakeMission(app, FIFTEEN_SQUATS);

    expect(services.alarmScheduler.retryAlarm.fireAt).toEqual(new Date('2027-01-12T07:00:30'));
  });
});
