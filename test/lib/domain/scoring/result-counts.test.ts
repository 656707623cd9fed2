import {
  countResults,
  formatScore,
  getPercentCorrect,
  poolCounts,
} from '@/lib/domain/scoring/result-counts';
import { createTrials } from '@/test/support/factories';

function createCounts(counts) {
  return countResults(createTrials(counts));
}

test('leaves skipped trials out of the percentage', () => {
  expect(formatScore(createCounts({ correct: 8, incorrect: 2, skipped: 2 }))).toBe(
    '80% (8 of 10, 2 skipped)',
  );
});

test.each([
  [1, 2, 33],
  [2, 1, 67],
  [1, 7, 13],
  [29, 171, 15],
])('rounds %i correct and %i incorrect to %i%%', (correct, incorrect, expectedPercent) => {
  expect(getPercentCorrect(createCounts({ correct, incorrect }))).toBe(expectedPercent);
});

test('shows a dash when no trial was scored', () => {
  expect(formatScore(createCounts({ skipped: 3 }))).toBe('— (0 of 0, 3 skipped)');
});

test('shows 0% when every trial was incorrect', () => {
  expect(formatScore(createCounts({ incorrect: 4 }))).toBe('0% (0 of 4)');
});

test('pools counts instead of averaging percentages', () => {
  const pooledCounts = poolCounts([createCounts({ correct: 1 }), createCounts({ incorrect: 9 })]);

  expect(getPercentCorrect(pooledCounts)).toBe(10);
});
