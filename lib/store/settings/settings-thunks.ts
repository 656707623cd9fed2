import type { Settings } from '@/lib/domain/records/settings';

import type { AppThunk } from '../store';
import { settingsChanged } from './settings-slice';

/** The change shows at once. The promise resolves when it has been written. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { storage }) => {
    dispatch(settingsChanged(changes));
    return storage.updateSettings(changes);
  };
}
