import omit from 'lodash/omit';
import without from 'lodash/without';

import type { ActiveSession } from '@/lib/domain/records/session';
import { omitStudentFromGroups } from '@/lib/domain/students/recent-groups';

import { removeActiveKeys } from './active-session';
import { readSettings, updateSettings } from './settings-record';
import { ACTIVE_SESSION_KEY, listStudentKeyNames, SETTINGS_KEY } from './storage-keys';
import { removeFromStudentIndex, setStudentState } from './student-index';
import type { ValueStore } from './value-store';

function omitStudentFromSession(
  activeSession: ActiveSession,
  studentId: string,
): Required<ActiveSession> {
  const { session, plans, removedStudentIds, rewardCounts, supportUsage } = activeSession;
  return {
    session: { ...session, studentIds: without(session.studentIds, studentId) },
    plans: plans.filter((plan) => plan.studentId !== studentId),
    removedStudentIds: without(removedStudentIds, studentId),
    rewardCounts: omit(rewardCounts, studentId),
    supportUsage: omit(supportUsage, studentId),
  };
}

async function deleteFromActiveSession(store: ValueStore, studentId: string): Promise<void> {
  const { value: activeSession } = await store.readValue(ACTIVE_SESSION_KEY);
  if (!activeSession?.session.studentIds.includes(studentId)) return;
  if (activeSession.session.studentIds.length === 1) await removeActiveKeys(store);
  else await store.writeValue(ACTIVE_SESSION_KEY, omitStudentFromSession(activeSession, studentId));
}

async function deleteFromRecentGroups(store: ValueStore, studentId: string): Promise<void> {
  const { recentGroups } = await readSettings(store);
  await updateSettings(store, { recentGroups: omitStudentFromGroups(recentGroups, studentId) });
}

/** Idempotent. A launch calls it again for a student who is still marked as deleting. */
export async function deleteStudent(store: ValueStore, studentId: string): Promise<void> {
  const keyNames = listStudentKeyNames(await store.listKeyNames(), studentId);
  await setStudentState(store, studentId, 'deleting');
  await store.purgeKeys(keyNames);
  await deleteFromActiveSession(store, studentId);
  await deleteFromRecentGroups(store, studentId);

  const hasFailedRead = store
    .listFailedKeyNames()
    .some((keyName) => keyName === ACTIVE_SESSION_KEY.name || keyName === SETTINGS_KEY.name);
  if (!hasFailedRead) await removeFromStudentIndex(store, studentId);
}
