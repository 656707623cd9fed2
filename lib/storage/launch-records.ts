import difference from 'lodash/difference';

import type { Settings } from '@/lib/domain/records/settings';
import type { Student } from '@/lib/domain/records/student';

import { removeActiveKeys } from './active-session';
import { rebuildDerivedData } from './derived-data';
import { readSettings } from './settings-record';
import { ACTIVE_SESSION_KEY, listStudentIds } from './storage-keys';
import { deleteStudent } from './student-deletion';
import { readStudents } from './student-records';
import type { ValueStore } from './value-store';

/** The records that stay in memory while the app runs. */
export type LaunchRecords = { students: Student[]; settings: Settings };

async function finishInterruptedOperations(store: ValueStore, keyNames: string[]): Promise<void> {
  const deletedIds = listStudentIds(keyNames, 'pending-deletion');
  for (const studentId of deletedIds) await deleteStudent(store, studentId);

  const staleIds = difference(listStudentIds(keyNames, 'pending-rebuild'), deletedIds);
  for (const studentId of staleIds) await rebuildDerivedData(store, studentId);

  const hasActiveTrials = listStudentIds(keyNames, 'active-trials').length > 0;
  if (hasActiveTrials && !keyNames.includes(ACTIVE_SESSION_KEY.name)) await removeActiveKeys(store);
}

/** Reads no history, unless a kill interrupted a change to it. */
export async function readLaunchRecords(store: ValueStore): Promise<LaunchRecords> {
  const keyNames = await store.listKeyNames();
  await finishInterruptedOperations(store, keyNames);
  const settings = await readSettings(store);
  const students = await readStudents(store, listStudentIds(keyNames, 'student'));
  return { students, settings };
}
