import { addRecentGroup } from '@/lib/domain/students/recent-groups';
import type { KeyValueStore } from '@/lib/services/key-value-store';
import { migrateSchema } from '@/lib/storage/migrations';
import { appendSessionRecords } from '@/lib/storage/session-records';
import { updateSettings } from '@/lib/storage/settings-record';
import { parseKeyName } from '@/lib/storage/storage-keys';
import { writeGoals, writeStudent } from '@/lib/storage/student-records';
import { createValueStore } from '@/lib/storage/value-store';

import { type CaseloadSize, generateSampleGroups, type SampleStudent } from './sample-caseload';

/** Only `small` fits in a browser's localStorage. */
const SAMPLE_SIZES = new Map<string, CaseloadSize>([
  ['small', { studentCount: 8, trialCount: 2_400 }],
  ['year', { studentCount: 55, trialCount: 40_000 }],
  ['decade', { studentCount: 550, trialCount: 400_000 }],
]);

export async function writeSampleGroups(
  keyValueStore: KeyValueStore,
  groups: Iterable<SampleStudent[]>,
): Promise<void> {
  await migrateSchema(keyValueStore);
  const store = createValueStore(keyValueStore);
  let recentGroups: string[][] = [];
  for (const group of groups) {
    for (const { student, goals, records } of group) {
      await writeStudent(store, student);
      await writeGoals(store, student.id, goals);
      await appendSessionRecords(store, student.id, records);
    }
    if (store.hasUnsavedWrites()) {
      throw new Error('The storage is full. Clear it, and load a smaller sample caseload.');
    }
    const studentIds = group.map(({ student }) => student.id);
    recentGroups = addRecentGroup(recentGroups, studentIds);
  }
  await updateSettings(store, { recentGroups });
}

/** Does nothing when the storage holds any student's records. `sizeName` is small, year or decade. */
export async function loadSampleCaseload(
  keyValueStore: KeyValueStore,
  sizeName: string,
): Promise<void> {
  const size = SAMPLE_SIZES.get(sizeName);
  if (!size) {
    const sizeNames = [...SAMPLE_SIZES.keys()].join(', ');
    throw new Error(`Unknown sample size "${sizeName}". Expected one of: ${sizeNames}.`);
  }
  const keyNames = await keyValueStore.getAllKeys();
  if (keyNames.some((keyName) => parseKeyName(keyName).studentId !== '')) return;
  await writeSampleGroups(keyValueStore, generateSampleGroups(size));
}
