import countBy from 'lodash/countBy';

import type { SessionSummary } from '../progress/session-summary';
import type { Goal } from '../records/progress';
import type { StudentStatus } from '../records/student';
import { getPercentCorrect, getScoredCount, type ResultCounts } from '../scoring/result-counts';

/** The shortest session that Setup offers. One lucky trial must not count as a session at 100%. */
export const GOAL_MIN_SCORED_COUNT = 5;

export const EXCLUSION_REASONS = ['tooFewTrials', 'assisted', 'tooQuiet'] as const;

export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export type GoalCriteria = Omit<Goal, 'id' | 'createdAt'>;

export type GoalResult = { startedAt: string; counts: ResultCounts };

export type GoalProgress = {
  /** The first and the latest session that counted. */
  baseline: GoalResult | null;
  current: GoalResult | null;
  /** The number of latest counted sessions in a row that reached the target. */
  streakLength: number;
  /** The start of the session that first completed the streak. */
  metAt: string | null;
  excludedCounts: Partial<Record<ExclusionReason, number>>;
};

export function getDefaultCriteria({ lastCategoryId, currentLevels }: StudentStatus): GoalCriteria {
  const categoryId = lastCategoryId ?? 'basic';
  return {
    categoryId,
    level: currentLevels[categoryId] ?? 1,
    targetPercent: 80,
    consecutiveSessionCount: 3,
    unassisted: false,
    minimumNoiseLevel: 0,
  };
}

/** `summaries` must be oldest first. An excluded session neither extends nor breaks a streak. */
export function evaluateGoal(criteria: GoalCriteria, summaries: SessionSummary[]): GoalProgress {
  const levelSummaries = summaries.filter(
    ({ mode, categoryId, level }) =>
      mode === 'practice' && categoryId === criteria.categoryId && level === criteria.level,
  );
  const results = levelSummaries
    .filter((summary) => getExclusionReason(criteria, summary) === null)
    .map(({ startedAt, counts, unassistedCounts }) => ({
      startedAt,
      counts: criteria.unassisted ? unassistedCounts : counts,
    }));

  let streakLength = 0;
  let metAt: string | null = null;
  for (const { startedAt, counts } of results) {
    const isOnTarget = (getPercentCorrect(counts) ?? 0) >= criteria.targetPercent;
    streakLength = isOnTarget ? streakLength + 1 : 0;
    if (streakLength >= criteria.consecutiveSessionCount) metAt ??= startedAt;
  }

  return {
    baseline: results.at(0) ?? null,
    current: results.at(-1) ?? null,
    streakLength,
    metAt,
    excludedCounts: countBy(
      levelSummaries.flatMap((summary) => getExclusionReason(criteria, summary) ?? []),
    ),
  };
}

function getExclusionReason(
  criteria: GoalCriteria,
  { counts, unassistedCounts, minNoiseLevel }: SessionSummary,
): ExclusionReason | null {
  const scoredCount = getScoredCount(counts);
  if (scoredCount < GOAL_MIN_SCORED_COUNT) return 'tooFewTrials';
  if (criteria.unassisted && getScoredCount(unassistedCounts) < scoredCount) return 'assisted';
  if (minNoiseLevel < criteria.minimumNoiseLevel) return 'tooQuiet';
  return null;
}
