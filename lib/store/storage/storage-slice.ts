import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({ name: 'storage', initialState: {}, reducers: {} });
