import { createNativeHaptics } from '~/services/native/nativeHaptics';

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
