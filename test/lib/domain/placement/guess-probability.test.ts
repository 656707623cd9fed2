import { getLevelExercises, getScene } from '@/data/catalog';
import { getGuessProbability } from '@/lib/domain/placement/guess-probability';

it.each([
  ['one picture of three', 3, 'basic', 1],
  ['two pictures of six', 15, 'basic', 6],
  ['the order of two pictures', 2, 'temporal', 8],
  ['the order of three pictures', 6, 'temporal', 12],
  ['one branch of three', 3, 'conditional', 10],
  ['a branch and its order', 4, 'conditional', 15],
])('guesses %s once in %i trials', (_name, outcomeCount, categoryId, level) => {
  const [exercise] = getLevelExercises(categoryId, level);
  expect(getGuessProbability(exercise, getScene(exercise))).toBeCloseTo(1 / outcomeCount, 5);
});
