import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { useRestore } from '@/lib/hooks/use-restore';

import { getPreviewContent, getRestoredContent } from './restore-content';
import { TaskDialog, type TaskTexts } from './TaskDialog';

const PREVIEW_TEXTS: TaskTexts = {
  running: { title: 'Checking the backup', message: 'Nothing changes until you confirm.' },
  failed: { title: 'Could not restore', message: 'Nothing on this device was changed.' },
};

const RESTORE_TEXTS: TaskTexts = {
  running: {
    title: 'Restoring',
    message: 'Keep Fennlo open. If you cancel, what was added so far is kept.',
  },
  failed: {
    title: 'Restore stopped partway',
    message: 'Restore the same file again to add the rest. Nothing is added twice.',
  },
};

/** The picker opens before any dialog, since iOS cannot present it while it dismisses a modal. */
export function RestoreButton(): ReactElement {
  const { state, isPicking, isConfirmed, pickFile, confirmRestore, closeRestore } = useRestore();
  return (
    <>
      <Button
        label="Restore from a backup"
        icon="folder-open-outline"
        variant="secondary"
        isBusy={isPicking}
        onPress={pickFile}
      />
      {state && (
        <TaskDialog
          state={state}
          texts={isConfirmed ? RESTORE_TEXTS : PREVIEW_TEXTS}
          getResultContent={(preview) =>
            isConfirmed
              ? getRestoredContent(preview, closeRestore)
              : getPreviewContent(preview, () => confirmRestore(preview), closeRestore)
          }
          onClose={closeRestore}
        />
      )}
    </>
  );
}
