import { CATEGORY_MARKERS } from '@/constants/charts';
import { colors } from '@/constants/colors';

import { CATEGORY_IDS, type CategoryId, formatLevel } from '../catalog/categories';
import { formatSnrDb } from '../noise/noise-level';
import type { SessionSummary } from '../progress/session-summary';
import { formatScore, getPercentCorrect } from '../scoring/result-counts';
import { formatSupports } from '../scoring/supports';
import { formatDate } from '../text/format-date';

export type ChartPoint = { summary: SessionSummary; value: number; valueLabel: string };

/** One point a practice session, oldest first, on an axis from 0 to `maxValue`. */
export type Chart = { title: string; maxValue: number; unit: string; points: ChartPoint[] };

export const MARKER_KEY = 'Numbers are levels. Hollow points used supports.';

const SNR_AXIS_STEP_DB = 20;

export function createAccuracyChart(summaries: SessionSummary[]): Chart {
  const points = summaries.flatMap((summary) => {
    const value = getPercentCorrect(summary.counts);
    if (summary.mode === 'placement' || value === null) return [];
    return { summary, value, valueLabel: formatScore(summary.counts) };
  });
  return { title: 'Percent correct per session', maxValue: 100, unit: '%', points };
}

export function createSnrChart(summaries: SessionSummary[]): Chart {
  const points = summaries.flatMap((summary) => {
    const value = summary.finalSnrDb;
    if (summary.mode === 'placement' || value === null) return [];
    return { summary, value, valueLabel: formatSnrDb(value) };
  });
  const stepCount = Math.max(1, ...points.map(({ value }) => Math.ceil(value / SNR_AXIS_STEP_DB)));
  return {
    title: 'Nominal SNR reached',
    maxValue: stepCount * SNR_AXIS_STEP_DB,
    unit: ' dB',
    points,
  };
}

export function listChartCategories(points: ChartPoint[]): CategoryId[] {
  return CATEGORY_IDS.filter((id) => points.some(({ summary }) => summary.categoryId === id));
}

/** A session with supports is hollow, and one without is filled. */
export function getMarkerColors(
  categoryId: CategoryId,
  hasSupports: boolean,
): { fillColor: string; textColor: string } {
  const { color } = CATEGORY_MARKERS[categoryId];
  return hasSupports
    ? { fillColor: colors.surface, textColor: color }
    : { fillColor: color, textColor: colors.onPrimary };
}

/** Returns the text alternative for screen readers. */
export function describeChart({ title, points }: Chart): string {
  const sentences = points.map(({ summary, valueLabel }) => {
    const level = formatLevel(summary.categoryId, summary.level);
    return `${formatDate(summary.startedAt)}: ${level}, ${valueLabel}, ${formatSupports(summary.supports)}.`;
  });
  return [`${title}, latest first.`, ...sentences.reverse()].join(' ');
}
