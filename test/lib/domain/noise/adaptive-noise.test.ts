import times from 'lodash/times';

import { DEFAULT_START_SNR_DB, getAdaptiveNoiseLevel } from '@/lib/domain/noise/adaptive-noise';
import { getSnrDb, MAX_NOISE_LEVEL } from '@/lib/domain/noise/noise-level';
import { countResults, getPercentCorrect } from '@/lib/domain/scoring/result-counts';
import { simulateNoiseSessions } from '@/test/support/adaptive-simulation';
import { createTrials } from '@/test/support/factories';
import { createSeededRandom } from '@/test/support/seeded-random';

const ADAPTIVE_FIELDS = { adaptiveNoise: true, noiseLevel: 30 };

function getNextSnrDb(startSnrDb, counts, overrides = {}) {
  const trials = createTrials(counts, { ...ADAPTIVE_FIELDS, ...overrides });
  return getSnrDb(getAdaptiveNoiseLevel(startSnrDb, trials));
}

it('starts at +20 dB SNR by default', () => {
  expect(getNextSnrDb(DEFAULT_START_SNR_DB, {})).toBe(20);
});

it('raises the noise by 1 dB after a correct answer', () => {
  expect(getNextSnrDb(10, { correct: 1 })).toBe(9);
});

it('lowers the noise by 4 dB after a miss', () => {
  expect(getNextSnrDb(10, { incorrect: 1 })).toBe(14);
});

it('ignores a skipped trial', () => {
  expect(getNextSnrDb(10, { skipped: 3 })).toBe(10);
});

it('ignores a trial whose noise the slider set', () => {
  expect(getNextSnrDb(10, { correct: 3 }, { adaptiveNoise: false })).toBe(10);
});

it('ignores a trial during which the noise did not play', () => {
  expect(getNextSnrDb(10, { correct: 3 }, { noiseLevel: 0 })).toBe(10);
});

it('never exceeds the speech level', () => {
  const trials = createTrials({ correct: 50 }, ADAPTIVE_FIELDS);
  expect(getAdaptiveNoiseLevel(10, trials)).toBe(MAX_NOISE_LEVEL);
});

it('lowers the noise at the first miss after a long run at the speech level', () => {
  expect(getNextSnrDb(10, { correct: 50, incorrect: 1 })).toBe(4);
});

it('lowers the noise no further than +30 dB SNR', () => {
  expect(getNextSnrDb(10, { incorrect: 50 })).toBe(30);
});

it.each([0, 8, 15])(
  'settles between 75%% and 85%% correct for a threshold of %i dB',
  (thresholdDb) => {
    const random = createSeededRandom(3);
    const listener = { thresholdDb, slope: 0.5, guess: 0.2 };
    const trials = times(30, () => simulateNoiseSessions(listener, 10, random).slice(5)).flat(2);
    expect(Math.abs(getPercentCorrect(countResults(trials)) - 80)).toBeLessThanOrEqual(5);
  },
);
