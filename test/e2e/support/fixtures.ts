import { test as baseTest } from '@playwright/test';

import { TEST_SEED } from '@/test/support/test-seed';
import { START_TIME } from '@/test/support/test-time';

/** Runs in the page. The state survives a reload, so that no id is generated twice. */
function seedRandomSources(seed: number) {
  // The MINSTD generator, since an init script cannot import a library.
  const modulus = 2 ** 31 - 1;
  function getNextInteger() {
    const state = (Number(sessionStorage.getItem('randomState') ?? seed) * 48_271) % modulus;
    sessionStorage.setItem('randomState', String(state));
    return state;
  }

  Math.random = () => getNextInteger() / modulus;
  crypto.randomUUID = () => `00000000-0000-4000-8000-${String(getNextInteger()).padStart(12, '0')}`;
}

/** Its page has seeded random sources, and a clock that runs in real time from START_TIME. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await page.clock.install({ time: START_TIME });
    await page.addInitScript(seedRandomSources, TEST_SEED);
    await runTest(page);
  },
});
