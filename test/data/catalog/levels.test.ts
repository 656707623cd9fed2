import uniq from 'lodash/uniq';

import { getLevels, getScene } from '@/data/catalog';
import { CATEGORIES } from '@/lib/domain/catalog/categories';
import { EXERCISES, getLevel, listViolations } from '@/test/support/catalog-levels';

const LEVEL_SHAPES: [name: string, itemCount: number, tapCounts: number[]][] = [
  ['B1', 3, [1]],
  ['B2', 6, [1]],
  ['B3', 4, [1]],
  ['B4', 6, [1]],
  ['B5', 6, [1]],
  ['B6', 6, [2]],
  ['B7', 8, [1]],
  ['B8', 8, [1]],
  ['B9', 8, [1]],
  ['B10', 8, [3]],
  ['B11', 6, [2]],
  ['B12', 8, [2]],
  ['B13', 8, [3]],
  ['B14', 8, [2]],
  ['B15', 8, [2]],
  ['Q1', 6, [2, 3]],
  ['Q2', 6, [1]],
  ['Q3', 6, [1]],
  ['Q4', 5, [1]],
  ['Q5', 4, [1]],
  ['Q6', 8, [1]],
  ['Q7', 6, [1]],
  ['Q8', 6, [1, 2, 3]],
  ['Q9', 6, [1, 2]],
  ['Q10', 8, [1]],
  ['Q11', 8, [1]],
  ['Q12', 8, [2]],
  ['T1', 3, [2]],
  ['T2', 4, [2]],
  ['T3', 6, [2]],
  ['T4', 4, [2]],
  ['T5', 4, [2]],
  ['T6', 4, [2]],
  ['T7', 5, [2]],
  ['T8', 6, [2]],
  ['T9', 6, [2]],
  ['T10', 6, [2]],
  ['T11', 8, [2]],
  ['T12', 6, [3]],
  ['T13', 8, [2]],
  ['T14', 8, [2]],
  ['T15', 6, [3]],
  ['T16', 7, [3]],
  ['T17', 8, [3]],
  ['T18', 8, [3]],
  ['C1', 4, [1]],
  ['C2', 5, [1]],
  ['C3', 6, [1]],
  ['C4', 6, [1]],
  ['C5', 6, [1]],
  ['C6', 8, [1]],
  ['C7', 6, [1]],
  ['C8', 6, [1]],
  ['C9', 7, [2]],
  ['C10', 7, [1]],
  ['C11', 6, [1]],
  ['C12', 6, [1]],
  ['C13', 6, [1]],
  ['C14', 8, [1]],
  ['C15', 8, [2]],
];

it.each(Object.values(CATEGORIES))('has $levelCount levels of $title', ({ id, levelCount }) => {
  expect(getLevels(id)).toHaveLength(levelCount);
});

it('gives every exercise its own id', () => {
  expect(uniq(EXERCISES.map(({ id }) => id))).toHaveLength(EXERCISES.length);
});

it('requires Done exactly where the tap count is part of the question', () => {
  const violations = listViolations(
    EXERCISES,
    ({ text, requiresSubmit }) =>
      requiresSubmit === /^Touch (all|both|everything|only) /.test(text),
  );

  expect(violations).toEqual([]);
});

describe.each(LEVEL_SHAPES)('%s', (name, itemCount, tapCounts) => {
  const { exercises } = getLevel(name);

  it('has 30 exercises', () => {
    expect(exercises).toHaveLength(30);
  });

  it('repeats no sentence', () => {
    expect(uniq(exercises.map(({ text }) => text))).toHaveLength(exercises.length);
  });

  it(`shows ${itemCount} items`, () => {
    expect(uniq(exercises.map((exercise) => getScene(exercise).items.length))).toEqual([itemCount]);
  });

  it(`takes ${tapCounts.join(' or ')} taps`, () => {
    expect(uniq(exercises.map(({ expectedTaps }) => expectedTaps.length)).sort()).toEqual(
      tapCounts,
    );
  });
});
