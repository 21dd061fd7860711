import type { ReactElement, ReactNode } from 'react';

import { ConfirmActions, Dialog } from './Dialog';

type DestructiveDialogProps = {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** While the confirmed work runs, the dialog has no buttons and cannot be dismissed. */
  isBusy?: boolean;
  children: ReactNode;
};

/** Asks before an action that cannot be undone. */
export function DestructiveDialog({
  title,
  isBusy = false,
  children,
  ...actionProps
}: DestructiveDialogProps): ReactElement {
  if (isBusy) return <Dialog title={title}>{children}</Dialog>;
  return (
    <Dialog
      title={title}
      onDismiss={actionProps.onCancel}
      actions={<ConfirmActions isDestructive {...actionProps} />}
    >
      {children}
    </Dialog>
  );
}
