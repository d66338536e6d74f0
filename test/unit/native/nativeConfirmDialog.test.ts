import { createNativeConfirmDialog } from '~/services/native/nativeConfirmDialog';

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
