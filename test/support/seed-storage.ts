import groupBy from 'lodash/groupBy';

import type { Goal } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';
import type { Settings } from '@/lib/domain/records/settings';
import type { Student } from '@/lib/domain/records/student';
import type { KeyValueStore } from '@/lib/services/key-value-store';
import { migrateSchema } from '@/lib/storage/migrations';
import { goalSchema, sessionRecordSchema, studentSchema } from '@/lib/storage/record-schemas';
import { appendSessionRecords } from '@/lib/storage/session-records';
import { updateSettings } from '@/lib/storage/settings-record';
import { writeGoals, writeStudent } from '@/lib/storage/student-records';
import { createValueStore } from '@/lib/storage/value-store';

export type StorageSeed = {
  students?: Student[];
  settings?: Partial<Settings>;
  records?: SessionRecord[];
  goalsByStudentId?: Record<string, Goal[]>;
};

/** Rejects for an invalid record. A student who has `records` gets the status that follows from them. */
export async function seedStorage(
  keyValueStore: KeyValueStore,
  { students = [], settings, records = [], goalsByStudentId = {} }: StorageSeed = {},
) {
  await migrateSchema(keyValueStore);
  const store = createValueStore(keyValueStore);
  if (settings) await updateSettings(store, settings);
  for (const student of students) await writeStudent(store, studentSchema.parse(student));
  for (const [studentId, goals] of Object.entries(goalsByStudentId)) {
    await writeGoals(store, studentId, goalSchema.array().parse(goals));
  }
  const recordsByStudentId = groupBy(sessionRecordSchema.array().parse(records), 'plan.studentId');
  for (const [studentId, studentRecords] of Object.entries(recordsByStudentId)) {
    await appendSessionRecords(store, studentId, studentRecords);
  }
}
