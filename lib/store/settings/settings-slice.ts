import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '@/lib/domain/records/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
});

export const selectSettings = settingsSlice.selectSlice;
