import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import type { Goal } from '@/lib/domain/records/progress';
import type { DateRange } from '@/lib/domain/reports/date-range';
import {
  createGoalReports,
  createProgressReport,
  filterByRange,
  type GoalReport,
  type ProgressReport,
} from '@/lib/domain/reports/progress-report';
import { createSessionReport, type SessionReport } from '@/lib/domain/reports/session-report';

import { readProgress, readSessionRecords, readSummaries } from '../records/records-thunks';
import type { AppThunk } from '../store';

export type GoalHistory = { goals: Goal[]; summaries: SessionSummary[] };

/** A student has goals also when the range has no session, and so no report. */
export type StudentReport = { report: ProgressReport | null; goals: GoalReport[] };

export function readGoalHistory(studentId: string): AppThunk<Promise<GoalHistory>> {
  return async (dispatch) => {
    const { goals } = await dispatch(readProgress(studentId));
    return { goals, summaries: await dispatch(readSummaries(studentId)) };
  };
}

export function readStudentReport(
  studentId: string,
  range: DateRange | null,
): AppThunk<Promise<StudentReport>> {
  return async (dispatch) => {
    const history = await dispatch(readGoalHistory(studentId));
    const sessionIds = filterByRange(history.summaries, range).map(({ sessionId }) => sessionId);
    const { records } = await dispatch(readSessionRecords(studentId, sessionIds));
    const source = { ...history, range, records };
    const report = createProgressReport(source);
    return { report, goals: report?.goals ?? createGoalReports(source) };
  };
}

export function readSessionReport(
  studentId: string,
  sessionId: string,
): AppThunk<Promise<SessionReport>> {
  return async (dispatch) => {
    const { records } = await dispatch(readSessionRecords(studentId, [sessionId]));
    if (records.length === 0)
      throw new Error(`The record of session "${sessionId}" is unreadable.`);
    return createSessionReport(records[0]);
  };
}
