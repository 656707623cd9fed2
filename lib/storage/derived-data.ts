/**
 * A student's summaries, used exercises, passed levels and status all follow from their history.
 * Whatever changes a history first marks the student as stale, and this module marks them as
 * current once the derived data agrees again. A launch rebuilds the data of each stale student.
 */
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { findExercise, getLevelExercises } from '@/data/catalog';
import { markExerciseUsed } from '@/lib/domain/plans/exercise-pool';
import { getStudentStatus, listPassedLevels } from '@/lib/domain/progress/level-advance';
import { EMPTY_PROGRESS } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';

import { listHistoryPageIndexes, readHistoryPage } from './history-pages';
import type { SummaryRow } from './record-schemas';
import { getHistoryKey, getProgressKey, getStudentKey, parseKeyName } from './storage-keys';
import { setStudentState } from './student-index';
import { readSummaryPages, summarizeHistoryPage, writeSummaryPages } from './summary-pages';
import type { ValueStore } from './value-store';

/** Returns `usedIds` after the trials of `records`. An exercise that the catalog has dropped is ignored. */
export function markRecordsUsed(usedIds: string[], records: SessionRecord[]): string[] {
  const exercises = records
    .flatMap((record) => record.trials)
    .flatMap((trial) => findExercise(trial.exerciseId) ?? []);
  const exercisesByLevel = groupBy(exercises, ({ categoryId, level }) => `${categoryId}-${level}`);

  let nextUsedIds = usedIds;
  for (const levelExercises of Object.values(exercisesByLevel)) {
    const [{ categoryId, level }] = levelExercises;
    const poolIds = getLevelExercises(categoryId, level).map((exercise) => exercise.id);
    const [usedPoolIds, otherIds] = partition(nextUsedIds, (id) => poolIds.includes(id));
    const nextUsedPoolIds = levelExercises.reduce(
      (ids, exercise) => markExerciseUsed(ids, exercise.id, poolIds),
      usedPoolIds,
    );
    nextUsedIds = [...otherIds, ...nextUsedPoolIds].sort();
  }
  return nextUsedIds;
}

/** Returns the rows as stored: oldest first, with only the last of `rows` for each session id. */
export async function writeDerivedData(
  store: ValueStore,
  studentId: string,
  rows: SummaryRow[],
  usedExerciseIds: string[],
): Promise<SummaryRow[]> {
  const rowsBySessionId = new Map(rows.map((row) => [row.summary.sessionId, row]));
  const sortedRows = sortBy([...rowsBySessionId.values()], (row) => row.summary.startedAt);
  const summaries = sortedRows.map((row) => row.summary);
  await writeSummaryPages(store, studentId, sortedRows);

  const progressKey = getProgressKey(studentId);
  const { value: progress = EMPTY_PROGRESS } = await store.readValue(progressKey);
  const passedLevels = listPassedLevels(summaries);
  await store.writeValue(progressKey, { ...progress, usedExerciseIds, passedLevels });

  const studentKey = getStudentKey(studentId);
  const { value: student } = await store.readValue(studentKey);
  if (student) await store.writeValue(studentKey, { ...student, ...getStudentStatus(summaries) });

  // A read may fail only once, so the next launch tries again if any of them did.
  const isComplete = store
    .listUnreadableKeyNames()
    .every((keyName) => parseKeyName(keyName).studentId !== studentId);
  if (isComplete) await setStudentState(store, studentId, 'current');
  return sortedRows;
}

/** A session on a damaged page keeps its previous row, so that reports can name it as unreadable. */
export async function rebuildDerivedData(
  store: ValueStore,
  studentId: string,
): Promise<SummaryRow[]> {
  await setStudentState(store, studentId, 'stale');
  const previousRows = (await readSummaryPages(store, studentId)) ?? [];
  const rows: SummaryRow[] = [];
  let usedExerciseIds: string[] = [];
  for (const pageIndex of await listHistoryPageIndexes(store, studentId)) {
    const page = await readHistoryPage(store, studentId, pageIndex);
    if (page.isDamaged) {
      rows.push(...previousRows.filter((row) => row.historyPageIndex === pageIndex));
    }
    rows.push(...summarizeHistoryPage(page));
    usedExerciseIds = markRecordsUsed(usedExerciseIds, page.records);
  }
  return writeDerivedData(store, studentId, rows, usedExerciseIds);
}

/** Returns the rows oldest first. Rebuilds them from the history when they are missing or unreadable. */
export async function readSummaryRows(store: ValueStore, studentId: string): Promise<SummaryRow[]> {
  const rows = await readSummaryPages(store, studentId);
  if (rows) return rows;
  const { status } = await store.peekValue(getHistoryKey(studentId, 0));
  if (status === 'failed') throw new Error(`Cannot read the history of student "${studentId}".`);
  return status === 'absent' ? [] : rebuildDerivedData(store, studentId);
}
