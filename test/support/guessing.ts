import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';
import unzip from 'lodash/unzip';

/** The correct trials in a block of ten that pass a level. */
export const PASSING_SCORE = 8;

/** Returns the most `answers` that a child gets right by always giving the same one. */
export function scoreBestConstantGuess(answers: string[]) {
  return Math.max(...Object.values(countBy(answers)));
}

/** Returns the most `answers` that a child gets right by repeating a cycle of two or three. */
export function scoreBestCyclicGuess(answers: string[]) {
  const scores = [2, 3].map((cycleLength) =>
    sumBy(unzip(chunk(answers, cycleLength)), (phase) => scoreBestConstantGuess(compact(phase))),
  );
  return Math.max(...scores);
}
