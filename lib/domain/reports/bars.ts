import type { AccuracyRow } from './accuracy-breakdowns';
import type { ErrorPatterns } from './error-patterns';
import { ERROR_KIND_LABELS } from './format-errors';
import { formatCounts, formatPercent, getPercentCorrect } from '../scoring/result-counts';

/** A horizontal bar, with a `value` such as "80%" and the counts behind it as `detail`. */
export type Bar = {
  label: string;
  description?: string;
  fraction: number;
  value: string;
  detail: string;
};

export function createAccuracyBar({ label, description, counts }: AccuracyRow): Bar {
  return {
    label,
    description,
    fraction: (getPercentCorrect(counts) ?? 0) / 100,
    value: formatPercent(counts),
    detail: formatCounts(counts),
  };
}

export function createErrorBars({ kinds, missCount }: ErrorPatterns): Bar[] {
  return kinds.map(({ kind, count }) => ({
    label: ERROR_KIND_LABELS[kind],
    fraction: count / missCount,
    value: `${Math.round((100 * count) / missCount)}%`,
    detail: `${count} of ${missCount} misses`,
  }));
}
