import type { SessionSummary } from '@/lib/domain/progress/session-summary';
import type { Goal } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';
import { createRangeFilter, type DateRange } from '@/lib/domain/reports/date-range';
import type { GoalProgress } from '@/lib/domain/reports/goal-progress';
import {
  createProgressReport,
  evaluateGoals,
  type ProgressReport,
} from '@/lib/domain/reports/progress-report';
import { createSessionReport, type SessionReport } from '@/lib/domain/reports/session-report';

import { readHistory, readProgress, readSummaries } from '../records/records-thunks';
import type { AppThunk } from '../store';

export type GoalHistory = { goals: Goal[]; summaries: SessionSummary[] };

export type StudentReport = {
  /** Null when the range has no session. */
  report: ProgressReport | null;
  /** Every goal, also one that starts after the range. Null when they could not be read. */
  goals: GoalProgress[] | null;
};

/** One student's records by session id. */
export type RecordCache = Map<string, SessionRecord>;

export function readGoalHistory(studentId: string): AppThunk<Promise<GoalHistory>> {
  return async (dispatch) => {
    const { goals } = await dispatch(readProgress(studentId));
    return { goals, summaries: await dispatch(readSummaries(studentId)) };
  };
}

/** Reads only the records that `recordCache` lacks, and adds them to it. */
export function readStudentReport(
  studentId: string,
  range: DateRange | null,
  recordCache: RecordCache,
): AppThunk<Promise<StudentReport>> {
  return async (dispatch) => {
    // Storage reports the fault itself, and the results do not depend on the goals.
    const progress = await dispatch(readProgress(studentId)).catch(() => null);
    const isInRange = createRangeFilter(range);
    const { summaries, records } = await dispatch(
      readHistory(
        studentId,
        (summary) => isInRange(summary) && !recordCache.has(summary.sessionId),
      ),
    );
    for (const record of records) recordCache.set(record.session.id, record);

    const source = {
      range,
      summaries,
      records: [...recordCache.values()],
      goals: progress?.goals ?? null,
    };
    return { report: createProgressReport(source), goals: evaluateGoals(source) };
  };
}

export function readSessionReport(
  studentId: string,
  sessionId: string,
): AppThunk<Promise<SessionReport>> {
  return async (dispatch) => {
    const { records } = await dispatch(
      readHistory(studentId, (summary) => summary.sessionId === sessionId),
    );
    if (records.length === 0) {
      throw new Error(`The record of session "${sessionId}" is unreadable.`);
    }
    return createSessionReport(records[0]);
  };
}
