import { createSessionSetup } from '@/lib/domain/plans/session-setup';
import { getShareWarning, getTrialShares } from '@/lib/domain/plans/trial-shares';
import { DEFAULT_SETTINGS } from '@/lib/domain/records/settings';
import { createStudent } from '@/test/support/factories';

function createSetup(studentIds, overrides) {
  const students = studentIds.map((id) => createStudent({ id }));
  return { ...createSessionSetup(students, DEFAULT_SETTINGS), ...overrides };
}

test('gives the remainder of a total to the earlier students', () => {
  expect(getTrialShares(createSetup(['a', 'b', 'c'], { trialCount: 11 }))).toEqual({
    a: 4,
    b: 4,
    c: 3,
  });
});

test('gives each student the whole count with "Each student"', () => {
  const setup = createSetup(['a', 'b'], { trialCount: 7, trialCountScope: 'eachStudent' });

  expect(getTrialShares(setup)).toEqual({ a: 7, b: 7 });
});

test('gives no share to a student in placement', () => {
  const setup = createSetup(['a', 'b'], { trialCount: 10 });
  setup.students[0].mode = 'placement';

  expect(getTrialShares(setup)).toEqual({ b: 10 });
});

test('has no warning when each share is 10', () => {
  expect(getShareWarning(createSetup(['a', 'b'], { trialCount: 20 }))).toBeNull();
});

test('warns when a share is too small for a level pass', () => {
  expect(getShareWarning(createSetup(['a', 'b'], { trialCount: 10 }))).toEqual({
    message: 'With 5 trials, a student cannot pass a level.',
    blocksStart: false,
  });
});

test('warns when a share is too small for a game', () => {
  expect(getShareWarning(createSetup(['a', 'b'], { trialCount: 9 })).message).toBe(
    'With 4 trials, a student cannot earn a game or pass a level.',
  );
});

test('blocks Start when a student would get no trial', () => {
  expect(getShareWarning(createSetup([...'abcdef'], { trialCount: 5 })).blocksStart).toBe(true);
});
