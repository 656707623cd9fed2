import { getLevelExercises, getScene } from '@/data/catalog';
import { classifyError } from '@/lib/domain/reports/classify-error';
import { EXERCISES } from '@/test/support/catalog-levels';

function classifyTaps(exercise, taps) {
  return classifyError(taps, exercise, getScene(exercise));
}

function listDistractors(exercise) {
  const { items } = getScene(exercise);
  return items.filter((item) => item.selectable && !exercise.expectedTaps.includes(item.id));
}

/** Classifies a tap on the first distractor of a one-step level that `isMatch` accepts. */
function classifyDistractor(categoryId, level, isMatch = (_item, _target) => true) {
  const [exercise] = getLevelExercises(categoryId, level);
  const target = getScene(exercise).items.find((item) => item.id === exercise.expectedTaps[0]);
  const distractor = listDistractors(exercise).find((item) => isMatch(item, target));
  return classifyTaps(exercise, [distractor.id]);
}

const [orderedExercise] = getLevelExercises('temporal', 8);
const [firstTap, secondTap] = orderedExercise.expectedTaps;

it('leaves a miss with no taps unclassified', () => {
  expect(classifyTaps(orderedExercise, [])).toBeNull();
});

it('finds no error in the expected taps', () => {
  expect(classifyTaps(orderedExercise, [firstTap, secondTap])).toBeNull();
});

it('classifies reversed taps as wrong order', () => {
  expect(classifyTaps(orderedExercise, [secondTap, firstTap]).kind).toBe('wrongOrder');
});

it('finds no error in reversed taps where order does not matter', () => {
  const [exercise] = getLevelExercises('basic', 6);
  expect(classifyTaps(exercise, exercise.expectedTaps.toReversed())).toBeNull();
});

it('classifies part of the answer as a missed step', () => {
  expect(classifyTaps(orderedExercise, [secondTap]).kind).toBe('missedStep');
});

it('classifies the answer with one more tap as an extra step', () => {
  const [exercise] = getLevelExercises('quantSpatial', 1);
  const taps = [...exercise.expectedTaps, listDistractors(exercise)[0].id];
  expect(classifyTaps(exercise, taps).kind).toBe('extraStep');
});

it.each([
  ['color', 'basic', 4, (item, target) => item.noun === target.noun],
  ['noun', 'basic', 4, (item, target) => item.color === target.color],
  ['size', 'basic', 3, (item, target) => item.noun === target.noun],
  ['action', 'basic', 5, (item, target) => item.noun === target.noun],
  [
    'spatialRelation',
    'basic',
    9,
    (item, target) => item.noun === target.noun && item.referenceNoun === target.referenceNoun,
  ],
  ['count', 'quantSpatial', 3, (item, target) => item.contents[0].noun === target.contents[0].noun],
  ['position', 'quantSpatial', 2, (item, target) => item.noun === target.noun],
])('names %s when a wrong picture differs only in it', (attribute, categoryId, level, isMatch) => {
  expect(classifyDistractor(categoryId, level, isMatch)).toEqual({
    kind: 'wrongPicture',
    attributes: [attribute],
  });
});

it('names position when the direction finds its picture by position alone', () => {
  expect(classifyDistractor('quantSpatial', 4).attributes).toEqual(['position']);
});

it('names every attribute that differed', () => {
  const { attributes } = classifyDistractor(
    'basic',
    7,
    (item, target) =>
      item.noun === target.noun && item.color !== target.color && item.size !== target.size,
  );
  expect(attributes).toEqual(['color', 'size']);
});

describe('over the whole catalog', () => {
  it('classifies each branch not taken as the other branch', () => {
    const kinds = EXERCISES.flatMap((exercise) =>
      exercise.alternateTaps.map((taps) => classifyTaps(exercise, taps).kind),
    );
    expect(new Set(kinds)).toEqual(new Set(['otherBranch']));
  });

  it.each([
    ['color', /red|blue|yellow/],
    ['size', /big|little/],
    ['action', /that is/],
    ['count', /just|most|fewest/],
    ['position', /top|middle|bottom|above|below|between|line|closest|farthest|left|right/],
  ])('names %s only when the direction speaks of it', (attribute, wordPattern) => {
    const exercisesWithAttribute = EXERCISES.filter((exercise) =>
      listDistractors(exercise).some(({ id }) => {
        const taps = [id, ...exercise.expectedTaps.slice(1)];
        return classifyTaps(exercise, taps).attributes.includes(attribute);
      }),
    );
    const texts = exercisesWithAttribute.map(({ text }) => text);
    expect(texts.filter((text) => !wordPattern.test(text))).toEqual([]);
  });
});
