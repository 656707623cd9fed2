import { NewerSchemaError } from '@/lib/storage/migrations';

import type { AppThunk } from '../store';
import { launchFailed } from './storage-slice';
import { clearExportFiles, loadRecords } from './storage-thunks';

/** Never rejects: a failure sets the launch status. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, crashReporter }) => {
    void dispatch(clearExportFiles());
    try {
      await storage.migrateSchema();
      await dispatch(loadRecords());
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(launchFailed(error instanceof NewerSchemaError ? 'newerVersion' : 'unreadable'));
    }
  };
}
