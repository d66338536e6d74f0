import { reconcileState } from '~/features/reconcile/reconcileState';
import { saveWindDown } from '~/features/windDown/setup/saveWindDown';
import { buildWindDown } from '~test/builders/windDownBuilders';
import { advanceTo } from '~test/launchApp';

import { launchWithWindDown, listNightOutcomes } from './launchWithWindDown';

const NEVER_REQUESTED = { permissions: { notifications: 'undetermined' } };

it('schedules a missing reminder at launch', async () => {
  const { services } = await launchWithWindDown();

  expect(services.reminders.scheduledTime).toBe('22:30');
});

it('does not schedule a correct reminder again', async () => {
  const app = await launchWithWindDown();
  const scheduleSpy = jest.spyOn(app.services.reminders, 'schedule');

  await reconcileState(app);

  expect(scheduleSpy).not.toHaveBeenCalled();
});

it.each([
  [{ startTime: '23:15' }, '23:15'],
  [{ enabled: false }, null],
])('after saving %j, has the reminder at %s', async (changes, expected) => {
  const app = await launchWithWindDown();

  await saveWindDown(app, buildWindDown(changes));

  expect(app.services.reminders.scheduledTime).toBe(expected);
});

it('prompts for notifications on save, then schedules the reminder', async () => {
  const app = await launchWithWindDown({}, NEVER_REQUESTED);

  await saveWindDown(app, buildWindDown());

  expect(app.services.permissions.promptedKinds).toEqual(['notifications']);
  expect(app.services.reminders.scheduledTime).toBe('22:30');
});

it('prompts neither at launch nor when the wind-down is disabled', async () => {
  const app = await launchWithWindDown({}, NEVER_REQUESTED);

  await saveWindDown(app, buildWindDown({ enabled: false }));

  expect(app.services.permissions.promptedKinds).toEqual([]);
});

it('records the night even if the reminder cannot be read', async () => {
  const app = await launchWithWindDown();
  app.services.reminders.getScheduledTime = () => Promise.reject(new Error('unavailable'));

  await advanceTo(app, '2027-01-11T22:30:00');

  expect(listNightOutcomes(app)).toEqual(['2027-01-11 pending']);
  expect(app.store.getState().stepErrors.windDown).toBe('Error: unavailable');
});
