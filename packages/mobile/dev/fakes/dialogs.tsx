// System alerts, with the role `alertdialog`.
import type { ReactNode } from 'react';

import type { DialogService } from '../../src/platform';
import { presentModal, SystemModal } from './SystemModal';

interface SystemAlert {
  title: string;
  message?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user presses `confirmLabel`. */
export function presentAlert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: SystemAlert): Promise<boolean> {
  return presentModal<boolean>(close => (
    <SystemModal variant="alert" label={title} onDismiss={() => close(false)}>
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      <footer>
        {cancelLabel && <button onClick={() => close(false)}>{cancelLabel}</button>}
        <button className={isDestructive ? 'destructive' : 'default'} onClick={() => close(true)}>
          {confirmLabel}
        </button>
      </footer>
    </SystemModal>
  ));
}

export const fakeDialogService: DialogService = { confirm: presentAlert };
