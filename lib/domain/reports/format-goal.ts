import compact from 'lodash/compact';
import sum from 'lodash/sum';

import {
  EXCLUSION_REASONS,
  type ExclusionReason,
  getGoalStartDate,
  GOAL_MIN_SCORED_COUNT,
  type GoalProgress,
  type GoalResult,
} from './goal-progress';
import { formatLevel } from '../catalog/categories';
import type { Goal } from '../records/progress';
import { formatScore } from '../scoring/result-counts';
import { formatCount } from '../text/format-count';
import { formatDate } from '../text/format-date';

const EXCLUSION_LABELS: Record<ExclusionReason, string> = {
  tooFewTrials: 'too few trials',
  assisted: 'highlights or text on screen',
  tooQuiet: 'too little noise',
};

/** Returns "80% in 3 sessions in a row, unassisted, noise 30 or more". */
export function formatGoalCriteria(goal: Goal): string {
  const { targetPercent, consecutiveSessionCount, unassisted, minimumNoiseLevel } = goal;
  return compact([
    `${targetPercent}% in ${formatCount(consecutiveSessionCount, 'session', 'sessions in a row')}`,
    unassisted && 'unassisted',
    minimumNoiseLevel > 0 && `noise ${minimumNoiseLevel} or more`,
  ]).join(', ');
}

/** Returns "Temporal level 8, 80% in 3 sessions in a row". */
export function formatGoal(goal: Goal): string {
  return `${formatLevel(goal.categoryId, goal.level)}, ${formatGoalCriteria(goal)}`;
}

export function formatGoalStatus({ goal, baseline, metAt, streakLength }: GoalProgress): string {
  if (metAt) return `Met on ${formatDate(metAt)}`;
  if (!baseline) return 'Not measured yet';
  return `Not met yet: ${streakLength} of ${goal.consecutiveSessionCount} in a row`;
}

export function formatGoalResult({ counts, startedAt }: GoalResult): string {
  return `${formatScore(counts)} on ${formatDate(startedAt)}`;
}

/** Says which sessions count toward the goal, and which did not. */
export function describeGoalSessions(progress: GoalProgress): string {
  const { goal, metAt, higherLevelCount } = progress;
  return compact([
    `Counts sessions from ${formatDate(getGoalStartDate(goal))} with at least ${GOAL_MIN_SCORED_COUNT} scored trials.`,
    describeExclusions(progress),
    metAt === null &&
      higherLevelCount > 0 &&
      `${formatCount(higherLevelCount, 'session')} above level ${goal.level} did not count.`,
  ]).join(' ');
}

function describeExclusions({ goal, excludedCounts }: GoalProgress): string | null {
  const reasons = EXCLUSION_REASONS.filter((reason) => reason in excludedCounts);
  if (reasons.length === 0) return null;
  const details = reasons.map((reason) =>
    reasons.length > 1
      ? `${EXCLUSION_LABELS[reason]} (${excludedCounts[reason]})`
      : EXCLUSION_LABELS[reason],
  );
  const sessions = formatCount(sum(Object.values(excludedCounts)), 'session');
  return `${sessions} at this level did not count: ${details.join(', ')}.`;
}
