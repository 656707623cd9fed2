import { EMPTY_PROGRESS, type Goal } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';

import { listHistoryPageIndexes, readHistoryPage } from '../history-pages';
import { getProgressKey, getStudentKey } from '../storage-keys';
import { isPlaceholderProfile } from '../student-records';
import type { ValueStore } from '../value-store';
import type { StudentBatch } from './read-backup';

/** The part of a batch that this device lacks, or holds only as a corrupt value or a placeholder. */
export type Additions = { isNewStudent: boolean; goals: Goal[]; records: SessionRecord[] };

type KnownIds = { hasProfile: boolean; goalIds: Set<string>; sessionIds: Set<string> };

/** A profile or a goal whose read failed may be intact, so it counts as known and is not replaced. */
async function readKnownIds(
  store: ValueStore,
  { student, goals }: StudentBatch,
): Promise<KnownIds> {
  const profile = await store.readValue(getStudentKey(student.id));
  const hasProfile = profile.value
    ? !isPlaceholderProfile(profile.value) || isPlaceholderProfile(student)
    : profile.status === 'failed';
  const progress = await store.readValue(getProgressKey(student.id));
  const knownGoals =
    progress.status === 'failed' ? goals : (progress.value ?? EMPTY_PROGRESS).goals;

  const sessionIds = new Set<string>();
  for (const pageIndex of await listHistoryPageIndexes(store, student.id)) {
    const page = await readHistoryPage(store, student.id, pageIndex);
    for (const record of page.records) sessionIds.add(record.session.id);
  }
  return {
    hasProfile,
    goalIds: new Set(knownGoals.map((goal) => goal.id)),
    sessionIds,
  };
}

/** Returns false if `ids` already had `id`. */
function addNewId(ids: Set<string>, id: string): boolean {
  if (ids.has(id)) return false;
  ids.add(id);
  return true;
}

/** The returned function remembers earlier batches, so a record that a file repeats is added once. */
export function createAdditionFinder(
  store: ValueStore,
): (batch: StudentBatch) => Promise<Additions> {
  const knownIdsByStudentId = new Map<string, KnownIds>();
  return async (batch) => {
    const known = knownIdsByStudentId.get(batch.student.id) ?? (await readKnownIds(store, batch));
    knownIdsByStudentId.set(batch.student.id, { ...known, hasProfile: true });
    return {
      isNewStudent: !known.hasProfile,
      goals: batch.goals.filter((goal) => addNewId(known.goalIds, goal.id)),
      records: batch.records.filter((record) => addNewId(known.sessionIds, record.session.id)),
    };
  };
}
