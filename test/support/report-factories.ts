import Papa from 'papaparse';

import { summarizeSession } from '@/lib/domain/progress/session-summary';
import type { Goal } from '@/lib/domain/records/progress';
import type { SessionRecord } from '@/lib/domain/records/session';
import type { ErrorKind, PictureAttribute } from '@/lib/domain/records/trial';
import { createProgressReport, type ReportSource } from '@/lib/domain/reports/progress-report';

import { createSessionRecord, createTrials } from './factories';

export function createGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    id: 'goal',
    categoryId: 'basic',
    level: 1,
    targetPercent: 80,
    consecutiveSessionCount: 3,
    unassisted: false,
    minimumNoiseLevel: 0,
    createdAt: '2026-09-01T15:00:00.000Z',
    ...overrides,
  };
}

/** Returns ten scored trials on a day counted from September 1, 2026, which is day 1. */
export function createDailyRecord(
  day: number,
  correct: number,
  { studentId = 'student', plan = {}, trial = {} } = {},
): SessionRecord {
  return createSessionRecord({
    studentId,
    session: { startedAt: new Date(2026, 8, day, 10).toISOString() },
    plan,
    trials: createTrials({ correct, incorrect: 10 - correct }, trial),
  });
}

export function createMisses(count: number, kind: ErrorKind, attributes: PictureAttribute[] = []) {
  return createTrials({ incorrect: count }, { errorClassification: { kind, attributes } });
}

export function createReport(records: SessionRecord[], overrides: Partial<ReportSource> = {}) {
  const summaries = records.map(summarizeSession);
  return createProgressReport({ range: null, goals: [], summaries, records, ...overrides })!;
}

export function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, { header: true }).data;
}

/** Returns the text of `markup` on one line. Entities stay encoded. */
export function stripTags(markup: string) {
  return markup.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}
