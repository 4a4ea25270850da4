// System alert dialogs. Every text is passed in, localized.

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves to true only when the user presses the confirm button. */
  confirm(options: ConfirmOptions): Promise<boolean>;
}
