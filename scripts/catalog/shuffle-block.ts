import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { Random } from './types';

const CYCLE_LENGTHS = [2, 3];
/** One less than the 8 of 10 that pass a level. */
export const MAX_GUESS_SCORE = 7;
const MAX_RUN_LENGTH = 3;
export const MAX_SHUFFLE_COUNT = 1000;

/** Returns how many of `values` the best repeating cycle of `cycleLength` guesses matches. */
function scoreBestCycle(values: unknown[], cycleLength: number): number {
  return sumBy(range(cycleLength), (offset) => {
    const counts = countBy(values.filter((_, index) => index % cycleLength === offset));
    return Math.max(...Object.values(counts));
  });
}

function hasLongRun(values: unknown[]): boolean {
  return range(values.length - MAX_RUN_LENGTH).some(
    (start) => new Set(values.slice(start, start + MAX_RUN_LENGTH + 1)).size === 1,
  );
}

function isPredictable(values: unknown[]): boolean {
  // A constant feature, such as the answer pattern of a level with one variant, has no order.
  if (new Set(values).size === 1) return false;
  return (
    hasLongRun(values) ||
    CYCLE_LENGTHS.some((cycleLength) => scoreBestCycle(values, cycleLength) > MAX_GUESS_SCORE)
  );
}

/** Shuffles `block` until none of its `features` forms a long run or a short cycle. */
export function shuffleBlock<Entry>(
  random: Random,
  block: Entry[],
  features: (keyof Entry)[],
): Entry[] {
  for (let attempt = 0; attempt < MAX_SHUFFLE_COUNT; attempt += 1) {
    const shuffled = random.shuffle(block);
    const sequences = features.map((feature) => shuffled.map((entry) => entry[feature]));
    if (!sequences.some(isPredictable)) return shuffled;
  }
  throw new Error(`Every order of the block is predictable in one of: ${features.join(', ')}.`);
}
