import { useState } from 'react';

import type { DateRange } from '@/lib/domain/reports/date-range';
import {
  readStudentReport,
  type RecordCache,
  type StudentReport,
} from '@/lib/store/reports/report-thunks';

import { type ThunkQuery, useThunkQuery } from './use-thunk-query';

/** Reads each session's trials once while mounted, although the query runs again on every focus. */
export function useStudentReport(
  studentId: string,
  range: DateRange | null,
): ThunkQuery<StudentReport> {
  const [recordCache] = useState<RecordCache>(() => new Map());
  return useThunkQuery(
    (id: string, dates: DateRange | null) => readStudentReport(id, dates, recordCache),
    studentId,
    range,
  );
}
