import { getLevelExercises } from '@/data/catalog';
import { FOODS } from '@/lib/domain/catalog/vocabulary';
import { generateCategory } from '@/scripts/catalog/generate-category';
import { BASIC_LEVELS } from '@/scripts/catalog/levels/basic';
import { defineNounSet } from '@/scripts/catalog/scenes/picture-sets';
import { createListVariants } from '@/scripts/catalog/variants/command';

const [FIRST_LEVEL, , THIRD_LEVEL, FOURTH_LEVEL] = BASIC_LEVELS;

it('generates the same catalog on every run', () => {
  expect(generateCategory('basic', [THIRD_LEVEL])).toEqual(
    generateCategory('basic', [THIRD_LEVEL]),
  );
});

it('reproduces a committed level', () => {
  expect(generateCategory('basic', [FIRST_LEVEL]).exercises).toEqual(getLevelExercises('basic', 1));
});

it('leaves a level unchanged when the level before it changes', () => {
  const [original, edited] = [FIRST_LEVEL, FOURTH_LEVEL].map((firstLevel) =>
    generateCategory('basic', [firstLevel, THIRD_LEVEL]).exercises.filter(
      ({ level }) => level === 2,
    ),
  );

  expect(edited).toEqual(original);
});

it('names a level that has too few different sentences', () => {
  const level = { ...FIRST_LEVEL, variants: createListVariants(1, defineNounSet(3, FOODS)) };

  expect(() => generateCategory('basic', [level])).toThrow(
    'Level "basic-1" has only 8 of 30 different sentences.',
  );
});

it('rejects a level with more targets than its scene allows', () => {
  const level = { ...FIRST_LEVEL, variants: createListVariants(4, defineNounSet(3)) };

  expect(() => generateCategory('basic', [level])).toThrow('fewer than 4 targets');
});
