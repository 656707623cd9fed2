import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LaunchRecords } from '@/lib/storage/launch-records';
import { NO_STORAGE_FAULTS, type StorageFaults } from '@/lib/storage/record-storage';

export type LaunchFailure = 'newerVersion' | 'unreadable';

type StorageState = {
  launchStatus: 'loading' | 'ready' | 'failed';
  launchFailure: LaunchFailure | null;
  faults: StorageFaults;
};

const initialState: StorageState = {
  launchStatus: 'loading',
  launchFailure: null,
  faults: NO_STORAGE_FAULTS,
};

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    recordsLoaded(state, _action: PayloadAction<LaunchRecords>) {
      state.launchStatus = 'ready';
      state.launchFailure = null;
    },
    launchFailed(state, action: PayloadAction<LaunchFailure>) {
      state.launchStatus = 'failed';
      state.launchFailure = action.payload;
    },
    faultsChanged(state, action: PayloadAction<StorageFaults>) {
      state.faults = action.payload;
    },
  },
  selectors: {
    selectLaunchStatus: (state) => state.launchStatus,
    selectLaunchFailure: (state) => state.launchFailure,
    selectStorageFaults: (state) => state.faults,
  },
});

export const { recordsLoaded, launchFailed, faultsChanged } = storageSlice.actions;
export const { selectLaunchStatus, selectLaunchFailure, selectStorageFaults } =
  storageSlice.selectors;
