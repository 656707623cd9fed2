import { getStudentStatus } from '@/lib/domain/progress/level-advance';
import { EMPTY_PROGRESS, type Goal, type StudentProgress } from '@/lib/domain/records/progress';
import type { Student } from '@/lib/domain/records/student';

import { getProgressKey, getStudentKey } from './storage-keys';
import { addToStudentIndex } from './student-index';
import { readValueOrThrow, type ValueStore } from './value-store';

export const PLACEHOLDER_STUDENT_NAME = 'Unnamed student';

/** Stands in for an unreadable profile, so that the student's sessions stay reachable. */
export function createPlaceholderStudent(studentId: string, timestamp: string): Student {
  return {
    id: studentId,
    name: PLACEHOLDER_STUDENT_NAME,
    birthYear: null,
    notes: '',
    createdAt: timestamp,
    updatedAt: timestamp,
    ...getStudentStatus([]),
  };
}

export async function isStudentStored(store: ValueStore, studentId: string): Promise<boolean> {
  const { status } = await store.readValue(getStudentKey(studentId));
  return status !== 'absent';
}

/** Leaves out a student who is absent or unreadable. The store reports the unreadable ones. */
export async function readStudents(store: ValueStore, studentIds: string[]): Promise<Student[]> {
  const results = await Promise.all(studentIds.map((id) => store.readValue(getStudentKey(id))));
  return results.flatMap((result) => result.value ?? []);
}

/** `student` is complete, so it may replace a value whose latest read failed. */
export async function writeStudent(store: ValueStore, student: Student): Promise<void> {
  await addToStudentIndex(store, student.id);
  const studentKey = getStudentKey(student.id);
  store.unblockWrites(studentKey.name);
  await store.writeValue(studentKey, student);
}

export async function readProgress(store: ValueStore, studentId: string): Promise<StudentProgress> {
  return (await readValueOrThrow(store, getProgressKey(studentId))) ?? EMPTY_PROGRESS;
}

export async function writeGoals(
  store: ValueStore,
  studentId: string,
  goals: Goal[],
): Promise<void> {
  const progress = await readProgress(store, studentId);
  await store.writeValue(getProgressKey(studentId), { ...progress, goals });
}
