import sumBy from 'lodash/sumBy';
import union from 'lodash/union';

import { DEFAULT_SETTINGS } from '@/lib/domain/records/settings';

import { listHistoryPageIndexes, readHistoryPage } from '../history-pages';
import {
  ACTIVE_SESSION_KEY,
  getHistoryKey,
  getProgressKey,
  getStudentKey,
  listStudentIds,
  SETTINGS_KEY,
  type StorageKey,
} from '../storage-keys';
import { createPlaceholderProfile } from '../student-records';
import { readSummaryPages } from '../summary-pages';
import { isUnreadable, type ValueStore } from '../value-store';
import { BackupError } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  type BackupLine,
  backupSettingsSchema,
  MAX_BACKUP_BYTES,
  MAX_LINE_BYTES,
  profileSchema,
} from './backup-format';
import { reportProgress, type TaskMonitor } from './task-monitor';

export type BackupResult = {
  studentCount: number;
  sessionCount: number;
  trialCount: number;
  /** The keys whose records are missing from the backup, in whole or in part. */
  unreadableKeyNames: string[];
  /** An unfinished session is not part of a backup. */
  hasUnfinishedSession: boolean;
};

type BackupRequest = {
  createdAt: string;
  appendText(text: string): Promise<void>;
  monitor: TaskMonitor;
};

type BackupContext = BackupRequest & { store: ValueStore; result: BackupResult; byteCount: number };

/** Rejects as soon as the file exceeds a limit of `readBackup`. */
async function appendLines(
  context: BackupContext,
  lines: (BackupHeader | BackupLine)[],
): Promise<void> {
  const texts = lines.map((line) => `${JSON.stringify(line)}\n`);
  for (const text of texts) {
    const lineByteCount = new TextEncoder().encode(text).length;
    context.byteCount += lineByteCount;
    if (lineByteCount > MAX_LINE_BYTES || context.byteCount > MAX_BACKUP_BYTES) {
      throw new BackupError('recordsTooLarge');
    }
  }
  await context.appendText(texts.join(''));
}

function reportUnreadableKey({ result }: BackupContext, key: StorageKey<unknown>): void {
  result.unreadableKeyNames = union(result.unreadableKeyNames, [key.name]);
}

async function readOrReportValue<Value>(
  context: BackupContext,
  key: StorageKey<Value>,
): Promise<Value | undefined> {
  const readResult = await context.store.readValue(key);
  if (isUnreadable(readResult)) reportUnreadableKey(context, key);
  return readResult.value;
}

async function appendHeader(context: BackupContext): Promise<void> {
  const storedSettings = await readOrReportValue(context, SETTINGS_KEY);
  const settings = backupSettingsSchema.parse(storedSettings ?? DEFAULT_SETTINGS);
  await appendLines(context, [
    { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: context.createdAt, settings },
  ]);
}

async function appendStudent(context: BackupContext, studentId: string): Promise<void> {
  const { value: storedStudent } = await context.store.readValue(getStudentKey(studentId));
  const { data: profile } = profileSchema.safeParse(storedStudent);
  if (!profile) reportUnreadableKey(context, getStudentKey(studentId));
  const progress = await readOrReportValue(context, getProgressKey(studentId));
  const student = profile ?? createPlaceholderProfile(studentId);
  await appendLines(context, [{ type: 'student', student, goals: progress?.goals ?? [] }]);
  context.result.studentCount += 1;
}

async function appendSessions(context: BackupContext, studentId: string): Promise<void> {
  const { store, result } = context;
  const sessionIds = new Set<string>();
  for (const pageIndex of await listHistoryPageIndexes(store, studentId)) {
    const page = await readHistoryPage(store, studentId, pageIndex);
    // One session under the wrong student would make `readBackup` refuse the whole file.
    const records = page.records.filter((record) => record.plan.studentId === studentId);
    const isCorrupt = page.isCorrupt || records.length < page.records.length;
    if (isCorrupt) reportUnreadableKey(context, getHistoryKey(studentId, pageIndex));
    const lines = records.map((record): BackupLine => ({ type: 'session', record }));
    await appendLines(context, lines);
    for (const record of records) sessionIds.add(record.session.id);
    result.sessionCount += records.length;
    result.trialCount += sumBy(records, (record) => record.trials.length);
  }
  // Only the summaries show that a session existed if its page's key is missing.
  for (const { summary, historyPageIndex } of (await readSummaryPages(store, studentId)) ?? []) {
    if (!sessionIds.has(summary.sessionId)) {
      reportUnreadableKey(context, getHistoryKey(studentId, historyPageIndex));
    }
  }
}

/** Writes every saved record as JSON Lines, and holds one history page in memory at a time. */
export async function writeBackup(
  store: ValueStore,
  request: BackupRequest,
): Promise<BackupResult> {
  const keyNames = await store.listKeyNames();
  const studentIds = union(
    listStudentIds(keyNames, 'student'),
    listStudentIds(keyNames, 'history'),
  );
  const result: BackupResult = {
    studentCount: 0,
    sessionCount: 0,
    trialCount: 0,
    unreadableKeyNames: [],
    hasUnfinishedSession: keyNames.includes(ACTIVE_SESSION_KEY.name),
  };
  const context = { ...request, store, result, byteCount: 0 };

  await appendHeader(context);
  for (const [index, studentId] of studentIds.sort().entries()) {
    reportProgress(request.monitor, index / studentIds.length);
    await appendStudent(context, studentId);
    await appendSessions(context, studentId);
  }
  const recordCount = result.studentCount + result.sessionCount;
  const unreadableCount = result.unreadableKeyNames.length;
  await appendLines(context, [{ type: 'footer', recordCount, unreadableCount }]);
  return result;
}
