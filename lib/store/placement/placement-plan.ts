import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import memoize from 'lodash/memoize';

import { findExercise, getLevelExercises, getLevels, getScene } from '@/data/catalog';
import type { CategoryId } from '@/lib/domain/catalog/categories';
import { EXERCISE_BLOCK_SIZE } from '@/lib/domain/catalog/exercise';
import type { Difficulty } from '@/lib/domain/placement/ability-posterior';
import { getGuessProbability } from '@/lib/domain/placement/guess-probability';
import {
  type PlacementPool,
  type PlacementTrial,
  selectNextExerciseId,
  suggestLevel,
} from '@/lib/domain/placement/placement';
import { selectExerciseIds } from '@/lib/domain/plans/exercise-pool';
import type { SessionPlan } from '@/lib/domain/records/session';

type PlacementPrecision = { exercisesPerLevel: number; stopDeviation: number };

/** `exercisesPerLevel` bounds the download. Placement skips a level that is exhausted. */
const WITHIN_ONE_LEVEL: PlacementPrecision = { exercisesPerLevel: 8, stopDeviation: 0.45 };
const WITHIN_TWO_LEVELS: PlacementPrecision = { exercisesPerLevel: 5, stopDeviation: 0.6 };

const CATEGORY_PRECISIONS: Record<CategoryId, PlacementPrecision> = {
  basic: WITHIN_ONE_LEVEL,
  quantSpatial: WITHIN_TWO_LEVELS,
  temporal: WITHIN_TWO_LEVELS,
  conditional: WITHIN_TWO_LEVELS,
};

type PlacementPlan = Pick<SessionPlan, 'categoryId' | 'exerciseIds'>;

/** Returns each level of the category with the mean guess probability of its exercises. */
export const getLevelDifficulties = memoize((categoryId: CategoryId): Difficulty[] =>
  getLevels(categoryId).map(({ level }) => ({
    level,
    guessProbability: meanBy(getLevelExercises(categoryId, level), (exercise) =>
      getGuessProbability(exercise, getScene(exercise)),
    ),
  })),
);

/**
 * Returns every exercise that a placement may present. They come from each level's last block,
 * which practice reaches last, so the first session at the suggested level repeats none of them.
 */
export function selectPlacementExerciseIds(categoryId: CategoryId, random: () => number): string[] {
  const trialCount = CATEGORY_PRECISIONS[categoryId].exercisesPerLevel;
  return getLevels(categoryId).flatMap(({ level }) => {
    const lastBlock = getLevelExercises(categoryId, level).slice(-EXERCISE_BLOCK_SIZE);
    const poolIds = lastBlock.map((exercise) => exercise.id);
    return selectExerciseIds({ poolIds, usedIds: [], trialCount, random });
  });
}

export function getPlacementPool({ categoryId, exerciseIds }: PlacementPlan): PlacementPool {
  const idsByLevel = groupBy(exerciseIds, (id) => findExercise(id)?.level);
  const levels = getLevelDifficulties(categoryId).map((difficulty) => ({
    ...difficulty,
    exerciseIds: idsByLevel[difficulty.level] ?? [],
  }));
  return { levels, stopDeviation: CATEGORY_PRECISIONS[categoryId].stopDeviation };
}

/** Returns null when the placement is finished. `trials` are those of the plan's student. */
export function getNextPlacementExerciseId(
  plan: PlacementPlan,
  trials: PlacementTrial[],
): string | null {
  return selectNextExerciseId(getPlacementPool(plan), trials);
}

/** With no scored trial, the student stays at the level that Session Setup held. */
export function getSuggestedLevel(plan: SessionPlan, trials: PlacementTrial[]): number {
  return suggestLevel(getPlacementPool(plan), trials) ?? plan.level;
}
