import { type Breakdown, groupByConcept } from './accuracy-breakdowns';
import { type ErrorPatterns, findErrorPatterns } from './error-patterns';
import {
  formatNumberRange,
  formatResponseDelay,
  formatSnrRange,
  PLACEMENT_LABEL,
} from './format-conditions';
import { CATEGORIES } from '../catalog/categories';
import { formatSnrDb, NOISE_TYPE_LABELS } from '../noise/noise-level';
import { type SessionSummary, summarizeSession } from '../progress/session-summary';
import type { SessionRecord } from '../records/session';
import { formatSupports } from '../scoring/supports';
import { formatDateTime } from '../text/format-date';

export const PLACEMENT_NOTE =
  '“Find my level” gives a starting point, not a test score. It stays out of charts, totals, goals and level passes.';

export type ReportField = { label: string; value: string };

/** One student's session, as Report Detail, its e-mail and its CSV show it. */
export type SessionReport = {
  record: SessionRecord;
  summary: SessionSummary;
  fields: ReportField[];
  concepts: Breakdown;
  errorPatterns: ErrorPatterns;
};

export function createSessionReport(record: SessionRecord): SessionReport {
  const summary = summarizeSession(record);
  return {
    record,
    summary,
    fields: listFields(record, summary),
    concepts: groupByConcept(record.trials),
    errorPatterns: findErrorPatterns(record.trials),
  };
}

/** Returns the range over the scored trials, and the slider's last value if no trial was heard at it. */
function formatNoiseLevel(
  { noiseLevel, adaptiveNoise }: SessionRecord['session'],
  { mode, minNoiseLevel, maxNoiseLevel }: SessionSummary,
): string {
  const levels = formatNumberRange(minNoiseLevel, maxNoiseLevel);
  const range = `${levels} (${formatSnrRange(minNoiseLevel, maxNoiseLevel)})`;
  const usesSlider = mode === 'practice' && !adaptiveNoise;
  const isOutsideRange = noiseLevel < minNoiseLevel || noiseLevel > maxNoiseLevel;
  return usesSlider && isOutsideRange ? `${range}, slider last at ${noiseLevel}` : range;
}

function listFields({ session, trials }: SessionRecord, summary: SessionSummary): ReportField[] {
  const { finalSnrDb, level } = summary;
  return [
    { label: 'Date', value: formatDateTime(session.startedAt) },
    { label: 'Category', value: CATEGORIES[summary.categoryId].title },
    summary.mode === 'placement'
      ? { label: PLACEMENT_LABEL, value: `Level ${level}` }
      : { label: 'Level', value: `${level}` },
    {
      label: 'Trials',
      value: session.status === 'partial' ? `${trials.length}, stopped early` : `${trials.length}`,
    },
    { label: 'Noise type', value: NOISE_TYPE_LABELS[session.noiseType] },
    { label: 'Noise level', value: formatNoiseLevel(session, summary) },
    ...(finalSnrDb === null
      ? []
      : [{ label: 'Adaptive noise', value: `Reached ${formatSnrDb(finalSnrDb)}` }]),
    { label: 'Wait before answering', value: formatResponseDelay(session.responseDelaySeconds) },
    { label: 'Supports', value: formatSupports(summary.supports) },
    { label: 'Scoring', value: session.autoScore ? 'Automatic' : 'Manual' },
  ];
}
