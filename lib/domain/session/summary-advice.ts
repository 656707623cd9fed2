import { isLevelPassed, PASS_MIN_PERCENT, PASS_MIN_SCORED_COUNT } from '../progress/level-advance';
import type { SessionSummary } from '../progress/session-summary';
import { getScoredCount } from '../scoring/result-counts';

/** Returns what the operator should know or try after a practice session, if anything. */
export function getSummaryAdvice(summary: SessionSummary): string | null {
  const scoredCount = getScoredCount(summary.counts);
  if (scoredCount < PASS_MIN_SCORED_COUNT) {
    return `Too few trials to pass the level: ${scoredCount} scored, ${PASS_MIN_SCORED_COUNT} needed.`;
  }
  if (!isLevelPassed(summary)) {
    return `Passing takes ${PASS_MIN_PERCENT}%, so level ${summary.level} is suggested again.`;
  }
  return summary.supports.includes('highlights')
    ? 'Passed with highlights. Try this level without them to measure listening alone.'
    : null;
}
