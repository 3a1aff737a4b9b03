export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface Dialogs {
  /** Resolves to true when the user chooses `confirmLabel`, and to false on any other dismissal. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}
