// A modal that the operating system would draw above the app.
import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';

interface SystemModalProps {
  variant: 'alert' | 'sheet';
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function SystemModal({
  variant,
  label,
  onDismiss,
  children,
}: SystemModalProps): ReactElement {
  return createPortal(
    <dialog
      ref={openDialog}
      role={variant === 'alert' ? 'alertdialog' : 'dialog'}
      aria-label={label}
      className={`system system-${variant}`}
      onCancel={onDismiss}
    >
      {children}
    </dialog>,
    document.body,
  );
}

/** Mounts the element outside the app until it calls `close`, and resolves to that call's value. */
export function presentModal<Result>(
  renderModal: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const root = createRoot(document.createElement('div'));
  return new Promise<Result>(resolve => root.render(renderModal(resolve))).finally(() =>
    root.unmount(),
  );
}
