import * as fc from 'fast-check';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import { markExerciseUsed, selectExerciseIds } from '@/lib/domain/plans/exercise-pool';
import { createSeededRandom } from '@/test/support/seeded-random';

const poolIds = times(30, (index) => `exercise-${index}`);

/** Plans 50 trials for each session, plays `playedCounts[index]` of them, and returns all played ids. */
function playSessions(playedCounts, random) {
  let usedIds = [];
  return playedCounts.flatMap((playedCount) => {
    const playedIds = selectExerciseIds({ poolIds, usedIds, trialCount: 50, random }).slice(
      0,
      playedCount,
    );
    for (const id of playedIds) usedIds = markExerciseUsed(usedIds, id, poolIds);
    return playedIds;
  });
}

test('continues in catalog order when Randomize is off', () => {
  const usedIds = poolIds.slice(0, 4);

  expect(selectExerciseIds({ poolIds, usedIds, trialCount: 5, random: null })).toEqual(
    poolIds.slice(4, 9),
  );
});

test('shuffles within a block of ten', () => {
  const exerciseIds = selectExerciseIds({
    poolIds,
    usedIds: [],
    trialCount: 10,
    random: createSeededRandom(1),
  });

  expect(exerciseIds).not.toEqual(poolIds.slice(0, 10));
  expect(new Set(exerciseIds)).toEqual(new Set(poolIds.slice(0, 10)));
});

test('repeats no exercise until the pool is exhausted, across sessions', () => {
  const playedCounts = fc.array(fc.integer({ min: 1, max: 50 }), { minLength: 1, maxLength: 8 });
  const property = fc.property(playedCounts, fc.boolean(), (counts, isRandomized) => {
    const playedIds = playSessions(counts, isRandomized ? createSeededRandom(1) : null);
    for (const pass of chunk(playedIds, poolIds.length)) expect(uniq(pass)).toEqual(pass);
  });

  fc.assert(property, { seed: 1 });
});

test("keeps another level's used ids when a pool is exhausted", () => {
  expect(markExerciseUsed(['other', 'a'], 'b', ['a', 'b'])).toEqual(['other']);
});
