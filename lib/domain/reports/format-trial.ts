import compact from 'lodash/compact';

import { formatError } from './format-errors';
import type { Trial, TrialResult } from '../records/trial';
import { isScored } from '../scoring/result-counts';
import { formatCount } from '../text/format-count';

export const RESULT_LABELS: Record<TrialResult, string> = {
  correct: 'Correct',
  incorrect: 'Incorrect',
  skipped: 'Skipped',
};

/** Returns "Correct" or "Incorrect: Wrong picture (color)". */
export function formatTrialResult({ result, errorClassification }: Trial): string {
  return result === 'incorrect'
    ? `${RESULT_LABELS.incorrect}: ${formatError(errorClassification)}`
    : RESULT_LABELS[result];
}

export function formatTaps({ tappedLabels }: Trial): string {
  return tappedLabels.length === 0 ? 'No taps' : `Tapped ${tappedLabels.join(', then ')}`;
}

/** Returns "Highlights · 1 replay · Noise 30", or an empty string for a plain trial. */
export function formatTrialConditions(trial: Trial): string {
  return compact([
    trial.readAloud && 'Live voice',
    trial.highlighted && 'Highlights',
    trial.textShown && 'Text shown',
    trial.replays > 0 && formatCount(trial.replays, 'replay'),
    trial.noiseLevel > 0 && `Noise ${trial.noiseLevel}`,
    isScored(trial) && trial.scoredBy === 'manual' && 'Scored by hand',
  ]).join(' · ');
}
