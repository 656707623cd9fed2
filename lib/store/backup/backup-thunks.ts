import dayjs from 'dayjs';

import type { PickedFile } from '@/lib/services/document-picker';
import type { FileLocation } from '@/lib/services/file-store';
import { BackupError } from '@/lib/storage/backup/backup-error';
import type { RestorePreview } from '@/lib/storage/backup/restore-backup';
import type { TaskMonitor } from '@/lib/storage/backup/task-monitor';
import type { BackupResult } from '@/lib/storage/backup/write-backup';
import { getExportLocation } from '@/lib/storage/export-files';

import { clearExportFiles, loadRecords } from '../storage/storage-thunks';
import type { AppThunk } from '../store';

/** No registered type exists for JSON Lines, and with this one a receiving app keeps the file name. */
const BACKUP_MIME_TYPE = 'application/octet-stream';

export type BackupFile = BackupResult & { location: FileLocation; createdAt: string };

function throwWriteFailure(): never {
  throw new BackupError('writeFailed');
}

/** Leaves no partial file when it fails or is canceled. */
export function createBackupFile(monitor: TaskMonitor): AppThunk<Promise<BackupFile>> {
  return async (dispatch, _getState, { storage, fileStore, crashReporter }) => {
    const createdAt = new Date().toISOString();
    const fileName = `fennlo-backup-${dayjs(createdAt).format('YYYY-MM-DD-HHmmss')}.jsonl`;
    const location = getExportLocation(fileName);
    const appendText = (text: string): Promise<void> =>
      fileStore.appendText(location, text).catch(throwWriteFailure);

    await dispatch(clearExportFiles());
    try {
      await fileStore.writeFile(location, '').catch(throwWriteFailure);
      const result = await storage.writeBackup({ createdAt, appendText, monitor });
      return { ...result, location, createdAt };
    } catch (error) {
      await fileStore.deleteFile(location).catch(crashReporter.reportError);
      throw error;
    }
  };
}

export function shareBackupFile({ location }: BackupFile): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { shareSheet }) => shareSheet.shareFile(location, BACKUP_MIME_TYPE);
}

export function previewRestore(
  file: PickedFile,
  monitor: TaskMonitor,
): AppThunk<Promise<RestorePreview>> {
  return (_dispatch, _getState, { storage }) => storage.previewRestore(file, monitor);
}

export function restoreBackup(
  file: PickedFile,
  preview: RestorePreview,
  monitor: TaskMonitor,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      await storage.restoreBackup(file, preview, monitor);
    } finally {
      // A restore that stopped partway has added students too.
      await dispatch(loadRecords());
    }
  };
}
