import { getStudentStatus } from '@/lib/domain/progress/level-advance';
import { EMPTY_PROGRESS, type Goal, type StudentProgress } from '@/lib/domain/records/progress';
import type { Student, StudentStatus } from '@/lib/domain/records/student';

import { readSummaries } from './session-records';
import { getProgressKey, getStudentKey } from './storage-keys';
import { addToStudentIndex } from './student-index';
import { readValueOrThrow, type ValueStore } from './value-store';

/** The part of a student that does not follow from their history. */
export type StoredProfile = Omit<Student, keyof StudentStatus>;

export const PLACEHOLDER_STUDENT_NAME = 'Unnamed student';
const PLACEHOLDER_TIMESTAMP = new Date(0).toISOString();

/** Stands in for an unreadable profile, so that the student's sessions stay reachable. */
export function createPlaceholderProfile(studentId: string): StoredProfile {
  return {
    id: studentId,
    name: PLACEHOLDER_STUDENT_NAME,
    birthYear: null,
    notes: '',
    createdAt: PLACEHOLDER_TIMESTAMP,
    updatedAt: PLACEHOLDER_TIMESTAMP,
  };
}

/** False once the operator has edited it. */
export function isPlaceholderProfile({ updatedAt }: StoredProfile): boolean {
  return updatedAt === PLACEHOLDER_TIMESTAMP;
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
  await store.overwriteValue(getStudentKey(student.id), student);
}

/** Adds the status that follows from the student's stored history. */
export async function writeProfile(store: ValueStore, profile: StoredProfile): Promise<void> {
  const summaries = await readSummaries(store, profile.id);
  await writeStudent(store, { ...profile, ...getStudentStatus(summaries) });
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
