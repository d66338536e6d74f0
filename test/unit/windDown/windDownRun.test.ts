import { reconcileState } from '~/features/reconcile/reconcileState';
import { completeRun, endStepEarly, startRun } from '~/features/windDown/run/runActions';
import { saveWindDown } from '~/features/windDown/setup/saveWindDown';
import { buildWindDown } from '~test/builders/windDownBuilders';
import { advanceTo, relaunchAt } from '~test/launchApp';

import { launchWithWindDown, listNightOutcomes } from './launchWithWindDown';

async function startRunAt(now = '2027-01-11T22:30:00', overrides = {}) {
  const app = await launchWithWindDown(overrides, { now });
  startRun(app);
  return app;
}

function getRun(app) {
  return app.store.getState().windDownRun;
}

describe('steps', () => {
  it('starts the next step when a timer ends', async () => {
    const app = await startRunAt();

    await advanceTo(app, '2027-01-11T22:32:00');

    expect(getRun(app).stepIndex).toBe(1);
  });

  it.each([
    ['2027-01-11T22:31:59', 0, '2027-01-11T22:30:00+01:00'],
    ['2027-01-11T22:35:00', 1, '2027-01-11T22:32:00+01:00'],
    ['2027-01-12T02:00:00', 2, '2027-01-11T22:37:00+01:00'],
  ])('after a relaunch at %s, is at step index %i', async (time, stepIndex, stepStartedAt) => {
    const app = await relaunchAt(await startRunAt(), time);

    expect(getRun(app)).toMatchObject({ stepIndex, stepStartedAt });
  });

  it('does not skip the proof', async () => {
    const app = await startRunAt('2027-01-11T22:30:00', { steps: [] });

    endStepEarly(app);

    expect(getRun(app).stepIndex).toBe(0);
    expect(listNightOutcomes(app)).toEqual(['2027-01-11 pending']);
  });

  it('continues the run in progress on a second start', async () => {
    const app = await startRunAt();
    endStepEarly(app);

    startRun(app);

    expect(getRun(app).stepIndex).toBe(1);
  });

  it.each([
    ['2027-01-11T23:31:00', '2027-01-11T23:30:00+01:00'],
    ['2027-01-11T21:31:00', '2027-01-11T21:30:00+01:00'],
  ])('keeps 1 elapsed minute when the clock is set to %s', async (time, stepStartedAt) => {
    const app = await startRunAt();
    await advanceTo(app, '2027-01-11T22:31:00');

    app.services.clock.setWallClock(time);
    await reconcileState(app);

    expect(getRun(app)).toMatchObject({ stepIndex: 0, stepStartedAt });
  });

  it('keeps its steps when the wind-down is edited', async () => {
    const app = await startRunAt();
    endStepEarly(app);

    await saveWindDown(app, buildWindDown({ steps: [] }));

    expect(getRun(app)).toMatchObject({
      stepIndex: 1,
      steps: [{ text: 'Stretch' }, { text: 'Read' }],
    });
  });
});

describe('completion', () => {
  it.each([
    ['2027-01-11T18:29:59', null],
    ['2027-01-11T18:30:00', '2027-01-11'],
    ['2027-01-12T04:29:59', '2027-01-11'],
    ['2027-01-12T04:30:00', null],
  ])('at %s, completes the night of %s', async (now, expected) => {
    const app = await startRunAt(now);

    expect(completeRun(app).nightDate).toBe(expected);
  });

  it('keeps a night that was completed before its start', async () => {
    const app = await startRunAt('2027-01-11T21:00:00');
    completeRun(app);

    await advanceTo(app, '2027-01-12T12:00:00');

    expect(app.store.getState().nightEvents).toEqual([
      {
        id: '2027-01-11',
        date: '2027-01-11',
        outcome: 'completed',
        completedAt: '2027-01-11T21:00:00+01:00',
      },
    ]);
  });

  it('counts a practice run that ends after the night opens', async () => {
    const app = await startRunAt('2027-01-11T18:25:00');
    await advanceTo(app, '2027-01-11T18:32:00');

    completeRun(app);

    expect(listNightOutcomes(app)).toEqual(['2027-01-11 completed']);
  });

  it('treats a second run of one night as practice', async () => {
    const app = await startRunAt();
    completeRun(app);

    startRun(app);

    expect(getRun(app).nightDate).toBeNull();
  });

  it('ignores a proof that is reported twice', async () => {
    const app = await startRunAt();
    completeRun(app);

    expect(completeRun(app)).toBeNull();
    expect(app.services.soundPlayer.playedEffects).toEqual(['success']);
  });
});

describe('expiry', () => {
  it.each(['2027-01-12T07:00:00', '2027-01-12T22:30:00'])(
    'discards the previous night’s run on a relaunch at %s',
    async (time) => {
      const app = await relaunchAt(await startRunAt(), time);

      expect(getRun(app)).toBeNull();
    },
  );

  it('does not carry an abandoned practice run into the night', async () => {
    const app = await relaunchAt(await startRunAt('2027-01-11T12:00:00'), '2027-01-11T22:30:00');

    expect(getRun(app)).toBeNull();
  });

  it('discards the run when the wind-down is disabled', async () => {
    const app = await startRunAt();

    await saveWindDown(app, buildWindDown({ enabled: false }));

    expect(getRun(app)).toBeNull();
  });
});
