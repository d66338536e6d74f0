import { reconcileState } from '~/features/reconcile/reconcileState';
import { startRun } from '~/features/windDown/run/runActions';
import { advanceTo } from '~test/launchApp';

import { launchWithWindDown } from './launchWithWindDown';

it('ends a step whose deadline passes during a native call of a reconciliation', async () => {
  const app = await launchWithWindDown();
  const { alarmScheduler, clock } = app.services;
  const { getStatus } = alarmScheduler;
  startRun(app);
  await advanceTo(app, '2027-01-11T21:01:59.990');
  alarmScheduler.getStatus = async () => {
    await new Promise(setImmediate);
    clock.setWallClock('2027-01-11T21:02:00.010');
    return getStatus();
  };
  await reconcileState(app);
  alarmScheduler.getStatus = getStatus;

  await advanceTo(app, '2027-01-11T21:02:01');

  expect(app.store.getState().windDownRun.stepIndex).toBe(1);
});
