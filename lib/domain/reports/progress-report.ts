import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';

import {
  type AccuracyRow,
  type Breakdown,
  groupByConcept,
  groupByNoise,
  groupByResponseDelay,
} from './accuracy-breakdowns';
import { type Chart, createAccuracyChart, createSnrChart } from './chart';
import { type DateRange, getRangeBounds, getSessionsRange } from './date-range';
import { type ErrorPatterns, findErrorPatterns } from './error-patterns';
import { evaluateGoal, type GoalProgress } from './goal-progress';
import { CATEGORY_IDS, type CategoryId } from '../catalog/categories';
import { isLevelPassed } from '../progress/level-advance';
import type { SessionSummary } from '../progress/session-summary';
import type { Goal } from '../records/progress';
import type { SessionRecord } from '../records/session';
import { poolCounts, type ResultCounts } from '../scoring/result-counts';
import { formatSupports, type Support, SUPPORTS } from '../scoring/supports';
import { formatCount } from '../text/format-count';
import { formatDate } from '../text/format-date';

export type Totals = {
  sessionCount: number;
  counts: ResultCounts;
  unassistedCounts: ResultCounts;
  supports: Support[];
};

export type CategoryReport = {
  categoryId: CategoryId;
  totals: Totals;
  chart: Chart;
  /** In ascending order. */
  levels: (AccuracyRow & { level: number; isPassed: boolean })[];
};

export type GoalReport = { goal: Goal; progress: GoalProgress };

/**
 * One student's results in a date range, as the screen, the paragraph, the PDF and the CSV show them.
 * It holds no name and no notes. Only `summaries` and `records` include placement sessions.
 */
export type ProgressReport = {
  range: DateRange;
  summaries: SessionSummary[];
  records: SessionRecord[];
  /** Sessions whose counts are known but whose trials could not be read. */
  unreadableSummaries: SessionSummary[];
  placementCount: number;
  totals: Totals;
  categories: CategoryReport[];
  snrChart: Chart;
  breakdowns: Breakdown[];
  errorPatterns: ErrorPatterns;
  goals: GoalReport[];
};

export type ReportSource = {
  range: DateRange | null;
  /** All of the student's sessions, oldest first. */
  summaries: SessionSummary[];
  /** At least the readable sessions in `range`. */
  records: SessionRecord[];
  goals: Goal[];
};

export function filterByRange(
  summaries: SessionSummary[],
  range: DateRange | null,
): SessionSummary[] {
  const { startMs, endMs } = getRangeBounds(range);
  return summaries.filter(({ startedAt }) => {
    const startedAtMs = Date.parse(startedAt);
    return startedAtMs >= startMs && startedAtMs <= endMs;
  });
}

/** A goal's baseline can precede the range, but no later session changes an earlier report. */
export function createGoalReports({ range, summaries, goals }: ReportSource): GoalReport[] {
  const { endMs } = getRangeBounds(range);
  const summariesToDate = summaries.filter(({ startedAt }) => Date.parse(startedAt) <= endMs);
  return goals.map((goal) => ({ goal, progress: evaluateGoal(goal, summariesToDate) }));
}

/** Returns null when the range has no session. */
export function createProgressReport(source: ReportSource): ProgressReport | null {
  const summaries = filterByRange(source.summaries, source.range);
  if (summaries.length === 0) return null;

  const recordsById = new Map(source.records.map((record) => [record.session.id, record]));
  const records = summaries.flatMap(({ sessionId }) => recordsById.get(sessionId) ?? []);
  const [practiceSummaries, placementSummaries] = partition(summaries, { mode: 'practice' });
  const trials = records.flatMap((record) =>
    record.plan.mode === 'practice' ? record.trials : [],
  );
  const breakdowns = [groupByConcept(trials), groupByNoise(trials), groupByResponseDelay(trials)];
  return {
    range: source.range ?? getSessionsRange(summaries),
    summaries,
    records,
    unreadableSummaries: summaries.filter(({ sessionId }) => !recordsById.has(sessionId)),
    placementCount: placementSummaries.length,
    totals: poolSummaries(practiceSummaries),
    categories: createCategoryReports(practiceSummaries),
    snrChart: createSnrChart(practiceSummaries),
    breakdowns: trials.length > 0 ? breakdowns.filter(({ rows }) => rows.length > 0) : [],
    errorPatterns: findErrorPatterns(trials),
    goals: createGoalReports(source),
  };
}

function poolSummaries(summaries: SessionSummary[]): Totals {
  return {
    sessionCount: summaries.length,
    counts: poolCounts(summaries.map((summary) => summary.counts)),
    unassistedCounts: poolCounts(summaries.map((summary) => summary.unassistedCounts)),
    supports: SUPPORTS.filter((support) =>
      summaries.some((summary) => summary.supports.includes(support)),
    ),
  };
}

function createCategoryReports(summaries: SessionSummary[]): CategoryReport[] {
  const summariesByCategory = groupBy(summaries, 'categoryId');
  return CATEGORY_IDS.filter((id) => id in summariesByCategory).map((categoryId) => {
    const categorySummaries = summariesByCategory[categoryId];
    return {
      categoryId,
      totals: poolSummaries(categorySummaries),
      chart: createAccuracyChart(categorySummaries),
      // Integer keys enumerate in ascending order.
      levels: Object.values(groupBy(categorySummaries, 'level')).map(createLevelRow),
    };
  });
}

function createLevelRow(levelSummaries: SessionSummary[]): CategoryReport['levels'][number] {
  const [{ level }] = levelSummaries;
  const { sessionCount, counts, supports } = poolSummaries(levelSummaries);
  const pass = levelSummaries.find(isLevelPassed);
  const facts = [
    pass && `Passed ${formatDate(pass.startedAt)}`,
    formatCount(sessionCount, 'session'),
    formatSupports(supports),
  ];
  return {
    level,
    isPassed: pass !== undefined,
    label: `Level ${level}`,
    description: compact(facts).join(' · '),
    counts,
  };
}
