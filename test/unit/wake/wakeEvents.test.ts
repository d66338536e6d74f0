import { deleteAlarm, saveAlarm, setAlarmEnabled } from '~/features/alarms/alarmActions';
import { reconcileState } from '~/features/reconcile/reconcileState';
import { completeWakeMission } from '~/features/wake/completeWakeMission';
import { saveMissionProgress } from '~/features/wake/missionProgress';
import { selectStreak } from '~/state/selectors';
import { buildAlarm, buildWakeEvent } from '~test/builders/alarmBuilders';
import { advanceTo, launchApp, relaunchAt, waitUntilIdle } from '~test/launchApp';

import { FIFTEEN_SQUATS, launchWithAlarms, listOutcomes } from './launchWithAlarms';

describe('creation', () => {
  it('creates a pending event at the fire time while the app is open', async () => {
    const { app } = await launchWithAlarms([buildAlarm()]);

    await advanceTo(app, '2027-01-11T07:00:00');

    expect(listOutcomes(app)).toEqual(['2027-01-11T07:00:00+01:00 pending']);
  });

  it('creates no second event on a repeated reconciliation', async () => {
    const { app } = await launchWithAlarms([buildAlarm()], { now: '2027-01-11T07:01:00' });

    await Promise.all([reconcileState(app), reconcileState(app)]);

    expect(listOutcomes(app)).toHaveLength(1);
  });

  it('creates an event for each occurrence of three weeks with the app closed', async () => {
    const { app } = await launchWithAlarms([buildAlarm()]);

    const relaunched = await relaunchAt(app, '2027-01-31T12:00:00');

    expect(listOutcomes(relaunched)).toHaveLength(15);
  });

  it('creates no event for a 07:00 alarm saved at 07:00:20', async () => {
    const { app } = await launchWithAlarms([]);
    await advanceTo(app, '2027-01-11T07:00:20');

    await saveAlarm(app, null, buildAlarm());

    expect(listOutcomes(app)).toEqual([]);
  });

  it('creates no event for a time before the alarm was enabled', async () => {
    const { app } = await launchWithAlarms([buildAlarm({ enabled: false })]);
    await advanceTo(app, '2027-01-13T07:30:00');

    await setAlarmEnabled(app, 'alarm-1', true);

    expect(listOutcomes(app)).toEqual([]);
  });

  it('fires a one-time alarm once and disables it', async () => {
    const { app } = await launchWithAlarms([], { now: '2027-01-11T23:00:00' });
    await saveAlarm(app, null, buildAlarm({ time: '05:00', weekdays: [] }));

    const relaunched = await relaunchAt(app, '2027-01-13T12:00:00');

    expect(listOutcomes(relaunched)).toEqual(['2027-01-12T05:00:00+01:00 skipped']);
    expect(relaunched.store.getState().alarms[0].enabled).toBe(false);
  });

  it('keeps the mission that the event fired with after an edit', async () => {
    const { app } = await launchWithAlarms([buildAlarm()], { now: '2027-01-11T07:01:00' });

    await saveAlarm(app, 'alarm-1', buildAlarm({ missionType: 'pushUp', repTarget: 5 }));

    expect(app.store.getState().wakeEvents).toMatchObject([
      { missionType: 'squat', repTarget: 15 },
    ]);
  });

  it('creates no skip for an alarm that was edited, then deleted', async () => {
    const { app } = await launchWithAlarms([buildAlarm()]);
    await saveAlarm(app, 'alarm-1', buildAlarm({ time: '07:30' }));
    await deleteAlarm(app, 'alarm-1');

    const relaunched = await relaunchAt(app, '2027-01-13T12:00:00');

    expect(listOutcomes(relaunched)).toEqual([]);
  });
});

