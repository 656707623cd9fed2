import uniq from 'lodash/uniq';

import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import { EMPTY_PROGRESS } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';

import {
  markRecordsUsed,
  readSummaryRows,
  rebuildDerivedData,
  writeDerivedData,
} from './derived-data';
import { appendToHistory, readHistoryPage } from './history-pages';
import { getHistoryKey, getProgressKey } from './storage-keys';
import { readStudentIndex, setStudentState } from './student-index';
import { summarizeHistoryPage } from './summary-pages';
import { readValueOrThrow, type ValueStore } from './value-store';

export type SessionRecordsResult = { records: SessionRecord[]; unreadableSessionIds: string[] };

/** Returns the oldest session first. */
export async function readSummaries(
  store: ValueStore,
  studentId: string,
): Promise<SessionSummary[]> {
  const rows = await readSummaryRows(store, studentId);
  return rows.map((row) => row.summary);
}

/** Returns the oldest session first. An id that the student has no session for is in neither list. */
export async function readSessionRecords(
  store: ValueStore,
  studentId: string,
  sessionIds: string[],
): Promise<SessionRecordsResult> {
  const requestedIds = new Set(sessionIds);
  const allRows = await readSummaryRows(store, studentId);
  const rows = allRows.filter((row) => requestedIds.has(row.summary.sessionId));

  const recordsById = new Map<string, SessionRecord>();
  for (const pageIndex of uniq(rows.map((row) => row.historyPageIndex))) {
    const page = await readHistoryPage(store, studentId, pageIndex);
    for (const record of page.records) recordsById.set(record.session.id, record);
  }
  const savedIds = rows.map((row) => row.summary.sessionId);
  return {
    records: savedIds.flatMap((sessionId) => recordsById.get(sessionId) ?? []),
    unreadableSessionIds: savedIds.filter((sessionId) => !recordsById.has(sessionId)),
  };
}

/** Reads only the last history page. `records` must be absent from the student's readable history. */
export async function appendSessionRecords(
  store: ValueStore,
  studentId: string,
  records: SessionRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const studentIndex = await readStudentIndex(store);
  if (studentIndex[studentId] === 'stale') await rebuildDerivedData(store, studentId);
  const previousRows = await readSummaryRows(store, studentId);
  const { value: progress = EMPTY_PROGRESS } = await store.readValue(getProgressKey(studentId));

  await setStudentState(store, studentId, 'stale');
  const pages = await appendToHistory(store, studentId, records);
  const rows = [...previousRows, ...pages.flatMap(summarizeHistoryPage)];
  const usedExerciseIds = markRecordsUsed(progress.usedExerciseIds, records);
  await writeDerivedData(store, studentId, rows, usedExerciseIds);
}

/** Returns false when the student has no such session. Rejects when its page is damaged. */
async function replaceSessionRecord(
  store: ValueStore,
  studentId: string,
  sessionId: string,
  replacements: SessionRecord[],
): Promise<boolean> {
  const rows = await readSummaryRows(store, studentId);
  const row = rows.find(({ summary }) => summary.sessionId === sessionId);
  if (!row) return false;
  const historyKey = getHistoryKey(studentId, row.historyPageIndex);
  const records = (await readValueOrThrow(store, historyKey)) ?? [];
  const otherRecords = records.filter((record) => record.session.id !== sessionId);

  await setStudentState(store, studentId, 'stale');
  await store.writeValue(historyKey, [...otherRecords, ...replacements]);
  await rebuildDerivedData(store, studentId);
  return true;
}

/** Replaces an earlier copy, which has fewer trials if the session was resumed after an interrupted save. */
export async function upsertSessionRecord(store: ValueStore, record: SessionRecord): Promise<void> {
  const { studentId } = record.plan;
  const wasReplaced = await replaceSessionRecord(store, studentId, record.session.id, [record]);
  if (!wasReplaced) await appendSessionRecords(store, studentId, [record]);
}

export async function deleteSessionRecord(
  store: ValueStore,
  studentId: string,
  sessionId: string,
): Promise<void> {
  await replaceSessionRecord(store, studentId, sessionId, []);
}
