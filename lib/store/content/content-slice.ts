import { createSlice } from '@reduxjs/toolkit';

export const contentSlice = createSlice({ name: 'content', initialState: {}, reducers: {} });
