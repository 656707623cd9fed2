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
import { getProgressKey, getStudentKey, listStudentKeyNames } from './storage-keys';
import { setStudentState } from './student-index';
import { readSummaryPages, summarizeHistoryPage, writeSummaryPages } from './summary-pages';
import type { ValueStore } from './value-store';

/** The part of a record that is small enough to hold in memory for a whole history. */
type ExerciseUsage = { startedAt: string; exerciseIds: string[] };

export function getExerciseUsage({ session, trials }: SessionRecord): ExerciseUsage {
  return { startedAt: session.startedAt, exerciseIds: trials.map((trial) => trial.exerciseId) };
}

/** Returns `usedIds` after `usages`, oldest first. An exercise that the catalog has dropped is ignored. */
export function markExercisesUsed(usedIds: string[], usages: ExerciseUsage[]): string[] {
  const exercises = sortBy(usages, (usage) => usage.startedAt)
    .flatMap((usage) => usage.exerciseIds)
    .flatMap((exerciseId) => findExercise(exerciseId) ?? []);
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
  const hasFailedRead = listStudentKeyNames(store.listFailedKeyNames(), studentId).length > 0;
  if (!hasFailedRead) await setStudentState(store, studentId, 'current');
  return sortedRows;
}

/** A session on a corrupt page keeps its previous row, so that reports can name it as unreadable. */
export async function rebuildDerivedData(
  store: ValueStore,
  studentId: string,
): Promise<SummaryRow[]> {
  await setStudentState(store, studentId, 'stale');
  const previousRows = (await readSummaryPages(store, studentId)) ?? [];
  const rows: SummaryRow[] = [];
  const usages: ExerciseUsage[] = [];
  for (const pageIndex of await listHistoryPageIndexes(store, studentId)) {
    const page = await readHistoryPage(store, studentId, pageIndex);
    if (page.isCorrupt) {
      rows.push(...previousRows.filter((row) => row.historyPageIndex === pageIndex));
    }
    rows.push(...summarizeHistoryPage(page));
    usages.push(...page.records.map(getExerciseUsage));
  }
  return writeDerivedData(store, studentId, rows, markExercisesUsed([], usages));
}

/** Returns the rows oldest first. Rebuilds them from the history when they are missing or unreadable. */
export async function readSummaryRows(store: ValueStore, studentId: string): Promise<SummaryRow[]> {
  const rows = await readSummaryPages(store, studentId);
  if (rows) return rows;
  const pageIndexes = await listHistoryPageIndexes(store, studentId);
  return pageIndexes.length === 0 ? [] : rebuildDerivedData(store, studentId);
}
