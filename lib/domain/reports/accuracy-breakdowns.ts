import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { formatResponseDelay, formatSnrRange } from './format-conditions';
import { MAX_NOISE_LEVEL } from '../noise/noise-level';
import type { Trial } from '../records/trial';
import { countResults, getPercentCorrect, type ResultCounts } from '../scoring/result-counts';

export type AccuracyRow = { label: string; description?: string; counts: ResultCounts };

export type Breakdown = { title: string; note: string; rows: AccuracyRow[] };

const NOISE_BANDS = [
  { minLevel: 1, maxLevel: 29 },
  { minLevel: 30, maxLevel: 59 },
  { minLevel: 60, maxLevel: MAX_NOISE_LEVEL },
];

const MIXED_LEVELS_NOTE = 'Pooled over all levels, so the rows can differ in difficulty.';

export function groupByConcept(trials: Trial[]): Breakdown {
  const countsByConcept = new Map<string, ResultCounts>();
  for (const { concepts, result } of trials) {
    for (const concept of concepts) {
      const counts = countsByConcept.get(concept) ?? countResults([]);
      counts[result] += 1;
      countsByConcept.set(concept, counts);
    }
  }
  const rows = Array.from(countsByConcept, ([label, counts]) => ({ label, counts }));
  return {
    title: 'Concepts',
    note: 'Lowest first. A direction counts toward each concept that it uses.',
    rows: sortBy(rows, [({ counts }) => getPercentCorrect(counts), 'label']),
  };
}

export function groupByNoise(trials: Trial[]): Breakdown {
  const countBand = (minLevel: number, maxLevel: number): ResultCounts =>
    countResults(
      trials.filter(({ noiseLevel }) => noiseLevel >= minLevel && noiseLevel <= maxLevel),
    );
  const bandRows = NOISE_BANDS.map(({ minLevel, maxLevel }) => ({
    label: `Noise ${minLevel} to ${maxLevel}`,
    description: formatSnrRange(minLevel, maxLevel),
    counts: countBand(minLevel, maxLevel),
  })).filter(({ counts }) => counts.correct + counts.incorrect + counts.skipped > 0);
  return {
    title: 'Quiet and noise',
    note: MIXED_LEVELS_NOTE,
    rows: [
      { label: 'In quiet', counts: countBand(0, 0) },
      { label: 'In noise', counts: countBand(1, MAX_NOISE_LEVEL) },
      // A single band would only repeat the row above it.
      ...(bandRows.length > 1 ? bandRows : []),
    ],
  };
}

/** Has no rows unless a trial used the wait. */
export function groupByResponseDelay(trials: Trial[]): Breakdown {
  const isUsed = trials.some((trial) => trial.responseDelaySeconds > 0);
  // Integer keys enumerate in ascending order.
  const groups = isUsed ? Object.values(groupBy(trials, 'responseDelaySeconds')) : [];
  return {
    title: 'Wait before answering',
    note: MIXED_LEVELS_NOTE,
    rows: groups.map((group) => ({
      label: formatResponseDelay(group[0].responseDelaySeconds),
      counts: countResults(group),
    })),
  };
}
