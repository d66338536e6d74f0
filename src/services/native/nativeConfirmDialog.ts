import type { Alert } from 'react-native';

import type { ConfirmDialog } from '~/services/confirmDialog';

export function createNativeConfirmDialog(alert: typeof Alert): ConfirmDialog {
  return {
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      new Promise((resolve) => {
        alert.alert(title, message, [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ]);
      }),
  };
}
