import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import { EXERCISE_BLOCK_SIZE } from '../catalog/exercise';

/** Returns `usedIds` after one more trial of `exerciseId`. An exhausted pool is reset. */
export function markExerciseUsed(
  usedIds: string[],
  exerciseId: string,
  poolIds: string[],
): string[] {
  const nextUsedIds = union(usedIds, [exerciseId]);
  const isPoolExhausted = difference(poolIds, nextUsedIds).length === 0;
  return isPoolExhausted ? difference(nextUsedIds, poolIds) : nextUsedIds;
}

/** Shuffles within each block, which keeps the block's balance of sentence forms and answers. */
function shuffleWithinBlocks(poolIds: string[], random: () => number): string[] {
  return chunk(poolIds, EXERCISE_BLOCK_SIZE).flatMap((block) => sortBy(block, () => random()));
}

type ExerciseSelection = {
  /** The level's exercise ids in catalog order. */
  poolIds: string[];
  usedIds: string[];
  trialCount: number;
  /** Null keeps the catalog order. */
  random: (() => number) | null;
};

/** Returns the unused exercises first, then further passes through the whole pool. */
export function selectExerciseIds({
  poolIds,
  usedIds,
  trialCount,
  random,
}: ExerciseSelection): string[] {
  if (poolIds.length === 0) throw new Error('poolIds must not be empty.');
  const orderPool = (): string[] => (random ? shuffleWithinBlocks(poolIds, random) : poolIds);

  const exerciseIds = difference(orderPool(), usedIds);
  while (exerciseIds.length < trialCount) exerciseIds.push(...orderPool());
  return exerciseIds.slice(0, trialCount);
}
