import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import type { Student } from '@/lib/domain/records/student';

const studentsAdapter = createEntityAdapter<Student>();

export const studentsSlice = createSlice({
  name: 'students',
  initialState: studentsAdapter.getInitialState(),
  reducers: {},
});

export const { selectAll: selectStudents, selectEntities: selectStudentsById } =
  studentsAdapter.getSelectors(studentsSlice.selectSlice);
