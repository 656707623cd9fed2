import type { ActiveSession, SessionRecord, TrialsByStudentId } from '@/lib/domain/records/session';
import type { Trial } from '@/lib/domain/records/trial';
import type { StoredSession } from '@/lib/domain/session/session-state';

import { deleteSessionRecord, upsertSessionRecord } from './session-records';
import { ACTIVE_SESSION_KEY, getActiveTrialsKey, listStudentIds } from './storage-keys';
import { isStudentStored } from './student-records';
import { readValueOrThrow, type ValueStore } from './value-store';

/** Invalid trials, which the store reports, read as none, so that classmates' trials can be saved. */
async function readActiveTrials(store: ValueStore, studentId: string): Promise<Trial[]> {
  const key = getActiveTrialsKey(studentId);
  const { status, value: trials = [] } = await store.readValue(key);
  if (status === 'failed') throw new Error(`Cannot read key "${key.name}".`);
  return trials;
}

export async function readActiveSession(store: ValueStore): Promise<StoredSession | null> {
  const activeSession = await readValueOrThrow(store, ACTIVE_SESSION_KEY);
  if (!activeSession) return null;
  const { id: sessionId, studentIds } = activeSession.session;
  const trialsByStudentId: TrialsByStudentId = {};
  for (const studentId of studentIds) {
    const trials = await readActiveTrials(store, studentId);
    trialsByStudentId[studentId] = trials.filter((trial) => trial.sessionId === sessionId);
  }
  return { activeSession, trialsByStudentId };
}

export function writeActiveSession(store: ValueStore, activeSession: ActiveSession): Promise<void> {
  return store.overwriteValue(ACTIVE_SESSION_KEY, activeSession);
}

export function writeActiveTrials(
  store: ValueStore,
  studentId: string,
  trials: Trial[],
): Promise<void> {
  return store.overwriteValue(getActiveTrialsKey(studentId), trials);
}

/** The session ends first, so that a kill never leaves a session that has lost some of its trials. */
export async function removeActiveKeys(store: ValueStore): Promise<void> {
  const studentIds = listStudentIds(await store.listKeyNames(), 'active-trials');
  await store.overwriteValue(ACTIVE_SESSION_KEY, null);
  for (const studentId of studentIds) await store.removeValue(getActiveTrialsKey(studentId).name);
  await store.removeValue(ACTIVE_SESSION_KEY.name);
}

/** Skips a deleted student's record. The active keys stay until every other record is written. */
export async function saveSessionRecords(
  store: ValueStore,
  records: SessionRecord[],
): Promise<void> {
  for (const record of records) {
    if (await isStudentStored(store, record.plan.studentId)) {
      await upsertSessionRecord(store, record);
    }
  }
  await removeActiveKeys(store);
}

/**
 * Discards the session, with any record of it that an interrupted save left in a history.
 * Returns the ids of the students whose status may have changed.
 */
export async function removeActiveSession(store: ValueStore): Promise<string[]> {
  const { value: activeSession } = await store.peekValue(ACTIVE_SESSION_KEY);
  const studentIds = listStudentIds(await store.listKeyNames(), 'active-trials');
  if (activeSession) {
    for (const studentId of studentIds) {
      await deleteSessionRecord(store, studentId, activeSession.session.id);
    }
  }
  await removeActiveKeys(store);
  return studentIds;
}
