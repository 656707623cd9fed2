/**
 * The index lets a launch find the students, and any interrupted operation, without listing every
 * key, which takes longer as the histories grow. It is written before the change that it announces.
 */
import omit from 'lodash/omit';

import type { StudentIndex, StudentState } from './record-schemas';
import { listStudentIds, STUDENT_INDEX_KEY } from './storage-keys';
import type { ValueStore } from './value-store';

/** Recreates an absent or unreadable index from the keys, with every history as stale. */
export async function readStudentIndex(store: ValueStore): Promise<StudentIndex> {
  const { value: index } = await store.peekValue(STUDENT_INDEX_KEY);
  if (index) return index;

  const keyNames = await store.listKeyNames();
  return Object.fromEntries([
    ...listStudentIds(keyNames, 'student').map((studentId) => [studentId, 'current']),
    ...listStudentIds(keyNames, 'history').map((studentId) => [studentId, 'stale']),
  ]);
}

/** Cancels an unfinished deletion, which would otherwise remove a restored student again. */
export async function addToStudentIndex(store: ValueStore, studentId: string): Promise<void> {
  const { value: storedIndex } = await store.peekValue(STUDENT_INDEX_KEY);
  if (storedIndex?.[studentId] === 'current') return;
  const index = await readStudentIndex(store);
  const state = index[studentId] === 'stale' ? 'stale' : 'current';
  await store.writeValue(STUDENT_INDEX_KEY, { ...index, [studentId]: state });
}

export async function setStudentState(
  store: ValueStore,
  studentId: string,
  state: StudentState,
): Promise<void> {
  const index = await readStudentIndex(store);
  await store.writeValue(STUDENT_INDEX_KEY, { ...index, [studentId]: state });
}

export async function removeFromStudentIndex(store: ValueStore, studentId: string): Promise<void> {
  await store.writeValue(STUDENT_INDEX_KEY, omit(await readStudentIndex(store), studentId));
}
