import { deleteExportFiles } from '@/lib/storage/export-files';

import type { AppThunk } from '../store';
import { recordsLoaded } from './storage-slice';

/** Replaces the students and the settings in memory with the stored ones. */
export function loadRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(recordsLoaded(await storage.readLaunchRecords()));
  };
}

/** Never rejects, since the next launch deletes the files too. */
export function clearExportFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { fileStore, crashReporter }) =>
    deleteExportFiles(fileStore).catch((error: unknown) => crashReporter.reportError(error));
}

export function retryWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) => storage.retryWrites();
}

export function removeCorruptRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.removeCorruptRecords();
    await dispatch(loadRecords());
  };
}
