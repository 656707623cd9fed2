import countBy from 'lodash/countBy';
import get from 'lodash/get';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import type { SceneItem } from '@/lib/domain/catalog/scene';
import {
  ACTION_ANIMALS,
  ANIMALS,
  COLORABLE_OBJECTS,
  FOODS,
  OTHER_OBJECTS,
} from '@/lib/domain/catalog/vocabulary';
import { EXERCISES, getLevel, getTargets, listViolations } from '@/test/support/catalog-levels';
import { ATTRIBUTE_FIELDS } from '@/test/support/solver/drawing';

function namesColor({ text }: Exercise) {
  return /\b(red|blue|yellow)\b/.test(text);
}

function isInGroup(group: readonly string[], { noun }: SceneItem) {
  return group.includes(noun);
}

function getGroupIndex(item: SceneItem) {
  return [COLORABLE_OBJECTS, ANIMALS, FOODS, OTHER_OBJECTS].findIndex((group) =>
    isInGroup(group, item),
  );
}

/** Returns whether each combination of the values at `paths` occurs, and equally often. */
function isFullyCrossed(items: SceneItem[], paths: readonly string[]) {
  const combinationCount = paths.reduce((product, path) => product * uniqBy(items, path).length, 1);
  const counts = Object.values(
    countBy(items, (item) => paths.map((path) => get(item, path)).join()),
  );
  return counts.every((count) => count === items.length / combinationCount);
}

it('crosses the attributes of repeated nouns fully, so that no picture is the most typical', () => {
  const violations = listViolations(EXERCISES, (exercise) => {
    const { items } = getScene(exercise);
    const nounCounts = countBy(items, 'noun');
    const repeatedItems = items.filter(({ noun }) => nounCounts[noun] > 1);
    const fields = namesColor(exercise) ? ATTRIBUTE_FIELDS : without(ATTRIBUTE_FIELDS, 'color');
    return isFullyCrossed(repeatedItems, fields);
  });

  expect(violations).toEqual([]);
});

it('gives all items of a noun one color when the direction names no color', () => {
  const violations = listViolations(reject(EXERCISES, namesColor), (exercise) => {
    const groups = Object.values(groupBy(getScene(exercise).items, 'noun'));
    return groups.every((items) => uniqBy(items, 'color').length === 1);
  });

  expect(violations).toEqual([]);
});

it('crosses foods with counts fully in Q3', () => {
  const violations = listViolations(getLevel('Q3').exercises, (exercise) =>
    isFullyCrossed(getScene(exercise).items, ['contents.0.noun', 'contents.0.count']),
  );

  expect(violations).toEqual([]);
});

it('gives a color to every colorable object and to nothing else', () => {
  const violations = listViolations(EXERCISES, (exercise) =>
    getScene(exercise).items.every(
      (item) => Boolean(item.color) === isInGroup(COLORABLE_OBJECTS, item),
    ),
  );

  expect(violations).toEqual([]);
});

it('gives actions only to the animals that are drawn with them', () => {
  const violations = listViolations(EXERCISES, (exercise) =>
    getScene(exercise).items.every((item) => !item.action || isInGroup(ACTION_ANIMALS, item)),
  );

  expect(violations).toEqual([]);
});

it.each([
  ['B1', 3],
  ['B2', 1],
])('takes the items of %s from %d noun groups', (name, groupCount) => {
  const { exercises } = getLevel(name);
  const groupCounts = exercises.map(
    (exercise) => uniqBy(getScene(exercise).items, getGroupIndex).length,
  );

  expect(uniq(groupCounts)).toEqual([groupCount]);
});

it.each(['B11', 'B12', 'B13', 'T10', 'T11', 'T17', 'T18'])(
  'gives the targets of %s different nouns',
  (name) => {
    const violations = listViolations(
      getLevel(name).exercises,
      (exercise) => uniqBy(getTargets(exercise), 'noun').length === exercise.expectedTaps.length,
    );

    expect(violations).toEqual([]);
  },
);

it.each(['B14', 'B15', 'T13', 'T14'])(
  'makes the targets of %s differ in at least two ways',
  (name) => {
    const violations = listViolations(getLevel(name).exercises, (exercise) => {
      const [first, second] = getTargets(exercise);
      return ATTRIBUTE_FIELDS.filter((field) => first[field] !== second[field]).length >= 2;
    });

    expect(violations).toEqual([]);
  },
);

it('never names an end of the column as the reference item in Q4', () => {
  const violations = listViolations(getLevel('Q4').exercises, (exercise) =>
    sortBy(getScene(exercise).items, 'y')
      .slice(1, -1)
      .some(({ noun }) => exercise.text.endsWith(` ${noun}.`)),
  );

  expect(violations).toEqual([]);
});

it('shows the counts 1+3, 2+4, 3+1 and 4+2 in Q5, so that the total decides nothing', () => {
  const violations = listViolations(getLevel('Q5').exercises, (exercise) => {
    const counts = getScene(exercise).items.map(({ contents }) =>
      contents!.map(({ count }) => count).join('+'),
    );
    return isEqual(counts.sort(), ['1+3', '2+4', '3+1', '4+2']);
  });

  expect(violations).toEqual([]);
});

it('gives the item at the plain ordinal position the other color in Q11', () => {
  const violations = listViolations(getLevel('Q11').exercises, (exercise) => {
    const [target] = getTargets(exercise);
    const line = sortBy(getScene(exercise).items, 'y').filter(({ x }) => x === target.x);
    return line[exercise.text.includes('first') ? 0 : 1].color !== target.color;
  });

  expect(violations).toEqual([]);
});
