import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';

import { getScene } from '@/data/catalog';
import {
  EXERCISES,
  listLevelsPassedByGuess,
  listViolations,
  splitWords,
} from '@/test/support/catalog-levels';
import { showsNoun } from '@/test/support/solver/descriptions';
import { isCorrectAnswer } from '@/test/support/solver/solve-direction';

/** Returns the levels with a block that `chooseTaps` passes, given only each cue's item ids. */
function listLevelsPassedByHighlights(chooseTaps: (highlights: string[][]) => string[]) {
  return listLevelsPassedByGuess((exercise) => {
    const taps = chooseTaps(exercise.highlightCues.map(({ itemIds }) => itemIds));
    return isCorrectAnswer(exercise.text, getScene(exercise), taps);
  });
}

it('gives every exercise a cue', () => {
  expect(listViolations(EXERCISES, ({ highlightCues }) => highlightCues.length > 0)).toEqual([]);
});

it('highlights, on each spoken noun and on no other word, every item that shows the noun', () => {
  const violations = listViolations(EXERCISES, (exercise) => {
    const { items } = getScene(exercise);
    const expectedCues = splitWords(exercise.text).flatMap((word, wordIndex) => {
      const itemIds = items.filter((item) => showsNoun(item, word)).map(({ id }) => id);
      return itemIds.length > 0 ? [{ wordIndex, itemIds }] : [];
    });
    return isEqual(exercise.highlightCues, expectedCues);
  });

  expect(violations).toEqual([]);
});

it('passes only B1, B2, B6, B10 and Q1 for copying the highlights', () => {
  expect(listLevelsPassedByHighlights((highlights) => uniq(highlights.flat()))).toEqual([
    'B1',
    'B2',
    'B6',
    'B10',
    'Q1',
  ]);
});

it('passes only the single-noun levels for tapping the items that every cue highlights', () => {
  expect(listLevelsPassedByHighlights((highlights) => intersection(...highlights))).toEqual([
    'B1',
    'B2',
    'Q1',
  ]);
});
