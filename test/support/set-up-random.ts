import { createSeededRandom } from './seeded-random';
import { TEST_SEED } from './test-seed';

let random = createSeededRandom(TEST_SEED);
// lodash keeps the `Math.random` that it finds at import, so only the generator is replaced later.
Math.random = () => random();

beforeEach(() => {
  random = createSeededRandom(TEST_SEED);
});
