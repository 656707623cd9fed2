import difference from 'lodash/difference';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { NOUNS } from '@/lib/domain/catalog/vocabulary';
import { EXERCISES, listViolations, splitWords } from '@/test/support/catalog-levels';
import { listNouns } from '@/test/support/solver/descriptions';

const PLURALS = [
  ...without(NOUNS, 'bus', 'fish', 'strawberry').map((noun) => `${noun}s`),
  'buses',
  'fish',
  'strawberries',
];

function listSpokenAndShownWords(exercise: Exercise) {
  const shownWords = getScene(exercise).items.flatMap((item) => [...listNouns(item), item.action]);
  return [...splitWords(exercise.text), ...shownWords];
}

/** Returns each word of the catalog that follows one of `prefixes`. */
function listWordsAfter(prefixes: string[]) {
  const pattern = new RegExp(`(?<=\\b(?:${prefixes.join('|')}) )\\w+`, 'g');
  return EXERCISES.flatMap(({ text }) => text.match(pattern) ?? []);
}

it('writes capitalized sentences with single spaces and a final period', () => {
  const violations = listViolations(EXERCISES, ({ text }) =>
    text.split(/(?<=\.) /).every((sentence) => /^[A-Z][a-z]+(,? [a-z]+)+\.$/.test(sentence)),
  );

  expect(violations).toEqual([]);
});

it('uses "an" before a vowel and "a" before a consonant', () => {
  expect(listViolations(EXERCISES, ({ text }) => !/ a [aeiou]| an [^aeiou]/.test(text))).toEqual(
    [],
  );
});

it('uses the singular after "a", "an" and "one"', () => {
  expect(difference(listWordsAfter(['a', 'an', 'one']), NOUNS)).toEqual([]);
});

it('uses the plural after quantifiers and numbers above one', () => {
  const quantifiers = ['all the', 'Touch both', 'most', 'fewest', 'more', 'fewer', 'than'];
  const words = listWordsAfter([...quantifiers, 'two', 'three', 'four', 'five']);

  expect(difference(words, PLURALS)).toEqual([]);
});

it.each([
  ['cat', 'hat'],
  ['cat', 'kite'],
  ['cat', 'dog'],
  ['cat', 'carrot'],
  ['dog', 'duck'],
  ['ball', 'balloon'],
  ['book', 'boat'],
  ['boat', 'bed'],
  ['key', 'tree'],
  ['key', 'cookie'],
  ['bear', 'bed'],
  ['book', 'reading'],
])('never has "%s" and "%s" in one exercise, shown or spoken', (first, second) => {
  const violations = listViolations(EXERCISES, (exercise) => {
    const words = listSpokenAndShownWords(exercise);
    return !(words.includes(first) && words.includes(second));
  });

  expect(violations).toEqual([]);
});

it('names at least one concept for each exercise', () => {
  expect(listViolations(EXERCISES, ({ concepts }) => concepts.some(Boolean))).toEqual([]);
});

describe('audioKey', () => {
  it('is safe in a URL and as a file name', () => {
    expect(
      listViolations(EXERCISES, ({ audioKey }) => /^[a-z0-9][a-z0-9-]*$/.test(audioKey)),
    ).toEqual([]);
  });

  it('is shared by two exercises exactly when their text is', () => {
    expect(uniqBy(EXERCISES, 'audioKey')).toEqual(uniqBy(EXERCISES, 'text'));
  });
});

it('never has apples and strawberries to count in one scene', () => {
  const violations = listViolations(EXERCISES, (exercise) => {
    const countedNouns = getScene(exercise).items.flatMap((item) =>
      item.contents ? listNouns(item) : [],
    );
    return !(countedNouns.includes('apple') && countedNouns.includes('strawberry'));
  });

  expect(violations).toEqual([]);
});
