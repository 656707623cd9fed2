import { useEffect, useState } from 'react';

import type { PickedFile } from '@/lib/services/document-picker';
import type { RestorePreview } from '@/lib/storage/backup/restore-backup';
import { previewRestore, restoreBackup } from '@/lib/store/backup/backup-thunks';

import { type BackupTaskState, useBackupTask } from './use-backup-task';
import { useServices } from './use-services';
import { useAppDispatch } from './use-store';
import { useToast } from './use-toast';

type Restore = {
  /** The state of the preview until `isConfirmed`, and of the restore from then on. */
  state: BackupTaskState<RestorePreview> | null;
  isPicking: boolean;
  isConfirmed: boolean;
  pickFile(): Promise<void>;
  confirmRestore(preview: RestorePreview): void;
  closeRestore(): void;
};

export function useRestore(): Restore {
  const dispatch = useAppDispatch();
  const { documentPicker, crashReporter } = useServices();
  const showToast = useToast();
  const { state: taskState, startTask, resetTask } = useBackupTask<RestorePreview>();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const [isConfirmed, setIsConfirmed] = useState(false);

  // The picker's copy holds student records, so it is deleted as soon as the dialog closes.
  useEffect(() => {
    return () => void file?.release().catch(crashReporter.reportError);
  }, [file, crashReporter]);

  async function pickFile(): Promise<void> {
    setIsPicking(true);
    const pickedFile = await documentPicker.pickFile().catch(() => {
      showToast('Could not open the file. Save it to this device, then try again.');
      return null;
    });
    setIsPicking(false);
    setIsConfirmed(false);
    setFile(pickedFile);
    if (pickedFile) startTask((monitor) => dispatch(previewRestore(pickedFile, monitor)));
  }

  function confirmRestore(preview: RestorePreview): void {
    if (!file) return;
    setIsConfirmed(true);
    startTask(async (monitor) => {
      await dispatch(restoreBackup(file, preview, monitor));
      return preview;
    });
  }

  function closeRestore(): void {
    resetTask();
    setFile(null);
  }

  return { state: taskState, isPicking, isConfirmed, pickFile, confirmRestore, closeRestore };
}
