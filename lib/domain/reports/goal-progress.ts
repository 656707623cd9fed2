import countBy from 'lodash/countBy';
import partition from 'lodash/partition';

import { getDayStartMs, getLocalDate } from './date-range';
import { getCurrentLevel } from '../progress/level-advance';
import type { SessionSummary } from '../progress/session-summary';
import type { Goal } from '../records/progress';
import type { StudentStatus } from '../records/student';
import { getPercentCorrect, getScoredCount, type ResultCounts } from '../scoring/result-counts';

/** The shortest session that Setup offers. One correct trial must not count as a session at 100%. */
export const GOAL_MIN_SCORED_COUNT = 5;

export const EXCLUSION_REASONS = ['tooFewTrials', 'assisted', 'tooQuiet'] as const;

export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export type GoalResult = { startedAt: string; counts: ResultCounts };

export type GoalProgress = {
  goal: Goal;
  /** The last eligible session before the start date or, without one, the first since. */
  baseline: GoalResult | null;
  /** The latest eligible session since the start date. */
  current: GoalResult | null;
  /** The number of latest sessions in a row that reached the target. */
  streakLength: number;
  /** The start of the session that first completed the streak. */
  metAt: string | null;
  /** The sessions at the goal's level, since the start date, that are not eligible. */
  excludedCounts: Partial<Record<ExclusionReason, number>>;
  /** The sessions above the goal's level since the start date, as after a level pass. */
  higherLevelCount: number;
};

export function createDefaultGoal(
  { lastCategoryId, currentLevels }: StudentStatus,
  id: string,
  createdAt: string,
): Goal {
  const categoryId = lastCategoryId ?? 'basic';
  return {
    id,
    createdAt,
    categoryId,
    level: getCurrentLevel(currentLevels, categoryId),
    targetPercent: 80,
    consecutiveSessionCount: 3,
    unassisted: false,
    minimumNoiseLevel: 0,
  };
}

export function getGoalStartDate({ startDate, createdAt }: Goal): string {
  return startDate ?? getLocalDate(createdAt);
}

/** `summaries` must be oldest first. An excluded session neither extends nor breaks a streak. */
export function evaluateGoal(goal: Goal, summaries: SessionSummary[]): GoalProgress {
  const startMs = getDayStartMs(getGoalStartDate(goal));
  const [earlierSummaries, laterSummaries] = partition(
    summaries.filter(
      ({ mode, categoryId }) => mode === 'practice' && categoryId === goal.categoryId,
    ),
    ({ startedAt }) => Date.parse(startedAt) < startMs,
  );
  const results = listEligibleResults(goal, laterSummaries);
  const exclusionReasons = laterSummaries
    .filter(({ level }) => level === goal.level)
    .flatMap((summary) => getExclusionReason(goal, summary) ?? []);
  return {
    goal,
    baseline: listEligibleResults(goal, earlierSummaries).at(-1) ?? results.at(0) ?? null,
    current: results.at(-1) ?? null,
    ...evaluateStreak(goal, results),
    excludedCounts: countBy(exclusionReasons),
    higherLevelCount: laterSummaries.filter(({ level }) => level > goal.level).length,
  };
}

function listEligibleResults(goal: Goal, summaries: SessionSummary[]): GoalResult[] {
  return summaries
    .filter((summary) => summary.level === goal.level && getExclusionReason(goal, summary) === null)
    .map(({ startedAt, counts, unassistedCounts }) => ({
      startedAt,
      counts: goal.unassisted ? unassistedCounts : counts,
    }));
}

function evaluateStreak(
  goal: Goal,
  results: GoalResult[],
): Pick<GoalProgress, 'streakLength' | 'metAt'> {
  let streakLength = 0;
  let metAt: string | null = null;
  for (const { startedAt, counts } of results) {
    const isOnTarget = (getPercentCorrect(counts) ?? 0) >= goal.targetPercent;
    streakLength = isOnTarget ? streakLength + 1 : 0;
    if (streakLength >= goal.consecutiveSessionCount) metAt ??= startedAt;
  }
  return { streakLength, metAt };
}

function getExclusionReason(
  goal: Goal,
  { counts, unassistedCounts, minNoiseLevel }: SessionSummary,
): ExclusionReason | null {
  const scoredCount = getScoredCount(counts);
  if (scoredCount < GOAL_MIN_SCORED_COUNT) return 'tooFewTrials';
  if (goal.unassisted && getScoredCount(unassistedCounts) < scoredCount) return 'assisted';
  if (minNoiseLevel < goal.minimumNoiseLevel) return 'tooQuiet';
  return null;
}
