import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/lib/services/services';
import { createRecordStorage, type RecordStorage } from '@/lib/storage/record-storage';

import { contentSlice } from './content/content-slice';
import { sessionSlice } from './session/session-slice';
import { settingsSlice } from './settings/settings-slice';
import { faultsChanged, storageSlice } from './storage/storage-slice';
import { studentsSlice } from './students/students-slice';

const rootReducer = combineSlices(
  contentSlice,
  sessionSlice,
  settingsSlice,
  storageSlice,
  studentsSlice,
);

type ThunkExtra = Services & { storage: RecordStorage };
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const storage = createRecordStorage(services.keyValueStore, (faults) => {
    store.dispatch(faultsChanged(faults));
  });
  const extraArgument = { ...services, storage };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two development checks walk the whole state on each action, which delays a tap's outline.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}
