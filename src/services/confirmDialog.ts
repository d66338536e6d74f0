export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface ConfirmDialog {
  /** Resolves to true if the user confirms. */
  requestConfirmation(request: ConfirmRequest): Promise<boolean>;
}
