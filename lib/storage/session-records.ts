import uniq from 'lodash/uniq';
import without from 'lodash/without';

import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import { EMPTY_PROGRESS } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';

import {
  getExerciseUsage,
  markExercisesUsed,
  readSummaryRows,
  rebuildDerivedData,
  writeDerivedData,
} from './derived-data';
import {
  appendToHistory,
  listHistoryPageIndexes,
  omitSession,
  readHistoryPage,
  removeFromHistoryPage,
} from './history-pages';
import type { SummaryRow } from './record-schemas';
import { getHistoryKey, getProgressKey } from './storage-keys';
import { readStudentIndex, setStudentState } from './student-index';
import { summarizeHistoryPage } from './summary-pages';
import { readValueOrThrow, type ValueStore } from './value-store';

/** Both lists have the oldest session first. */
export type StudentHistory = { summaries: SessionSummary[]; records: SessionRecord[] };

/** Returns the oldest session first. */
export async function readSummaries(
  store: ValueStore,
  studentId: string,
): Promise<SessionSummary[]> {
  const rows = await readSummaryRows(store, studentId);
  return rows.map((row) => row.summary);
}

/** Returns every summary, and the record of each requested session that is readable. */
export async function readHistory(
  store: ValueStore,
  studentId: string,
  isRequested: (summary: SessionSummary) => boolean,
): Promise<StudentHistory> {
  const allRows = await readSummaryRows(store, studentId);
  const rows = allRows.filter((row) => isRequested(row.summary));

  const recordsById = new Map<string, SessionRecord>();
  for (const pageIndex of uniq(rows.map((row) => row.historyPageIndex))) {
    const page = await readHistoryPage(store, studentId, pageIndex);
    for (const record of page.records) recordsById.set(record.session.id, record);
  }
  return {
    summaries: allRows.map((row) => row.summary),
    records: rows.flatMap((row) => recordsById.get(row.summary.sessionId) ?? []),
  };
}

/** A student is still stale after a launch if a read failed during it. */
async function readCurrentSummaryRows(store: ValueStore, studentId: string): Promise<SummaryRow[]> {
  const isStale = (await readStudentIndex(store))[studentId] === 'stale';
  return isStale ? rebuildDerivedData(store, studentId) : readSummaryRows(store, studentId);
}

/**
 * `records` must be absent from the student's readable history. Only its last page is read, unless
 * a record is older than a saved session, which changes the order in which exercises were used.
 */
export async function appendSessionRecords(
  store: ValueStore,
  studentId: string,
  records: SessionRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const previousRows = await readCurrentSummaryRows(store, studentId);
  const { value: progress = EMPTY_PROGRESS } = await store.readValue(getProgressKey(studentId));

  await setStudentState(store, studentId, 'stale');
  const pages = await appendToHistory(store, studentId, records);
  const lastStartedAt = previousRows.at(-1)?.summary.startedAt ?? '';
  if (records.some((record) => record.session.startedAt < lastStartedAt)) {
    await rebuildDerivedData(store, studentId);
    return;
  }
  const rows = [...previousRows, ...pages.flatMap(summarizeHistoryPage)];
  const usedIds = markExercisesUsed(progress.usedExerciseIds, records.map(getExerciseUsage));
  await writeDerivedData(store, studentId, rows, usedIds);
}

/** Returns false when the student has no such session. Rejects when its page is corrupt. */
async function replaceSessionRecord(
  store: ValueStore,
  studentId: string,
  sessionId: string,
  replacements: SessionRecord[],
): Promise<boolean> {
  const rows = await readCurrentSummaryRows(store, studentId);
  const row = rows.find(({ summary }) => summary.sessionId === sessionId);
  if (!row) return false;
  const historyKey = getHistoryKey(studentId, row.historyPageIndex);
  const records = (await readValueOrThrow(store, historyKey)) ?? [];
  const pageIndexes = await listHistoryPageIndexes(store, studentId);

  await setStudentState(store, studentId, 'stale');
  // A restore adds a second copy of each session whose page it cannot read.
  for (const pageIndex of without(pageIndexes, row.historyPageIndex)) {
    await removeFromHistoryPage(store, studentId, pageIndex, sessionId);
  }
  await store.writeValue(historyKey, [...omitSession(records, sessionId), ...replacements]);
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
