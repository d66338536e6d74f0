import { createNativeReminders } from '~/services/native/nativeReminders';
import { setForegroundPresentation } from '~/services/native/notifications';
import { createFakeClock } from '~test/fakes/fakeClock';
import { createFakeNotifications } from '~test/fakes/libraries/fakeNotifications';

let notifications, reminders, listener;

beforeEach(async () => {
  notifications = createFakeNotifications(createFakeClock('2027-01-11T20:00:00'));
  reminders = createNativeReminders(notifications);
  listener = jest.fn();
  await reminders.schedule('22:00');
});

async function deliverAndTap(identifier) {
  await notifications.deliverRequest(identifier);
  notifications.tapNotification(identifier);
}

it('reports the scheduled time', async () => {
  expect(await reminders.getScheduledTime()).toBe('22:00');
});

it('replaces the daily reminder', async () => {
  await reminders.schedule('00:30');

  expect([...notifications.pending.values()]).toMatchObject([
    { trigger: { type: 'daily', hour: 0, minute: 30 } },
  ]);
});

it('reports no time after cancel', async () => {
  await reminders.cancel();

  expect(await reminders.getScheduledTime()).toBeNull();
});

it('shows a banner in the foreground', async () => {
  setForegroundPresentation(notifications);

  const behavior = await notifications.deliverRequest('windDownReminder');

  expect(behavior.shouldShowBanner).toBe(true);
});

it('reports a tap made while subscribed', async () => {
  reminders.subscribeToTap(listener);

  await deliverAndTap('windDownReminder');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports an earlier tap to the first subscription only', async () => {
  await deliverAndTap('windDownReminder');

  reminders.subscribeToTap(listener);
  reminders.subscribeToTap(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a tap on another notification', async () => {
  const request = { identifier: 'alarm:alarm-1:0', content: {}, trigger: { type: 'daily' } };
  await notifications.scheduleNotificationAsync(request);
  reminders.subscribeToTap(listener);

  await deliverAndTap('alarm:alarm-1:0');

  expect(listener).not.toHaveBeenCalled();
});
