import { getStudentStatus } from '@/lib/domain/progress/level-advance';
import { EMPTY_PROGRESS } from '@/lib/domain/records/progress';

import { rebuildDerivedData } from './derived-data';
import { readHistoryPage } from './history-pages';
import {
  ACTIVE_SESSION_KEY,
  getActiveTrialsKey,
  getHistoryKey,
  getProgressKey,
  getStudentKey,
  parseKeyName,
  SETTINGS_KEY,
  type StorageKey,
} from './storage-keys';
import { setStudentState } from './student-index';
import { createPlaceholderProfile } from './student-records';
import type { ValueStore } from './value-store';

/** A value whose read failed may be intact, so only an invalid one is ever discarded. */
async function isInvalid(store: ValueStore, key: StorageKey<unknown>): Promise<boolean> {
  const { status } = await store.readValue(key);
  return status === 'invalid';
}

export async function removeIfInvalid(store: ValueStore, key: StorageKey<unknown>): Promise<void> {
  if (await isInvalid(store, key)) await store.removeValue(key.name);
}

/** Replaces one of a student's values, and rebuilds the student's derived data. */
export async function replaceIfInvalid<Value>(
  store: ValueStore,
  key: StorageKey<Value>,
  replacement: Value,
): Promise<void> {
  if (!(await isInvalid(store, key))) return;
  const { studentId } = parseKeyName(key.name);
  await setStudentState(store, studentId, 'stale');
  await store.overwriteValue(key, replacement);
  await rebuildDerivedData(store, studentId);
}

async function removeCorruptValue(store: ValueStore, keyName: string): Promise<void> {
  const { kind, studentId, pageIndex } = parseKeyName(keyName);
  switch (kind) {
    case 'settings':
      return removeIfInvalid(store, SETTINGS_KEY);
    case 'active-session':
      return removeIfInvalid(store, ACTIVE_SESSION_KEY);
    case 'active-trials':
      return removeIfInvalid(store, getActiveTrialsKey(studentId));
    case 'progress':
      return replaceIfInvalid(store, getProgressKey(studentId), EMPTY_PROGRESS);
    case 'student': {
      const placeholder = { ...createPlaceholderProfile(studentId), ...getStudentStatus([]) };
      return replaceIfInvalid(store, getStudentKey(studentId), placeholder);
    }
    case 'history': {
      const { records } = await readHistoryPage(store, studentId, pageIndex);
      return replaceIfInvalid(store, getHistoryKey(studentId, pageIndex), records);
    }
  }
}

/** Discards each invalid value that a read has found, and keeps everything that is readable. */
export async function removeCorruptRecords(store: ValueStore): Promise<void> {
  for (const keyName of store.listUnreadableKeyNames()) await removeCorruptValue(store, keyName);
}
