import { createNativeConfirmDialog } from '~/services/native/nativeConfirmDialog';
import { createNativeHaptics } from '~/services/native/nativeHaptics';
import { createNativeKeepAwake } from '~/services/native/nativeKeepAwake';
import { createNativeLocale } from '~/services/native/nativeLocale';

it.each([
  ['Delete', 'destructive', true],
  ['Keep', 'cancel', false],
])('resolves the dialog button %s, styled %s, to %s', async (text, style, expected) => {
  const dialog = createNativeConfirmDialog({
    alert: (_title, _message, buttons) =>
      buttons.find((button) => button.text === text && button.style === style).onPress(),
  });

  const isConfirmed = await dialog.requestConfirmation({
    title: 'Delete alarm?',
    message: 'It will not ring again.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep',
    isDestructive: true,
  });

  expect(isConfirmed).toBe(expected);
});

it.each([
  ['selection', 'selection'],
  ['impact', 'impact medium'],
  ['success', 'notification success'],
  ['warning', 'notification warning'],
])('plays haptic feedback %s as %s', (feedback, expectedCall) => {
  const calls = [];
  const haptics = createNativeHaptics({
    ImpactFeedbackStyle: { Medium: 'medium' },
    NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
    selectionAsync: () => calls.push('selection'),
    impactAsync: (style) => calls.push(`impact ${style}`),
    notificationAsync: (type) => calls.push(`notification ${type}`),
  });

  haptics.playFeedback(feedback);

  expect(calls).toEqual([expectedCall]);
});

it('keeps the screen on while one of two locks is held', () => {
  const activeTags = new Set();
  const keepAwake = createNativeKeepAwake({
    activateKeepAwakeAsync: (tag) => activeTags.add(tag),
    deactivateKeepAwake: (tag) => activeTags.delete(tag),
  });
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});

it.each([
  [
    { uses24hourClock: false, firstWeekday: 1 },
    { is24HourClock: false, firstWeekday: 0 },
  ],
  [
    { uses24hourClock: true, firstWeekday: 7 },
    { is24HourClock: true, firstWeekday: 6 },
  ],
])('converts calendar %j to locale settings', (calendar, expectedSettings) => {
  const locale = createNativeLocale({ getCalendars: () => [calendar] });

  expect(locale.getSettings()).toEqual(expectedSettings);
});
