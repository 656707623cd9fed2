import { summarizeSession } from '@/lib/domain/progress/session-summary';
import { getSummaryAdvice } from '@/lib/domain/session/summary-advice';
import { createSessionRecord, createTrials } from '@/test/support/factories';

function getAdvice(counts, trialFields = {}) {
  const record = createSessionRecord({ trials: createTrials(counts, trialFields) });
  return getSummaryAdvice(summarizeSession(record));
}

test('says when skips left too few scored trials for a pass', () => {
  expect(getAdvice({ correct: 9, skipped: 1 })).toContain('9 scored, 10 needed');
});

test('suggests the same level below the pass mark', () => {
  expect(getAdvice({ correct: 7, incorrect: 3 })).toContain('level 1 is suggested again');
});

test('suggests trying without highlights after a pass with them', () => {
  expect(getAdvice({ correct: 10 }, { highlighted: true })).toContain('without them');
});

test('has no advice after a pass without highlights', () => {
  expect(getAdvice({ correct: 8, incorrect: 2 })).toBeNull();
});
