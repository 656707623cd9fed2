import Chance from 'chance';

/** Returns a repeatable replacement for `Math.random`. */
export function createSeededRandom(seed: number): () => number {
  const chance = new Chance(seed);
  return () => chance.random();
}
