import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';

type Props = { noun: 'session' | 'goal'; message: string; onDelete: () => void };

/** A header button that asks before it deletes. */
export function DeleteButton({ noun, message, onDelete }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${noun}`}
        variant="plainDanger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${noun}?`}
          message={message}
          confirmLabel="Delete"
          onConfirm={() => {
            setIsConfirming(false);
            onDelete();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
