import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { UnreadableRecordList } from '@/components/storage/UnreadableRecordList';
import { useBackupTask } from '@/lib/hooks/use-backup-task';
import { useAppDispatch } from '@/lib/hooks/use-store';
import {
  type BackupFile,
  createBackupFile,
  shareBackupFile,
} from '@/lib/store/backup/backup-thunks';
import { updateSettings } from '@/lib/store/settings/settings-thunks';

import { RecordCounts } from './RecordCounts';
import { type DialogContent, TaskDialog, type TaskTexts } from './TaskDialog';

type ShareStatus = 'idle' | 'open' | 'closed' | 'failed';

const TEXTS: TaskTexts = {
  running: { title: 'Making a backup', message: 'Keep Fennlo open until it is ready.' },
  failed: { title: 'Could not back up', message: 'Your records are unchanged.' },
};

export function BackupButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { state: taskState, startTask, resetTask } = useBackupTask<BackupFile>();
  const [shareStatus, setShareStatus] = useState<ShareStatus>('idle');

  function startBackup(): void {
    setShareStatus('idle');
    startTask((monitor) => dispatch(createBackupFile(monitor)));
  }

  // The dialog stays open under the share sheet, which iOS cannot present during a dismissal.
  function shareFile(file: BackupFile): void {
    setShareStatus('open');
    dispatch(shareBackupFile(file)).then(
      () => setShareStatus('closed'),
      () => setShareStatus('failed'),
    );
  }

  function recordBackup(file: BackupFile): void {
    void dispatch(updateSettings({ lastBackupAt: file.createdAt }));
    resetTask();
  }

  const getReadyContent = (file: BackupFile): DialogContent => ({
    title: file.unreadableKeyNames.length > 0 ? 'Backup is incomplete' : 'Backup is ready',
    message: 'Save the file somewhere private, off this device.',
    children: (
      <>
        <RecordCounts
          counts={{
            student: file.studentCount,
            session: file.sessionCount,
            trial: file.trialCount,
          }}
        />
        {file.unreadableKeyNames.length > 0 && (
          <UnreadableRecordList
            heading="Keep your earlier backups. These records are damaged, so this one leaves them out:"
            keyNames={file.unreadableKeyNames}
          />
        )}
        {file.hasUnfinishedSession && (
          <Notice message="Your unfinished session is not included until you save it." />
        )}
        {shareStatus === 'failed' && (
          <Notice tone="error" message="Could not share the file. Try again." />
        )}
      </>
    ),
    actions: (
      <>
        <Button
          label="Save or share"
          icon="share-outline"
          isBusy={shareStatus === 'open'}
          onPress={() => shareFile(file)}
        />
        <Button label="Cancel" variant="secondary" onPress={resetTask} />
      </>
    ),
  });

  // The share sheet does not report a cancellation, and a false backup date could cost the records.
  const getConfirmationContent = (file: BackupFile): DialogContent => ({
    title: 'Did you save the file?',
    message: 'Fennlo cannot see where it went, and counts it as a backup only if you did.',
    actions: (
      <>
        <Button label="Yes, it is saved" onPress={() => recordBackup(file)} />
        <Button label="Not yet" variant="secondary" onPress={() => setShareStatus('idle')} />
      </>
    ),
  });

  return (
    <>
      <Button label="Back up now" icon="share-outline" onPress={startBackup} />
      {taskState && (
        <TaskDialog
          state={taskState}
          texts={TEXTS}
          getResultContent={shareStatus === 'closed' ? getConfirmationContent : getReadyContent}
          onClose={resetTask}
        />
      )}
    </>
  );
}
