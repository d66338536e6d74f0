import { reconcileState } from '~/features/reconcile/reconcileState';
import { completeRun, startRun } from '~/features/windDown/run/runActions';
import { saveWindDown } from '~/features/windDown/setup/saveWindDown';
import { buildWindDown } from '~test/builders/windDownBuilders';
import { advanceTo, relaunchAt } from '~test/launchApp';
import { setTimeZone } from '~test/timeZone';

import { launchWithWindDown, listNightOutcomes } from './launchWithWindDown';

function launchWithPendingNight() {
  return launchWithWindDown({}, { now: '2027-01-11T23:00:00' });
}

describe('reconciliation', () => {
  it.each([
    ['2027-01-11T22:29:59', []],
    ['2027-01-11T22:30:00', ['2027-01-11 pending']],
    ['2027-01-12T04:29:59', ['2027-01-11 pending']],
    ['2027-01-12T04:30:00', ['2027-01-11 missed']],
  ])('with the app open until %s, records %j', async (time, expected) => {
    const app = await launchWithWindDown();

    await advanceTo(app, time);

    expect(listNightOutcomes(app)).toEqual(expected);
  });

  it('dates a start after midnight by the evening before', async () => {
    const app = await launchWithWindDown({ startTime: '00:30' });

    await advanceTo(app, '2027-01-12T00:30:00');

    expect(listNightOutcomes(app)).toEqual(['2027-01-11 pending']);
  });

  it('records each night of a week with the app closed', async () => {
    const app = await relaunchAt(await launchWithWindDown(), '2027-01-18T23:00:00');

    expect(listNightOutcomes(app)).toEqual([
      '2027-01-11 missed',
      '2027-01-12 missed',
      '2027-01-13 missed',
      '2027-01-14 missed',
      '2027-01-15 missed',
      '2027-01-16 missed',
      '2027-01-17 missed',
      '2027-01-18 pending',
    ]);
  });

  it('records one night for a start time that daylight saving repeats', async () => {
    const now = '2027-10-30T20:00:00+02:00';
    const app = await launchWithWindDown({ startTime: '02:30', activeSince: now }, { now });

    await advanceTo(app, '2027-10-31T02:45:00+02:00');
    await advanceTo(app, '2027-10-31T07:30:00+01:00');

    expect(listNightOutcomes(app)).toEqual(['2027-10-30 missed']);
  });

  it('keeps the same array if no event changes', async () => {
    const app = await launchWithPendingNight();
    const { nightEvents } = app.store.getState();

    await reconcileState(app);

    expect(app.store.getState().nightEvents).toBe(nightEvents);
  });
});

describe('time zone and clock changes', () => {
  it('records no miss for the nights that a clock change skips', async () => {
    const app = await launchWithPendingNight();

    app.services.clock.setWallClock('2027-01-20T12:00:00');
    await reconcileState(app);

    expect(listNightOutcomes(app)).toEqual([]);
  });

  it('records no miss for a pending night that is already over in the new zone', async () => {
    const app = await launchWithPendingNight();

    setTimeZone('Asia/Tokyo');
    await reconcileState(app);

    expect(listNightOutcomes(app)).toEqual([]);
  });

  it('starts the night at the local time of the new zone', async () => {
    const app = await launchWithPendingNight();
    setTimeZone('Europe/London');
    await reconcileState(app);
    expect(listNightOutcomes(app)).toEqual([]);

    await advanceTo(app, '2027-01-11T22:30:00Z');

    expect(listNightOutcomes(app)).toEqual(['2027-01-11 pending']);
  });

  it('keeps recording nights after the clock is set back to before the last save', async () => {
    const app = await launchWithWindDown();
    app.services.clock.setWallClock('2027-01-05T12:00:00');
    await reconcileState(app);

    await advanceTo(app, '2027-01-05T22:30:00');

    expect(listNightOutcomes(app)).toEqual(['2027-01-05 pending']);
  });
});

describe('edits', () => {
  it('records no miss for a night that started before the first save', async () => {
    const app = await launchWithWindDown(
      {},
      { now: '2027-01-11T23:00:00', data: { windDown: null } },
    );
    await saveWindDown(app, buildWindDown());

    await advanceTo(app, '2027-01-12T12:00:00');

    expect(listNightOutcomes(app)).toEqual([]);
  });

  it.each([
    [{ startTime: '16:00' }, []],
    [{ startTime: '23:45' }, []],
    [{ enabled: false }, []],
    [{ startTime: '22:00' }, ['2027-01-11 pending']],
    [{ steps: [] }, ['2027-01-11 pending']],
  ])('after saving %j during a pending night, records %j', async (changes, expected) => {
    const app = await launchWithPendingNight();

    await saveWindDown(app, buildWindDown(changes));

    expect(listNightOutcomes(app)).toEqual(expected);
  });

  it('records no miss for the nights on which the wind-down was disabled', async () => {
    const app = await launchWithWindDown({ enabled: false });
    await advanceTo(app, '2027-01-15T23:00:00');

    await saveWindDown(app, buildWindDown());
    await advanceTo(app, '2027-01-16T12:00:00');

    expect(listNightOutcomes(app)).toEqual([]);
  });

  it.each([{ startTime: '01:00' }, { enabled: false }])(
    'keeps a completed night after saving %j',
    async (changes) => {
      const app = await launchWithPendingNight();
      startRun(app);
      completeRun(app);

      await saveWindDown(app, buildWindDown(changes));
      await advanceTo(app, '2027-01-12T12:00:00');

      expect(listNightOutcomes(app)).toEqual(['2027-01-11 completed']);
    },
  );

  it('keeps a missed night that a later start time would reopen', async () => {
    const app = await launchWithWindDown({}, { now: '2027-01-12T05:00:00' });
    await saveWindDown(app, buildWindDown({ startTime: '23:30' }));

    startRun(app);
    completeRun(app);

    expect(listNightOutcomes(app)).toEqual(['2027-01-11 missed']);
  });
});
