import difference from 'lodash/difference';

import type { Settings } from '@/lib/domain/records/settings';
import type { Student } from '@/lib/domain/records/student';

import { removeActiveKeys } from './active-session';
import { rebuildDerivedData } from './derived-data';
import type { StudentState } from './record-schemas';
import { readSettings } from './settings-record';
import { ACTIVE_SESSION_KEY, listStudentKeyNames } from './storage-keys';
import { deleteStudent } from './student-deletion';
import { readStudentIndex } from './student-index';
import {
  createPlaceholderProfile,
  isStudentStored,
  readStudents,
  writeProfile,
} from './student-records';
import type { ValueStore } from './value-store';

/** The records that stay in memory while the app runs. */
export type LaunchRecords = { students: Student[]; settings: Settings };

/** A student without any key was being added, or was deleted while writes were failing. */
async function repairStudent(
  store: ValueStore,
  studentId: string,
  state: StudentState,
): Promise<void> {
  const keyNames = listStudentKeyNames(await store.listKeyNames(), studentId);
  if (state === 'deleting' || keyNames.length === 0) return deleteStudent(store, studentId);
  if (state === 'stale') await rebuildDerivedData(store, studentId);
  if (!(await isStudentStored(store, studentId))) {
    await writeProfile(store, createPlaceholderProfile(studentId));
  }
}

/** Finishes each operation that a kill interrupted. Without one, it reads no history. */
export async function readLaunchRecords(store: ValueStore): Promise<LaunchRecords> {
  const studentIndex = await readStudentIndex(store);
  const studentIds = Object.keys(studentIndex);
  const currentIds = studentIds.filter((id) => studentIndex[id] === 'current');
  const validStudents = await readStudents(store, currentIds);

  const validIds = validStudents.map((student) => student.id);
  const idsToRepair = difference(studentIds, validIds);
  for (const id of idsToRepair) await repairStudent(store, id, studentIndex[id]);
  const students = [...validStudents, ...(await readStudents(store, idsToRepair))];

  const { value: activeSession } = await store.peekValue(ACTIVE_SESSION_KEY);
  if (activeSession === null) await removeActiveKeys(store);
  return { students, settings: await readSettings(store) };
}
