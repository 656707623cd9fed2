import type { Exercise } from '../catalog/exercise';
import type { Scene } from '../catalog/scene';

function getFactorial(count: number): number {
  return count <= 1 ? 1 : count * getFactorial(count - 1);
}

function countCombinations(itemCount: number, tapCount: number): number {
  return getFactorial(itemCount) / (getFactorial(tapCount) * getFactorial(itemCount - tapCount));
}

/**
 * Returns the probability of a correct answer from a child who misses the exercise's concept.
 * That child picks one of a conditional's spoken branches, taps the named pictures of a sequence in
 * any order, and otherwise taps any pictures.
 */
export function getGuessProbability(
  { expectedTaps, alternateTaps, orderMatters }: Exercise,
  scene: Scene,
): number {
  const orderCount = orderMatters ? getFactorial(expectedTaps.length) : 1;
  const branchCount = alternateTaps.length + 1;
  if (orderCount * branchCount > 1) return 1 / (orderCount * branchCount);

  const selectableCount = scene.items.filter((item) => item.selectable).length;
  return 1 / countCombinations(selectableCount, expectedTaps.length);
}
