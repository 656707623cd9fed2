import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import type { Goal, StudentProgress } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';
import type { StudentHistory } from '@/lib/storage/session-records';

import { clearExportFiles } from '../storage/storage-thunks';
import type { AppThunk } from '../store';
import { reloadStudents } from '../students/students-thunks';

export function readProgress(studentId: string): AppThunk<Promise<StudentProgress>> {
  return (_dispatch, _getState, { storage }) => storage.readProgress(studentId);
}

export function saveGoals(studentId: string, goals: Goal[]): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { storage }) => storage.writeGoals(studentId, goals);
}

/** Resolves with the oldest session first. */
export function readSummaries(studentId: string): AppThunk<Promise<SessionSummary[]>> {
  return (_dispatch, _getState, { storage }) => storage.readSummaries(studentId);
}

export function readHistory(
  studentId: string,
  isRequested: (summary: SessionSummary) => boolean,
): AppThunk<Promise<StudentHistory>> {
  return (_dispatch, _getState, { storage }) => storage.readHistory(studentId, isRequested);
}

/** Saves one record for each student of the active session, and ends that session. Idempotent. */
export function saveSessionRecords(records: SessionRecord[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.saveSessionRecords(records);
    await dispatch(reloadStudents(records.map((record) => record.plan.studentId)));
  };
}

export function discardActiveSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await dispatch(reloadStudents(await storage.removeActiveSession()));
  };
}

export function deleteSessionRecord(studentId: string, sessionId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.deleteSessionRecord(studentId, sessionId);
    await dispatch(reloadStudents([studentId]));
    await dispatch(clearExportFiles());
  };
}
