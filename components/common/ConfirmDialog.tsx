import type { ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props): ReactElement {
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={onCancel}
      actions={
        <>
          <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    />
  );
}
