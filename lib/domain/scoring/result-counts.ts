import sumBy from 'lodash/sumBy';

import type { Trial, TrialResult } from '../records/trial';

export type ResultCounts = Record<TrialResult, number>;

export function isScored({ result }: Pick<Trial, 'result'>): boolean {
  return result !== 'skipped';
}

export function countResults(trials: Pick<Trial, 'result'>[]): ResultCounts {
  const counts = { correct: 0, incorrect: 0, skipped: 0 };
  for (const trial of trials) counts[trial.result] += 1;
  return counts;
}

/** Totals pool counts. An average of percentages would overweight short sessions. */
export function poolCounts(countsList: ResultCounts[]): ResultCounts {
  return {
    correct: sumBy(countsList, 'correct'),
    incorrect: sumBy(countsList, 'incorrect'),
    skipped: sumBy(countsList, 'skipped'),
  };
}

export function getScoredCount(counts: ResultCounts): number {
  return counts.correct + counts.incorrect;
}

/** Returns a whole number, or null when no trial was scored. Skipped trials are left out. */
export function getPercentCorrect(counts: ResultCounts): number | null {
  const scoredCount = getScoredCount(counts);
  return scoredCount === 0 ? null : Math.round((100 * counts.correct) / scoredCount);
}

/** Returns "80%", or "—" when no trial was scored. */
export function formatPercent(counts: ResultCounts): string {
  const percent = getPercentCorrect(counts);
  return percent === null ? '—' : `${percent}%`;
}

/** Returns "8 of 10" or "8 of 10, 2 skipped". */
export function formatCounts(counts: ResultCounts): string {
  const fraction = `${counts.correct} of ${getScoredCount(counts)}`;
  return counts.skipped === 0 ? fraction : `${fraction}, ${counts.skipped} skipped`;
}

/** Returns "80% (8 of 10, 2 skipped)". */
export function formatScore(counts: ResultCounts): string {
  return `${formatPercent(counts)} (${formatCounts(counts)})`;
}
