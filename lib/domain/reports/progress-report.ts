import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';

import {
  type AccuracyRow,
  type Breakdown,
  groupByConcept,
  groupByNoise,
  groupByResponseDelay,
} from './accuracy-breakdowns';
import { type Chart, createAccuracyChart, createSnrChart } from './chart';
import { createRangeFilter, type DateRange, getDayEndMs, getSessionsRange } from './date-range';
import { type ErrorPatterns, findErrorPatterns } from './error-patterns';
import { formatSupportsClause } from './format-conditions';
import { evaluateGoal, getGoalStartDate, type GoalProgress } from './goal-progress';
import { CATEGORY_IDS, type CategoryId } from '../catalog/categories';
import { isLevelPassed } from '../progress/level-advance';
import type { SessionSummary } from '../progress/session-summary';
import type { Goal } from '../records/progress';
import type { SessionRecord } from '../records/session';
import type { Trial } from '../records/trial';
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

/** `pass` is the passing session that used the fewest supports. */
type LevelRow = AccuracyRow & { level: number; pass: SessionSummary | undefined };

export type CategoryReport = {
  categoryId: CategoryId;
  totals: Totals;
  chart: Chart;
  /** In ascending order. */
  levels: LevelRow[];
  /** Not pooled across categories: only a conditional has another branch, for example. */
  errorPatterns: ErrorPatterns;
};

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
  /** The goals that had started by the end of the range. Null when they could not be read. */
  goals: GoalProgress[] | null;
};

export type ReportSource = {
  range: DateRange | null;
  /** All of the student's sessions, oldest first. */
  summaries: SessionSummary[];
  /** At least the readable sessions in `range`. */
  records: SessionRecord[];
  /** Null when they could not be read. */
  goals: Goal[] | null;
};

/** A goal's baseline can precede the range, but no later session changes an earlier report. */
export function evaluateGoals({ range, summaries, goals }: ReportSource): GoalProgress[] | null {
  const endMs = range ? getDayEndMs(range.endDate) : Infinity;
  const summariesToDate = summaries.filter(({ startedAt }) => Date.parse(startedAt) <= endMs);
  return goals && goals.map((goal) => evaluateGoal(goal, summariesToDate));
}

/** Returns null when the range has no session. */
export function createProgressReport(source: ReportSource): ProgressReport | null {
  const { range } = source;
  const summaries = source.summaries.filter(createRangeFilter(range));
  if (summaries.length === 0) return null;

  const recordsById = new Map(source.records.map((record) => [record.session.id, record]));
  const records = summaries.flatMap(({ sessionId }) => recordsById.get(sessionId) ?? []);
  const [practiceSummaries, placementSummaries] = partition(summaries, { mode: 'practice' });
  const trials = listPracticeTrials(records);
  const breakdowns = [groupByConcept(trials), groupByNoise(trials), groupByResponseDelay(trials)];
  const startedGoals = evaluateGoals(source)?.filter(
    ({ goal }) => range === null || getGoalStartDate(goal) <= range.endDate,
  );
  return {
    range: range ?? getSessionsRange(summaries),
    summaries,
    records,
    unreadableSummaries: summaries.filter(({ sessionId }) => !recordsById.has(sessionId)),
    placementCount: placementSummaries.length,
    totals: poolSummaries(practiceSummaries),
    categories: createCategoryReports(practiceSummaries, records),
    snrChart: createSnrChart(practiceSummaries),
    breakdowns: trials.length > 0 ? breakdowns.filter(({ rows }) => rows.length > 0) : [],
    goals: startedGoals ?? null,
  };
}

function listPracticeTrials(records: SessionRecord[]): Trial[] {
  return records.flatMap(({ plan, trials }) => (plan.mode === 'practice' ? trials : []));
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

function createCategoryReports(
  summaries: SessionSummary[],
  records: SessionRecord[],
): CategoryReport[] {
  const summariesByCategory = groupBy(summaries, 'categoryId');
  return CATEGORY_IDS.filter((id) => id in summariesByCategory).map((categoryId) => {
    const categorySummaries = summariesByCategory[categoryId];
    const categoryRecords = records.filter(({ plan }) => plan.categoryId === categoryId);
    return {
      categoryId,
      totals: poolSummaries(categorySummaries),
      chart: createAccuracyChart(categorySummaries),
      // Integer keys enumerate in ascending order.
      levels: Object.values(groupBy(categorySummaries, 'level')).map(createLevelRow),
      errorPatterns: findErrorPatterns(listPracticeTrials(categoryRecords)),
    };
  });
}

function createLevelRow(levelSummaries: SessionSummary[]): LevelRow {
  const [{ level }] = levelSummaries;
  const { sessionCount, counts, supports } = poolSummaries(levelSummaries);
  const pass = minBy(levelSummaries.filter(isLevelPassed), 'supports.length');
  const lines = [
    `${formatCount(sessionCount, 'session')} · ${formatSupports(supports)}`,
    pass && `Passed ${formatDate(pass.startedAt)} ${formatSupportsClause(pass)}`,
  ];
  return {
    level,
    pass,
    label: `Level ${level}`,
    description: compact(lines).join('\n'),
    counts,
  };
}
