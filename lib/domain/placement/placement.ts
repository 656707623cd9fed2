import difference from 'lodash/difference';
import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';

import {
  type AbilityPosterior,
  type Difficulty,
  getAbilityDeviation,
  getAbilityPosterior,
  getMeanAbility,
  predictSuccess,
  predictVarianceReduction,
} from './ability-posterior';
import type { Trial } from '../records/trial';
import { isScored } from '../scoring/result-counts';

export const PLACEMENT_MAX_TRIAL_COUNT = 20;

const TARGET_SUCCESS_PROBABILITY = 0.8;

export type PlacementPool = {
  /** One entry for each level of the category, in ascending order. */
  levels: (Difficulty & { exerciseIds: string[] })[];
  /** Placement stops early once the ability's standard deviation is at most this many levels. */
  stopDeviation: number;
};

export type PlacementTrial = Pick<Trial, 'exerciseId' | 'level' | 'result'>;

function getPosterior(pool: PlacementPool, trials: PlacementTrial[]): AbilityPosterior {
  const observations = trials.filter(isScored).map(({ level, result }) => ({
    level,
    guessProbability: pool.levels[level - 1].guessProbability,
    isCorrect: result === 'correct',
  }));
  return getAbilityPosterior(pool.levels.length, observations);
}

export function estimateAbility(pool: PlacementPool, trials: PlacementTrial[]): number {
  return getMeanAbility(getPosterior(pool, trials));
}

/** Returns an unused exercise of the most informative level, or null when placement is finished. */
export function selectNextExerciseId(pool: PlacementPool, trials: PlacementTrial[]): string | null {
  if (trials.length >= PLACEMENT_MAX_TRIAL_COUNT) return null;
  const posterior = getPosterior(pool, trials);
  if (getAbilityDeviation(posterior) <= pool.stopDeviation) return null;

  const usedIds = trials.map((trial) => trial.exerciseId);
  const candidates = pool.levels
    .map((entry) => ({ ...entry, exerciseIds: difference(entry.exerciseIds, usedIds) }))
    .filter((entry) => entry.exerciseIds.length > 0);
  const bestCandidate = maxBy(candidates, (entry) => predictVarianceReduction(posterior, entry));
  return bestCandidate?.exerciseIds[0] ?? null;
}

/** Returns the highest level at which 80% correct is expected, or level 1. Null with no scored trial. */
export function suggestLevel(pool: PlacementPool, trials: PlacementTrial[]): number | null {
  if (!trials.some(isScored)) return null;
  const posterior = getPosterior(pool, trials);
  const highestEntry = findLast(
    pool.levels,
    (entry) => predictSuccess(posterior, entry) >= TARGET_SUCCESS_PROBABILITY,
  );
  return highestEntry?.level ?? 1;
}
