import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { Exercise } from '../catalog/exercise';

export function scoreTaps(
  taps: string[],
  { expectedTaps, orderMatters }: Pick<Exercise, 'expectedTaps' | 'orderMatters'>,
): 'correct' | 'incorrect' {
  const isMatch = orderMatters
    ? isEqual(taps, expectedTaps)
    : isEqual(sortBy(taps), sortBy(expectedTaps));
  return isMatch ? 'correct' : 'incorrect';
}
