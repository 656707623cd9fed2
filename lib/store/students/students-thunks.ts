import { getStudentStatus } from '@/lib/domain/progress/level-advance';
import type { Student, StudentProfile } from '@/lib/domain/records/student';

import { clearExportFiles } from '../storage/storage-thunks';
import type { AppThunk } from '../store';
import { selectStudentsById, studentDeleted, studentsSaved } from './students-slice';

/** Lists the student only once stored, since saving a session skips a student who is not. */
function saveStudent(student: Student): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.writeStudent(student);
    dispatch(studentsSaved([student]));
  };
}

/** Resolves with the new student's id. */
export function addStudent(profile: StudentProfile): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { createId }) => {
    const id = createId();
    const createdAt = new Date().toISOString();
    await dispatch(
      saveStudent({ id, ...profile, createdAt, updatedAt: createdAt, ...getStudentStatus([]) }),
    );
    return id;
  };
}

export function editStudent(studentId: string, profile: StudentProfile): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const student = selectStudentsById(getState())[studentId];
    if (!student) throw new Error(`There is no student with id "${studentId}".`);
    await dispatch(saveStudent({ ...student, ...profile, updatedAt: new Date().toISOString() }));
  };
}

/** Rejects, and keeps the student, when the storage cannot list its keys. */
export function deleteStudent(studentId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.deleteStudent(studentId);
    dispatch(studentDeleted(studentId));
    await dispatch(clearExportFiles());
  };
}

/** Loads the status that a change to the students' histories has stored. */
export function reloadStudents(studentIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(studentsSaved(await storage.readStudents(studentIds)));
  };
}
