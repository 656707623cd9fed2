import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/records/settings';
import { omitStudentFromGroups } from '@/lib/domain/students/recent-groups';

import { recordsLoaded } from '../storage/storage-slice';
import { studentDeleted } from '../students/students-slice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(recordsLoaded, (_state, action) => action.payload.settings);
    builder.addCase(studentDeleted, (state, action) => {
      state.recentGroups = omitStudentFromGroups(state.recentGroups, action.payload);
    });
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
