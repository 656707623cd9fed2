import compact from 'lodash/compact';

import { formatLevel } from '../catalog/categories';
import { formatNoiseSnr, getSnrDb } from '../noise/noise-level';
import type { SessionSummary } from '../progress/session-summary';
import { formatCounts, getScoredCount } from '../scoring/result-counts';
import { formatSupports, type Support } from '../scoring/supports';
import { formatCount } from '../text/format-count';

export const PLACEMENT_LABEL = 'Starting point';
export const UNREADABLE_LABEL = 'Trials could not be read';

export function formatResponseDelay(seconds: number): string {
  return seconds === 0 ? 'No wait' : formatCount(seconds, 'second');
}

/** Returns "+10 dB SNR", "+10 to +4 dB SNR" or "Quiet to +4 dB SNR". */
export function formatSnrRange(minNoiseLevel: number, maxNoiseLevel: number): string {
  const loudest = formatNoiseSnr(maxNoiseLevel);
  if (formatNoiseSnr(minNoiseLevel) === loudest) return loudest;
  return `${minNoiseLevel === 0 ? 'Quiet' : `+${getSnrDb(minNoiseLevel)}`} to ${loudest}`;
}

/** Returns "30" or "10 to 60". */
export function formatNumberRange(min: number, max: number): string {
  return min === max ? `${min}` : `${min} to ${max}`;
}

/** Returns "Unassisted: 7 of 9", or "Unassisted: not measured" with the reason. */
export function formatUnassisted({
  unassistedCounts,
  supports,
}: Pick<SessionSummary, 'unassistedCounts' | 'supports'>): string {
  return getScoredCount(unassistedCounts) > 0
    ? `Unassisted: ${formatCounts(unassistedCounts)}`
    : `Unassisted: not measured (${getUnmeasuredReason(supports)})`;
}

function getUnmeasuredReason(supports: Support[]): string {
  const causes = compact([
    supports.includes('highlights') && 'highlights',
    supports.includes('textShown') && 'the text on screen',
  ]);
  return causes.length > 0 ? `every scored trial had ${causes.join(' or ')}` : 'no scored trials';
}

/** Returns "with highlights, replays" or "with no supports". */
export function formatSupportsClause({ supports }: SessionSummary): string {
  return `with ${formatSupports(supports).toLowerCase()}`;
}

/** Returns "Temporal level 8" or "Starting point: Temporal level 8". */
export function formatSessionTitle({ mode, categoryId, level }: SessionSummary): string {
  const title = formatLevel(categoryId, level);
  return mode === 'placement' ? `${PLACEMENT_LABEL}: ${title}` : title;
}

/** Returns what sets a session apart in a list, such as "Highlights · Noise 30 · 5-second wait". */
export function formatSessionConditions(summary: SessionSummary): string {
  const { minNoiseLevel, maxNoiseLevel, responseDelaySeconds } = summary;
  return compact([
    summary.status === 'partial' && 'Stopped early',
    formatSupports(summary.supports),
    maxNoiseLevel > 0 && `Noise ${formatNumberRange(minNoiseLevel, maxNoiseLevel)}`,
    responseDelaySeconds > 0 && `${responseDelaySeconds}-second wait`,
  ]).join(' · ');
}
