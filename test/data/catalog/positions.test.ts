import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { getLevel, getTargets, LEVELS } from '@/test/support/catalog-levels';
import {
  PASSING_SCORE,
  scoreBestConstantGuess,
  scoreBestCyclicGuess,
} from '@/test/support/guessing';

/** Q7's reference items and the first item of each line in Q11 are never an answer. */
const INELIGIBLE_POSITION_COUNTS: Record<string, number> = { Q7: 2, Q11: 2 };

function listAnswerPositions(exercise: Exercise) {
  return getTargets(exercise).map(({ x, y }) => `${x},${y}`);
}

function formatAnswerPositions(exercise: Exercise) {
  const positions = listAnswerPositions(exercise);
  return (exercise.orderMatters ? positions : positions.sort()).join(' ');
}

/** Returns the difference between the highest and the lowest frequency of `values`. */
function getFrequencyRange(values: string[]) {
  const counts = Object.values(countBy(values));
  return Math.max(...counts) - Math.min(...counts);
}

describe.each(LEVELS)('in each block of $name', ({ blocks }) => {
  const answers = blocks.map((block) => block.map(formatAnswerPositions));

  it('scores at most 5 for always tapping the same positions', () => {
    expect(Math.max(...answers.map(scoreBestConstantGuess))).toBeLessThanOrEqual(5);
  });

  it('gives no pass for cycling through positions', () => {
    expect(Math.max(...answers.map(scoreBestCyclicGuess))).toBeLessThan(PASSING_SCORE);
  });
});

describe.each(LEVELS.filter(({ name }) => name !== 'Q8'))('$name', ({ name, exercises }) => {
  const positions = exercises.flatMap(listAnswerPositions);

  it('has answers at every eligible position', () => {
    const choices = getScene(exercises[0]).items.filter(({ selectable }) => selectable);

    expect(uniq(positions)).toHaveLength(choices.length - (INELIGIBLE_POSITION_COUNTS[name] ?? 0));
  });

  it('uses the positions equally often, to within the taps of one answer', () => {
    const maxTapCount = Math.max(...exercises.map(({ expectedTaps }) => expectedTaps.length));

    expect(getFrequencyRange(positions)).toBeLessThanOrEqual(maxTapCount);
  });
});

// The middle rows lie between more pairs than the outer rows do, so Q8 balances whole answers.
it.each([1, 2, 3])('uses each span of %d rows equally often in Q8', (rowCount) => {
  const exercises = groupBy(getLevel('Q8').exercises, 'expectedTaps.length')[rowCount];

  expect(getFrequencyRange(exercises.map(formatAnswerPositions))).toBeLessThanOrEqual(1);
});