describe('an alarm that the system refused', () => {
  const permissions = { alarms: 'denied', notifications: 'denied' };

  it('rings if the app is open at its time', async () => {
    const { app } = await launchWithAlarms([buildAlarm()], { permissions });

    await advanceTo(app, '2027-01-11T07:00:00');

    expect(listOutcomes(app)).toEqual(['2027-01-11T07:00:00+01:00 pending']);
  });

  it('creates no event if the app is closed at its time', async () => {
    const { app } = await launchWithAlarms([buildAlarm()], { permissions });

    const relaunched = await relaunchAt(app, '2027-01-11T07:10:00');

    expect(listOutcomes(relaunched)).toEqual([]);
  });
});

describe('expiry', () => {
  it.each([
    ['07:59:59', 'pending'],
    ['08:00:00', 'skipped'],
  ])('at %s the 07:00 event is %s', async (time, expectedOutcome) => {
    const { app } = await launchWithAlarms([buildAlarm()], { now: '2027-01-11T07:00:00' });

    await advanceTo(app, `2027-01-11T${time}`);

    expect(app.store.getState().wakeEvents[0].outcome).toBe(expectedOutcome);
  });

  it('records one skip and a streak of 0 after launches at 08:01 and 08:05', async () => {
    const wakeEvents = [buildWakeEvent({ scheduledAt: '2027-01-08T07:00:00+01:00' })];
    const { app } = await launchWithAlarms([buildAlarm()], { data: { wakeEvents } });

    const firstLaunch = await relaunchAt(app, '2027-01-11T08:01:00');
    const secondLaunch = await relaunchAt(firstLaunch, '2027-01-11T08:05:00');

    expect(listOutcomes(secondLaunch).slice(1)).toEqual(['2027-01-11T07:00:00+01:00 skipped']);
    expect(selectStreak(secondLaunch.store.getState()).current).toBe(0);
  });

  it('reports a skip on the first launch only', async () => {
    const { app } = await launchWithAlarms([buildAlarm()], { now: '2027-01-11T08:01:00' });

    const relaunched = await relaunchAt(app, '2027-01-11T08:05:00');

    expect(app.store.getState().skippedWakeEvent).not.toBeNull();
    expect(relaunched.store.getState().skippedWakeEvent).toBeNull();
  });

  it('reports a skip recorded in the background on the next foreground launch', async () => {
    const { app, services } = await launchWithAlarms([buildAlarm()]);
    services.appLifecycle.setState('background');
    await waitUntilIdle(app);
    const backgroundLaunch = await relaunchAt(app, '2027-01-11T08:30:00');
    backgroundLaunch.terminate();
    services.appLifecycle.setState('active');

    const relaunched = await launchApp(services);

    expect(relaunched.store.getState().skippedWakeEvent).toMatchObject({ outcome: 'skipped' });
  });

  it('keeps the counted reps on a skipped event', async () => {
    const { app } = await launchWithAlarms([buildAlarm()], { now: '2027-01-11T07:01:00' });
    saveMissionProgress(app, { missionType: 'squat', repsDone: 7 });

    const relaunched = await relaunchAt(app, '2027-01-11T09:00:00');

    expect(relaunched.store.getState().wakeEvents).toMatchObject([
      { outcome: 'skipped', repsDone: 7 },
    ]);
  });
});

describe('completion', () => {
  it('completes both events if a second alarm fires during the mission', async () => {
    const alarms = [buildAlarm(), buildAlarm({ id: 'alarm-2', time: '07:05' })];
    const { app } = await launchWithAlarms(alarms, { now: '2027-01-11T07:01:00' });
    await advanceTo(app, '2027-01-11T07:06:00');

    await completeWakeMission(app, FIFTEEN_SQUATS);

    expect(listOutcomes(app)).toEqual([
      '2027-01-11T07:00:00+01:00 completed',
      '2027-01-11T07:05:00+01:00 completed',
    ]);
  });

  it('does not change a skipped event', async () => {
    const { app } = await launchWithAlarms([buildAlarm()], { now: '2027-01-11T08:00:00' });

    await completeWakeMission(app, FIFTEEN_SQUATS);

    expect(listOutcomes(app)).toEqual(['2027-01-11T07:00:00+01:00 skipped']);
  });
});
