import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { listLevelsPassedByGuess } from '@/test/support/catalog-levels';

describe.each([
  ['top to bottom', (items) => sortBy(items, 'y', 'x')],
  ['bottom to top', (items) => sortBy(items, 'y', 'x').reverse()],
  ['left to right', (items) => sortBy(items, 'x', 'y')],
  ['right to left', (items) => sortBy(items, 'x', 'y').reverse()],
])('scanning the named pictures from %s', (_, sortItems) => {
  function sortItemIds(exercise: Exercise, itemIds: string[]) {
    return sortItems(getScene(exercise).items)
      .map(({ id }) => id)
      .filter((id) => itemIds.includes(id));
  }

  it('gives no pass as the tap order', () => {
    const passedLevels = listLevelsPassedByGuess((exercise) => {
      const { orderMatters, expectedTaps } = exercise;
      return orderMatters && isEqual(sortItemIds(exercise, expectedTaps), expectedTaps);
    });

    expect(passedLevels).toEqual([]);
  });

  it('gives no pass as the choice of a branch', () => {
    const passedLevels = listLevelsPassedByGuess((exercise) => {
      const { expectedTaps, alternateTaps } = exercise;
      const [firstId] = sortItemIds(exercise, [...expectedTaps, ...alternateTaps.flat()]);
      return alternateTaps.length > 0 && expectedTaps.includes(firstId);
    });

    expect(passedLevels).toEqual([]);
  });
});
