import { setForegroundPresentation } from '~/services/native/notifications';
import { buildAlarm } from '~test/builders/alarmBuilders';

import { buildRetryAlarm, createScheduler } from './createScheduler';

let scheduler, notifications, clock;

beforeEach(() => {
  ({ scheduler, notifications, clock } = createScheduler('unavailable'));
});

function listTriggers() {
  return [...notifications.pending.values()].map((request) => request.trigger);
}

describe('schedule', () => {
  it.each([
    [[], [{ type: 'calendar', hour: 7, minute: 0, repeats: false }]],
    [[0, 1, 2, 3, 4, 5, 6], [{ type: 'daily', hour: 7, minute: 0 }]],
    [[0], [{ type: 'weekly', hour: 7, minute: 0, weekday: 1 }]],
    [[6], [{ type: 'weekly', hour: 7, minute: 0, weekday: 7 }]],
  ])('creates the triggers for weekdays %j', async (weekdays, expectedTriggers) => {
    await scheduler.schedule(buildAlarm({ weekdays }));

    expect(listTriggers()).toEqual(expectedTriggers);
  });

  it('uses the label, the sound file and the time-sensitive level', async () => {
    await scheduler.schedule(buildAlarm({ label: '100% 起床', sound: 'siren' }));

    expect(notifications.pending.get('alarm:alarm-1:0').content).toMatchObject({
      title: '100% 起床',
      sound: 'siren.wav',
      interruptionLevel: 'timeSensitive',
    });
  });

  it('removes the requests of weekdays that an edit removed', async () => {
    await scheduler.schedule(buildAlarm());

    await scheduler.schedule(buildAlarm({ weekdays: [3] }));

    expect(listTriggers()).toMatchObject([{ weekday: 4 }]);
  });

  it('leaves no request after the third weekday fails', async () => {
    notifications.failingIdentifier = 'alarm:alarm-1:2';

    const { refusalReason } = await scheduler.schedule(buildAlarm());

    expect(refusalReason).toBe('systemError');
    expect(listTriggers()).toEqual([]);
  });
});

describe('follow-ups', () => {
  it('schedules 20 in local time, 30 seconds apart, for an upcoming occurrence', async () => {
    await scheduler.setRetryAlarm(buildRetryAlarm());

    const date = { type: 'calendar', year: 2027, month: 1, day: 11, hour: 7 };
    expect(listTriggers()).toHaveLength(20);
    expect(listTriggers().at(0)).toEqual({ ...date, minute: 0, second: 30 });
    expect(listTriggers().at(-1)).toEqual({ ...date, minute: 10, second: 0 });
  });

  it('keeps only those between the current time and the wake deadline', async () => {
    await scheduler.setRetryAlarm(buildRetryAlarm());
    clock.jumpTo('2027-01-11T07:58:40');

    await scheduler.setRetryAlarm(buildRetryAlarm('07:58:30'));

    expect(listTriggers()).toEqual([
      { type: 'date', date: new Date('2027-01-11T07:59:00') },
      { type: 'date', date: new Date('2027-01-11T07:59:30') },
    ]);
  });

  it('keeps the previous series if its replacement fails', async () => {
    await scheduler.setRetryAlarm(buildRetryAlarm());
    notifications.failingIdentifier = 'followUp:0';

    await expect(scheduler.setRetryAlarm(buildRetryAlarm('07:00:40'))).rejects.toThrow('Failed');

    expect(listTriggers()).toHaveLength(20);
  });

  it('reports the next pending one as the retry alarm', async () => {
    await scheduler.setRetryAlarm(buildRetryAlarm());

    await notifications.deliverRequest('followUp:0');

    expect((await scheduler.getStatus()).retryAlarm).toEqual(buildRetryAlarm('07:01:00'));
  });
});

describe('at the fire time', () => {
  beforeEach(async () => {
    await scheduler.schedule(buildAlarm());
    await scheduler.setRetryAlarm(buildRetryAlarm());
    clock.jumpTo('2027-01-11T07:00:00');
  });

  it.each([
    ['06:59:59', ['alarm:alarm-1:0', 'followUp:0']],
    ['07:00:00', []],
  ])('leaves, after markResolved at %s, the delivered notifications %j', async (time, expected) => {
    await notifications.deliverRequest('alarm:alarm-1:0');
    await notifications.deliverRequest('followUp:0');

    await scheduler.markResolved(new Date(`2027-01-11T${time}`));

    expect([...notifications.presented.keys()]).toEqual(expected);
  });

  it('removes pending and delivered notifications in cancelAll', async () => {
    await notifications.deliverRequest('alarm:alarm-1:0');

    await scheduler.cancelAll();

    expect([notifications.pending.size, notifications.presented.size]).toEqual([0, 0]);
  });

  it.each([
    ['alarm:alarm-1:0', false],
    ['followUp:0', true],
  ])(
    'presents %s in the foreground with no banner, sound %s',
    async (identifier, shouldPlaySound) => {
      setForegroundPresentation(notifications);

      const behavior = await notifications.deliverRequest(identifier);

      expect(behavior).toMatchObject({ shouldShowBanner: false, shouldPlaySound });
    },
  );
});
