import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Student } from '@/lib/domain/records/student';

import { recordsLoaded } from '../storage/storage-slice';

// One shared collator, because Hermes creates a native one for each localeCompare call.
const nameCollator = new Intl.Collator(undefined, { numeric: true });

const studentsAdapter = createEntityAdapter<Student>({
  sortComparer: (first, second) =>
    nameCollator.compare(first.name, second.name) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt),
});

export const studentsSlice = createSlice({
  name: 'students',
  initialState: studentsAdapter.getInitialState(),
  reducers: {
    studentsSaved(state, action: PayloadAction<Student[]>) {
      for (const student of action.payload) {
        // setOne sorts every student again, which only a new name requires.
        if (state.entities[student.id]?.name === student.name) state.entities[student.id] = student;
        else studentsAdapter.setOne(state, student);
      }
    },
    studentDeleted: studentsAdapter.removeOne,
  },
  extraReducers: (builder) => {
    builder.addCase(recordsLoaded, (_state, action) =>
      studentsAdapter.getInitialState({}, action.payload.students),
    );
  },
});

export const { studentsSaved, studentDeleted } = studentsSlice.actions;

/** `selectStudents` returns the students sorted by name. */
export const { selectAll: selectStudents, selectEntities: selectStudentsById } =
  studentsAdapter.getSelectors(studentsSlice.selectSlice);
