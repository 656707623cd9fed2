import countBy from 'lodash/countBy';
import partition from 'lodash/partition';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { getLevel, LEVELS, solveExercise, splitWords } from '@/test/support/catalog-levels';
import {
  PASSING_SCORE,
  scoreBestConstantGuess,
  scoreBestCyclicGuess,
} from '@/test/support/guessing';
import { parseBranches, parseCompoundCondition } from '@/test/support/solver/conditions';

type Classifier = (exercise: Exercise) => string;

const TEMPORAL_LEVELS = LEVELS.filter(({ categoryId }) => categoryId === 'temporal');
const CONDITIONAL_LEVELS = LEVELS.filter(({ categoryId }) => categoryId === 'conditional');
const [TWO_TAP_LEVELS, THREE_TAP_LEVELS] = partition(
  TEMPORAL_LEVELS,
  ({ exercises }) => exercises[0].expectedTaps.length === 2,
);

/**
 * Returns the tap numbers in spoken order: "12" follows the order of mention and "21" reverses it.
 */
function getMentionOrder(exercise: Exercise) {
  const { mentions, taps } = solveExercise(exercise);
  return mentions.map((itemId) => taps.indexOf(itemId) + 1).join('');
}

function getBranch(exercise: Exercise) {
  return ['first', 'second', 'third'][solveExercise(exercise).branchIndex];
}

function getTruthCase(exercise: Exercise) {
  const [{ condition }] = parseBranches(exercise.text);
  const { connective, truths } = parseCompoundCondition(condition!, getScene(exercise).items)!;
  return truths.join(` ${connective} `);
}

function classifyByWord(word: string): Classifier {
  return ({ text }) => (splitWords(text).includes(word) ? 'with' : 'without');
}

function expectCountsInEachBlock(name: string, classify: Classifier, expectedCounts: object) {
  const { blocks } = getLevel(name);

  expect(blocks.map((block) => countBy(block, classify))).toEqual(blocks.map(() => expectedCounts));
}

function getHighestScore(
  name: string,
  classify: Classifier,
  scoreGuess: (answers: string[]) => number,
) {
  return Math.max(...getLevel(name).blocks.map((block) => scoreGuess(block.map(classify))));
}

describe('a Temporal block', () => {
  it.each(TWO_TAP_LEVELS)(
    'of $name follows the order of mention five times and reverses it five times',
    ({ name }) => {
      expectCountsInEachBlock(name, getMentionOrder, { 12: 5, 21: 5 });
    },
  );

  it.each(['T6', 'T7', 'T8', 'T9', 'T10', 'T11', 'T13', 'T14'])(
    'of %s has five each of "before" and "after"',
    (name) => {
      const getTimeWord = ({ text }: Exercise) =>
        text
          .toLowerCase()
          .match(/before|after/g)!
          .join();

      expectCountsInEachBlock(name, getTimeWord, { before: 5, after: 5 });
    },
  );

  it.each(THREE_TAP_LEVELS)('of $name has no mention order more than three times', ({ name }) => {
    expect(getHighestScore(name, getMentionOrder, scoreBestConstantGuess)).toBeLessThanOrEqual(3);
  });

  it.each(TEMPORAL_LEVELS)(
    'of $name gives no pass for cycling through mention orders',
    ({ name }) => {
      expect(getHighestScore(name, getMentionOrder, scoreBestCyclicGuess)).toBeLessThan(
        PASSING_SCORE,
      );
    },
  );
});

describe('a Conditional block', () => {
  it.each(CONDITIONAL_LEVELS)(
    'of $name scores at most 6 for always taking one branch',
    ({ name }) => {
      expect(getHighestScore(name, getBranch, scoreBestConstantGuess)).toBeLessThanOrEqual(6);
    },
  );

  it.each(CONDITIONAL_LEVELS)(
    'of $name gives no pass for cycling through the branches',
    ({ name }) => {
      expect(getHighestScore(name, getBranch, scoreBestCyclicGuess)).toBeLessThan(PASSING_SCORE);
    },
  );

  it.each(CONDITIONAL_LEVELS.filter(({ name }) => !['C10', 'C11', 'C12'].includes(name)))(
    'of $name takes each branch five times',
    ({ name }) => {
      expectCountsInEachBlock(name, getBranch, { first: 5, second: 5 });
    },
  );

  it('of C10 takes its branches three, four and three times', () => {
    expectCountsInEachBlock('C10', getBranch, { first: 3, second: 4, third: 3 });
  });

  it.each([
    ['C11', { 'true and true': 4, 'true and false': 3, 'false and true': 3 }],
    ['C12', { 'false or false': 4, 'true or false': 3, 'false or true': 3 }],
    [
      'C14',
      {
        'true and true': 2,
        'true and false': 2,
        'false and true': 1,
        'false or false': 2,
        'true or false': 2,
        'false or true': 1,
      },
    ],
  ])('of %s has the truth cases %j', (name, expectedCounts) => {
    expectCountsInEachBlock(name, getTruthCase, expectedCounts);
  });

  it('of C15 reverses the order of mention five times', () => {
    expectCountsInEachBlock('C15', getMentionOrder, { 12: 5, 21: 5 });
  });
});

describe('a block that mixes sentence forms', () => {
  it.each([
    ['Q1', 'both'],
    ['Q9', 'except'],
    ['C7', 'not'],
    ['C8', 'fewer'],
    ['C13', 'unless'],
  ])('of %s has "%s" five times', (name, word) => {
    expectCountsInEachBlock(name, classifyByWord(word), { with: 5, without: 5 });
  });

  it.each<[string, string, Classifier]>([
    ['C7', 'not', getBranch],
    ['C8', 'fewer', getBranch],
    ['C13', 'unless', getBranch],
    ['T8', 'before', getMentionOrder],
    ['T9', 'before', getMentionOrder],
    ['T10', 'before', getMentionOrder],
    ['T11', 'before', getMentionOrder],
    ['T13', 'before', getMentionOrder],
    ['T14', 'before', getMentionOrder],
  ])('of %s crosses "%s" with both answers', (name, word, classifyAnswer) => {
    const classify: Classifier = (exercise) =>
      `${classifyByWord(word)(exercise)} ${classifyAnswer(exercise)}`;

    expect(getHighestScore(name, classify, scoreBestConstantGuess)).toBeLessThanOrEqual(3);
  });
});
