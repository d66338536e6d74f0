import { buildAlarm } from '~test/builders/alarmBuilders';

import { buildRetryAlarm, createScheduler } from './createScheduler';

const STOP = {
  alarmId: 'alarm-1',
  scheduledAt: '2027-01-11T07:00:00+01:00',
  stoppedAtMs: Date.parse('2027-01-11T06:00:05Z'),
};

let scheduler, alarmKit, notifications;

beforeEach(() => {
  ({ scheduler, alarmKit, notifications } = createScheduler('granted'));
});

describe('schedule', () => {
  it('passes the alarm, the retry delay and the timeout to AlarmKit', async () => {
    await scheduler.schedule(buildAlarm({ time: '06:45', weekdays: [0, 6] }));

    expect(alarmKit.alarms[0].request).toEqual({
      alarmId: 'alarm-1',
      label: 'Work',
      title: 'Work',
      sound: 'sunrise',
      trigger: { timeOfDay: { hour: 6, minute: 45, weekdays: [0, 6] } },
      retryDelaySeconds: 30,
      timeoutSeconds: 3600,
    });
  });

  it('uses the default title for an empty label', async () => {
    await scheduler.schedule(buildAlarm({ label: '' }));

    expect(alarmKit.alarms[0].request.title).toBe('Time to get up');
  });

  it('replaces the previous system alarm of the same alarm', async () => {
    await scheduler.schedule(buildAlarm());

    await scheduler.schedule(buildAlarm({ time: '08:00' }));

    expect((await scheduler.getStatus()).scheduledAlarms).toEqual([
      { alarmId: 'alarm-1', systemAlarmId: 'UUID-2', delivery: 'system' },
    ]);
  });

  it('refuses with limitReached at the AlarmKit limit', async () => {
    alarmKit.maxAlarmCount = 0;

    const result = await scheduler.schedule(buildAlarm());

    expect(result).toEqual({ systemAlarmId: null, refusalReason: 'limitReached' });
  });

  it('refuses with systemError if AlarmKit rejects', async () => {
    alarmKit.scheduleAlarm = () => Promise.reject(new Error('AlarmKit failed'));

    const result = await scheduler.schedule(buildAlarm());

    expect(result).toEqual({ systemAlarmId: null, refusalReason: 'systemError' });
  });

  it('refuses with permissionMissing if neither delivery has permission', async () => {
    alarmKit.authorizationStatus = 'denied';
    notifications.isGranted = false;

    const result = await scheduler.schedule(buildAlarm());

    expect(result).toEqual({ systemAlarmId: null, refusalReason: 'permissionMissing' });
  });
});

describe('with an alarm and its retry alarm', () => {
  beforeEach(async () => {
    await scheduler.schedule(buildAlarm());
    await scheduler.setRetryAlarm(buildRetryAlarm());
  });

  it('reports only the latest retry alarm', async () => {
    await scheduler.setRetryAlarm(buildRetryAlarm('07:00:40'));

    expect((await scheduler.getStatus()).retryAlarm).toEqual(buildRetryAlarm('07:00:40'));
  });

  it('keeps the previous retry alarm if its replacement is refused', async () => {
    alarmKit.maxAlarmCount = 2;

    await expect(scheduler.setRetryAlarm(buildRetryAlarm('07:00:40'))).rejects.toThrow('limit');

    expect((await scheduler.getStatus()).retryAlarm).toEqual(buildRetryAlarm('07:00:30'));
  });

  it('leaves the retry alarm when the alarm is cancelled', async () => {
    await scheduler.cancel('alarm-1');

    expect(alarmKit.alarms).toMatchObject([{ systemAlarmId: 'UUID-2' }]);
  });

  it('leaves the alarm when the retry alarm is cancelled', async () => {
    await scheduler.setRetryAlarm(null);

    expect(alarmKit.alarms).toMatchObject([{ systemAlarmId: 'UUID-1' }]);
  });

  it('reports a ringing retry alarm', async () => {
    alarmKit.alarms[1].isAlerting = true;

    expect((await scheduler.getStatus()).isRinging).toBe(true);
  });

  it('stops a ringing alarm', async () => {
    alarmKit.alarms[0].isAlerting = true;

    await scheduler.stopRinging();

    expect((await scheduler.getStatus()).isRinging).toBe(false);
  });

  it('removes alarms and stops in cancelAll', async () => {
    alarmKit.stops = [STOP];

    await scheduler.cancelAll();

    expect(await alarmKit.getState()).toEqual({ alarms: [], stops: [] });
  });
});

describe('stop log', () => {
  it('converts the stop time to a Date', async () => {
    alarmKit.stops = [STOP];

    const { stops } = await scheduler.getStatus();

    expect(stops[0].stoppedAt).toEqual(new Date('2027-01-11T07:00:05+01:00'));
  });

  it('removes the stops of resolved occurrences', async () => {
    alarmKit.stops = [STOP];

    await scheduler.markResolved(new Date('2027-01-11T07:00:00+01:00'));

    expect(alarmKit.stops).toEqual([]);
  });
});
