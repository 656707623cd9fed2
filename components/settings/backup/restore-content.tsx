import { Button } from '@/components/common/Button';
import { FieldLabel } from '@/components/common/FieldLabel';
import { Notice } from '@/components/common/Notice';
import { formatDateTime } from '@/lib/domain/text/format-date';
import type { RestorePreview } from '@/lib/storage/backup/restore-backup';

import { RecordCounts } from './RecordCounts';
import type { DialogContent } from './TaskDialog';

function getAddedCounts(preview: RestorePreview): Record<string, number> {
  return {
    student: preview.studentNames.length,
    session: preview.sessionCount,
    trial: preview.trialCount,
    goal: preview.goalCount,
  };
}

export function getPreviewContent(
  preview: RestorePreview,
  onConfirm: () => void,
  onClose: () => void,
): DialogContent {
  const { header, studentNames, unreadableCount, replacesSettings } = preview;
  const counts = getAddedCounts(preview);
  const backupDate = formatDateTime(header.createdAt);
  if (!replacesSettings && Object.values(counts).every((count) => count === 0)) {
    return {
      title: 'Nothing to add',
      message: `This device already has every record in the backup from ${backupDate}.`,
      actions: <Button label="Done" onPress={onClose} />,
    };
  }
  return {
    title: 'Restore this backup?',
    message: `It was made on ${backupDate}, and will add:`,
    children: (
      <>
        <RecordCounts counts={counts} />
        {unreadableCount > 0 && (
          <Notice
            tone="error"
            message="Some records were damaged when this backup was made, so it lacks them. An earlier backup may have them."
          />
        )}
        <Notice
          message={`Students and sessions that you deleted since then will come back. ${
            replacesSettings
              ? 'The backup’s settings replace the current ones.'
              : 'Everything on this device is kept.'
          }`}
        />
        {studentNames.length > 0 && (
          <FieldLabel label="Students to add" description={[...studentNames].sort().join(', ')} />
        )}
      </>
    ),
    actions: (
      <>
        <Button label="Restore" onPress={onConfirm} />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </>
    ),
  };
}

export function getRestoredContent(preview: RestorePreview, onClose: () => void): DialogContent {
  return {
    title: 'Backup restored',
    message: 'These were added to this device:',
    children: <RecordCounts counts={getAddedCounts(preview)} />,
    actions: <Button label="Done" onPress={onClose} />,
  };
}
