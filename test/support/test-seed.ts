/** Seeds `Math.random` in Jest and in the browser. Every test must pass with any positive integer. */
export const TEST_SEED = Number(process.env.TEST_SEED || 1);
