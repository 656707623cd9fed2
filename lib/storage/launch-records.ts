import type { Settings } from '@/lib/domain/records/settings';
import type { Student } from '@/lib/domain/records/student';

import { removeActiveKeys } from './active-session';
import { rebuildDerivedData } from './derived-data';
import { readSettings } from './settings-record';
import { ACTIVE_SESSION_KEY } from './storage-keys';
import { deleteStudent } from './student-deletion';
import { readStudentIndex } from './student-index';
import { readStudents } from './student-records';
import type { ValueStore } from './value-store';

/** The records that stay in memory while the app runs. */
export type LaunchRecords = { students: Student[]; settings: Settings };

/** Finishes each operation that a kill interrupted. Without one, it reads no history. */
export async function readLaunchRecords(store: ValueStore): Promise<LaunchRecords> {
  const studentIndex = await readStudentIndex(store);
  for (const [studentId, state] of Object.entries(studentIndex)) {
    if (state === 'deleting') await deleteStudent(store, studentId);
    if (state === 'stale') await rebuildDerivedData(store, studentId);
  }
  const { value: activeSession } = await store.peekValue(ACTIVE_SESSION_KEY);
  if (activeSession === null) await removeActiveKeys(store);

  const settings = await readSettings(store);
  const students = await readStudents(store, Object.keys(studentIndex));
  return { students, settings };
}
