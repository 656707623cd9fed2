import {
  getNextLevel,
  getStudentStatus,
  isLevelPassed,
  listPassedLevels,
} from '@/lib/domain/progress/level-advance';
import { summarizeSession } from '@/lib/domain/progress/session-summary';
import { createSessionRecord, createTrials } from '@/test/support/factories';

function createSummary(counts, { trial = {}, ...record } = {}) {
  return summarizeSession(createSessionRecord({ ...record, trials: createTrials(counts, trial) }));
}

test('passes a level at 8 of 10', () => {
  expect(isLevelPassed(createSummary({ correct: 8, incorrect: 2 }))).toBe(true);
});

test('passes a level when the percentage rounds up to 80', () => {
  expect(isLevelPassed(createSummary({ correct: 35, incorrect: 9 }))).toBe(true);
});

test('does not pass a level at 79%', () => {
  expect(isLevelPassed(createSummary({ correct: 11, incorrect: 3 }))).toBe(false);
});

test('does not count a skipped trial toward the ten scored trials', () => {
  expect(isLevelPassed(createSummary({ correct: 9, skipped: 1 }))).toBe(false);
});

test('does not pass a level in a placement session', () => {
  expect(isLevelPassed(createSummary({ correct: 20 }, { plan: { mode: 'placement' } }))).toBe(
    false,
  );
});

test('suggests the next level after a pass', () => {
  expect(getNextLevel(createSummary({ correct: 10 }, { plan: { level: 4 } }))).toBe(5);
});

test('suggests no level above the last', () => {
  expect(getNextLevel(createSummary({ correct: 10 }, { plan: { level: 15 } }))).toBe(15);
});

test('suggests the level played last, even when it is below a passed one', () => {
  const laterMiss = createSummary(
    { incorrect: 10 },
    { plan: { level: 2 }, session: { startedAt: '2027-01-06T15:00:00.000Z' } },
  );
  const earlierPass = createSummary(
    { correct: 10 },
    { plan: { level: 9 }, session: { startedAt: '2027-01-05T15:00:00.000Z' } },
  );

  expect(getStudentStatus([laterMiss, earlierPass]).currentLevels).toEqual({ basic: 2 });
});

test('keeps the SNR of the last adaptive session through a later quiet one', () => {
  const adaptiveSummary = createSummary(
    { correct: 1 },
    { trial: { adaptiveNoise: true, noiseLevel: 50 } },
  );
  const quietSummary = createSummary(
    { correct: 1 },
    { session: { startedAt: '2027-02-01T15:00:00.000Z' } },
  );

  expect(getStudentStatus([adaptiveSummary, quietSummary]).lastSnrDb).toBe(6);
});

test('lists a level that was passed twice with the fewer supports', () => {
  const summaries = [
    createSummary({ correct: 10 }, { trial: { highlighted: true } }),
    createSummary({ correct: 10 }),
  ];

  expect(listPassedLevels(summaries)).toEqual([{ categoryId: 'basic', level: 1, supports: [] }]);
});
