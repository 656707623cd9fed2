import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';

import { getExercise, getLevelExercises } from '@/data/catalog';
import { CATEGORIES, CATEGORY_IDS } from '@/lib/domain/catalog/categories';
import {
  getNextPlacementExerciseId,
  getPlacementPool,
  getSuggestedLevel,
  selectPlacementExerciseIds,
} from '@/lib/store/placement/placement-plan';
import { runPlacement } from '@/test/support/adaptive-simulation';
import { createSeededRandom } from '@/test/support/seeded-random';

function createPlacementPlan(categoryId) {
  return { categoryId, exerciseIds: selectPlacementExerciseIds(categoryId, createSeededRandom(3)) };
}

describe.each(CATEGORY_IDS)('a placement plan in %s', (categoryId) => {
  const plan = createPlacementPlan(categoryId);

  it('covers every level', () => {
    const levels = uniq(plan.exerciseIds.map((id) => getExercise(id).level));
    expect(levels).toHaveLength(CATEGORIES[categoryId].levelCount);
  });

  it('downloads at most 120 exercises', () => {
    expect(plan.exerciseIds.length).toBeLessThanOrEqual(120);
  });

  it('starts with one of its own exercises', () => {
    expect(plan.exerciseIds).toContain(getNextPlacementExerciseId(plan, []));
  });

  it('suggests level 6 or 7 for a child who answers exactly the levels up to 7', () => {
    const trials = runPlacement(getPlacementPool(plan), (level) =>
      level <= 7 ? 'correct' : 'incorrect',
    );
    expect([6, 7]).toContain(getSuggestedLevel(plan, trials));
  });
});

it("leaves a level's first 20 exercises for practice", () => {
  const practiceIds = getLevelExercises('basic', 4).map((exercise) => exercise.id);
  const { exerciseIds } = createPlacementPlan('basic');
  expect(intersection(exerciseIds, practiceIds.slice(0, 20))).toEqual([]);
});

it('skips an exercise that a catalog update removed', () => {
  const plan = { categoryId: 'basic', exerciseIds: ['basic-8-removed', 'basic-8-01'] };
  expect(getNextPlacementExerciseId(plan, [])).toBe('basic-8-01');
});
