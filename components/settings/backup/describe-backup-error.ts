import { BackupError } from '@/lib/storage/backup/backup-error';

const USE_ORIGINAL = 'Use the file just as Fennlo saved it, or make a new backup.';

/** Names the cause and what to do next. */
export function describeBackupError(error: unknown): string {
  if (!(error instanceof BackupError)) {
    return 'This device could not read the data. Check that it has free space, then try again.';
  }
  switch (error.code) {
    case 'empty':
      return 'This file is empty. Copy it to this device again, or make a new backup.';
    case 'fileTooLarge':
      return 'This file is larger than 512 MB, which is too large to be a Fennlo backup. Choose another file.';
    case 'lineTooLong':
      return `Line ${error.lineNumber} of this file is longer than 1 MB, which is too long for a Fennlo backup. Choose another file.`;
    case 'notUtf8':
      return `This file is not UTF-8 text, so it is not a Fennlo backup or another app has changed it. ${USE_ORIGINAL}`;
    case 'carriageReturns':
      return `Another app has changed this backup’s line endings to CR. ${USE_ORIGINAL}`;
    case 'foreign':
      return 'This file is not a Fennlo backup: it does not begin with the backup header. Choose a file whose name starts with “fennlo-backup”.';
    case 'newerVersion':
      return 'This backup was made by a newer version of Fennlo. Update the app, then try again.';
    case 'invalidLine': {
      const fault = error.fieldPath
        ? `has an invalid “${error.fieldPath}”`
        : 'does not belong there or is not a valid record';
      return `This backup is damaged or was edited: line ${error.lineNumber} ${fault}. ${USE_ORIGINAL}`;
    }
    case 'truncated':
      return 'This backup is incomplete: the end of the file is missing. Copy it to this device again, or make a new backup.';
    case 'countMismatch':
      return `Records were removed from this backup, or added to it, after it was made. ${USE_ORIGINAL}`;
    case 'recordsTooLarge':
      return 'There are more records than one backup can hold. Export the reports of former students, delete those students, then try again.';
    case 'writeFailed':
      return 'This device could not save the data, most likely because it is full. Free up some space, then try again.';
  }
}
