import { saveAlarm } from '~/features/alarms/alarmActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { completeWakeMission } from '~/features/wake/completeWakeMission';
import { buildAlarm } from '~test/builders/alarmBuilders';
import { advanceTo, launchApp, relaunchAt } from '~test/launchApp';
import { setTimeZone } from '~test/timeZone';

import { FIFTEEN_SQUATS, launchWithAlarms, listOutcomes } from './launchWithAlarms';

describe('time zone and clock changes', () => {
  it('fires at 07:00 London time, with no skip for 07:00 Berlin time', async () => {
    const alarm = buildAlarm({ activeSince: '2027-01-12T09:00:00+01:00' });
    const { app } = await launchWithAlarms([alarm], { now: '2027-01-12T09:00:00' });
    setTimeZone('Europe/London');

    const relaunched = await relaunchAt(app, '2027-01-13T07:00:30Z');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-13T07:00:00Z pending']);
  });

  it('records a skip from the native log after a time zone change', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()]);
    app.terminate();
    services.clock.jumpTo('2027-01-11T07:00:10');
    services.alarmScheduler.pressStop();
    setTimeZone('America/New_York');

    const relaunched = await relaunchAt(app, '2027-01-11T15:00:00-05:00');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 skipped']);
  });

  it('creates no skip when the clock is set three days forward', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()]);
    app.terminate();
    services.clock.setWallClock('2027-01-14T12:00:00');

    const relaunched = await launchApp(services);

    expect(listOutcomes(relaunched)).toEqual([]);
  });

  it('keeps a completed event when the clock is set back over its fire time', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()], {
      now: '2027-01-11T07:01:00',
    });
    await completeWakeMission(app, FIFTEEN_SQUATS);
    services.clock.setWallClock('2027-01-11T06:30:00');
    await reconcileState(app);

    await advanceTo(app, '2027-01-11T07:00:00');

    expect(listOutcomes(app)).toEqual(['2027-01-11T07:00:00+01:00 completed']);
  });

  it('fires an alarm that was saved while the clock was a day ahead', async () => {
    const { app, services } = await launchWithAlarms([], { now: '2027-01-12T06:00:00' });
    await saveAlarm(app, null, buildAlarm());
    services.clock.setWallClock('2027-01-11T06:00:00');

    const relaunched = await relaunchAt(app, '2027-01-11T07:00:30');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 pending']);
  });

  it('fires an alarm that the clock was set back over, at a launch after its save time', async () => {
    const { app, services } = await launchWithAlarms([], { now: '2027-01-11T07:10:00' });
    await saveAlarm(app, null, buildAlarm());
    services.clock.setWallClock('2027-01-11T06:40:00');

    const relaunched = await relaunchAt(app, '2027-01-11T07:12:00');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 pending']);
  });

  it('creates no second event from a stop after the clock is set back and the alarm edited', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()]);
    app.terminate();
    services.clock.jumpTo('2027-01-11T07:00:10');
    services.alarmScheduler.pressStop();
    services.clock.setWallClock('2027-01-11T06:30:00');
    const relaunched = await launchApp(services);
    await completeWakeMission(relaunched, FIFTEEN_SQUATS);

    await saveAlarm(relaunched, 'alarm-1', buildAlarm({ time: '08:00' }));

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 completed']);
  });

  it('moves the retry alarm when the clock is set back in the background', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()], {
      now: '2027-01-11T07:40:00',
    });
    services.appLifecycle.setState('background');
    services.clock.setWallClock('2027-01-11T07:10:00');

    await reconcileState(app);

    expect(services.alarmScheduler.retryAlarm.fireAt).toEqual(new Date('2027-01-11T07:10:30'));
  });

  it('schedules a one-time alarm again if a time zone change hid its ring', async () => {
    const alarm = buildAlarm({ weekdays: [] });
    const { app, services } = await launchWithAlarms([alarm]);
    setTimeZone('Europe/London');

    await relaunchAt(app, '2027-01-11T09:00:00Z');

    expect([...services.alarmScheduler.entries.keys()]).toEqual(['alarm-1']);
  });

  it('fires after a reboot whose uptime has just exceeded the previous uptime of 60 minutes', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()]);
    app.terminate();
    services.clock.jumpTo('2027-01-11T06:10:00');
    services.clock.setMonotonicMs(0);

    const relaunched = await relaunchAt(app, '2027-01-11T07:15:00');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 pending']);
  });

  it('records a skip across a reboot', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()]);
    app.terminate();
    services.clock.jumpTo('2027-01-11T09:00:00');
    services.clock.setMonotonicMs(0);

    const relaunched = await launchApp(services);

    expect(listOutcomes(relaunched)).toEqual(['2027-01-11T07:00:00+01:00 skipped']);
  });
});
