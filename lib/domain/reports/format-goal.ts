import compact from 'lodash/compact';
import sum from 'lodash/sum';

import {
  EXCLUSION_REASONS,
  type ExclusionReason,
  GOAL_MIN_SCORED_COUNT,
  type GoalCriteria,
  type GoalProgress,
  type GoalResult,
} from './goal-progress';
import { formatLevel } from '../catalog/categories';
import { formatScore } from '../scoring/result-counts';
import { formatCount } from '../text/format-count';
import { formatDate } from '../text/format-date';

/** Returns "Temporal level 8, 80% in 3 sessions in a row, unassisted, noise 30 or more". */
export function formatGoal(criteria: GoalCriteria): string {
  const { targetPercent, consecutiveSessionCount, minimumNoiseLevel } = criteria;
  return compact([
    formatLevel(criteria.categoryId, criteria.level),
    `${targetPercent}% in ${formatCount(consecutiveSessionCount, 'session', 'sessions in a row')}`,
    criteria.unassisted && 'unassisted',
    minimumNoiseLevel > 0 && `noise ${minimumNoiseLevel} or more`,
  ]).join(', ');
}

export function formatGoalStatus(criteria: GoalCriteria, progress: GoalProgress): string {
  if (progress.metAt) return `Met on ${formatDate(progress.metAt)}`;
  if (!progress.current) return 'Not measured yet';
  return `Not met yet: ${progress.streakLength} of ${criteria.consecutiveSessionCount} in a row`;
}

export function formatGoalResult({ counts, startedAt }: GoalResult): string {
  return `${formatScore(counts)} on ${formatDate(startedAt)}`;
}

/** Returns null when every session at the goal's level counted. */
export function describeExclusions(
  criteria: GoalCriteria,
  { excludedCounts }: GoalProgress,
): string | null {
  const labels: Record<ExclusionReason, string> = {
    tooFewTrials: `fewer than ${GOAL_MIN_SCORED_COUNT} scored trials`,
    assisted: 'highlights or text on screen',
    tooQuiet: `noise below ${criteria.minimumNoiseLevel}`,
  };
  const reasons = EXCLUSION_REASONS.filter((reason) => reason in excludedCounts);
  if (reasons.length === 0) return null;
  const details = reasons.map((reason) =>
    reasons.length > 1 ? `${labels[reason]} (${excludedCounts[reason]})` : labels[reason],
  );
  const sessions = formatCount(sum(Object.values(excludedCounts)), 'session');
  return `${sessions} at this level did not count: ${details.join(', ')}.`;
}
