import type { ConfirmDialog, ConfirmRequest } from '~/services/confirmDialog';

export interface FakeConfirmDialog extends ConfirmDialog {
  openRequest: ConfirmRequest | null;
  /** Closes the open dialog with the user's choice. */
  closeDialog(isConfirmed: boolean): void;
}

export function createFakeConfirmDialog(): FakeConfirmDialog {
  let resolveRequest: ((isConfirmed: boolean) => void) | null = null;
  const dialog: FakeConfirmDialog = {
    openRequest: null,
    requestConfirmation(request) {
      dialog.openRequest = request;
      return new Promise((resolve) => {
        resolveRequest = resolve;
      });
    },
    closeDialog(isConfirmed) {
      if (resolveRequest === null) throw new Error('closeDialog requires an open dialog');
      resolveRequest(isConfirmed);
      resolveRequest = null;
      dialog.openRequest = null;
    },
  };
  return dialog;
}
