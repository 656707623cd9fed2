import { z } from 'zod/v3';

import type { StudentProgress } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';
import type { Student } from '@/lib/domain/records/student';
import type { Trial } from '@/lib/domain/records/trial';

import {
  activeSessionSchema,
  audioCacheEntrySchema,
  progressSchema,
  sessionRecordSchema,
  settingsSchema,
  studentIndexSchema,
  studentSchema,
  type SummaryRow,
  summaryRowSchema,
  trialSchema,
} from './record-schemas';

export type KeyKind =
  | 'settings'
  | 'audio-cache'
  | 'active-session'
  | 'active-trials'
  | 'student-index'
  | 'student'
  | 'progress'
  | 'history'
  | 'summaries';

/** `name` is `kind`, `kind:studentId` or `kind:studentId:pageIndex`. */
export type StorageKey<Value> = { name: string; schema: z.ZodType<Value> };

const trialsSchema = z.array(trialSchema);
const historyPageSchema = z.array(sessionRecordSchema);
const summaryPageSchema = z.array(summaryRowSchema);

function createKey<Value>(
  schema: z.ZodType<Value>,
  ...parts: [kind: KeyKind, studentId?: string, pageIndex?: number]
): StorageKey<Value> {
  return { name: parts.join(':'), schema };
}

/** `studentId` is empty, and `pageIndex` is 0, for a key without that part. */
export function parseKeyName(name: string): {
  kind: KeyKind;
  studentId: string;
  pageIndex: number;
} {
  const [kind, studentId = '', pageIndex = '0'] = name.split(':');
  return { kind: kind as KeyKind, studentId, pageIndex: Number(pageIndex) };
}

/** Returns the student id of each of `keyNames` that is of `kind`. */
export function listStudentIds(keyNames: string[], kind: KeyKind): string[] {
  const prefix = `${kind}:`;
  return keyNames
    .filter((name) => name.startsWith(prefix))
    .map((name) => parseKeyName(name).studentId);
}

export function listStudentKeyNames(keyNames: string[], studentId: string): string[] {
  return keyNames.filter((name) => parseKeyName(name).studentId === studentId);
}

/** Returns the indexes of the student's pages among `keyNames`, in ascending order. */
export function listPageIndexes(keyNames: string[], kind: KeyKind, studentId: string): number[] {
  const prefix = `${kind}:${studentId}:`;
  return keyNames
    .filter((name) => name.startsWith(prefix))
    .map((name) => parseKeyName(name).pageIndex)
    .sort((first, second) => first - second);
}

export const SETTINGS_KEY = createKey(settingsSchema, 'settings');
export const STUDENT_INDEX_KEY = createKey(studentIndexSchema, 'student-index');
export const AUDIO_CACHE_KEY = createKey(z.array(audioCacheEntrySchema), 'audio-cache');
/** Its value is null while the trials of an ended session are being removed. */
export const ACTIVE_SESSION_KEY = createKey(activeSessionSchema.nullable(), 'active-session');

export function getActiveTrialsKey(studentId: string): StorageKey<Trial[]> {
  return createKey(trialsSchema, 'active-trials', studentId);
}

export function getStudentKey(studentId: string): StorageKey<Student> {
  return createKey(studentSchema, 'student', studentId);
}

export function getProgressKey(studentId: string): StorageKey<StudentProgress> {
  return createKey(progressSchema, 'progress', studentId);
}

export function getHistoryKey(studentId: string, pageIndex: number): StorageKey<SessionRecord[]> {
  return createKey(historyPageSchema, 'history', studentId, pageIndex);
}

export function getSummariesKey(studentId: string, pageIndex: number): StorageKey<SummaryRow[]> {
  return createKey(summaryPageSchema, 'summaries', studentId, pageIndex);
}
