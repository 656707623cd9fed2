import { findErrorPatterns } from '@/lib/domain/reports/error-patterns';
import { describeErrorPatterns, listErrorNotes } from '@/lib/domain/reports/format-errors';
import { createTrials } from '@/test/support/factories';
import { createMisses } from '@/test/support/report-factories';

function describeMisses(...trialGroups) {
  return describeErrorPatterns(findErrorPatterns(trialGroups.flat()));
}

it('states the most frequent kind out of all misses', () => {
  expect(describeMisses(createMisses(2, 'missedStep'), createMisses(7, 'wrongOrder'))).toBe(
    '7 of 9 misses were the right pictures in the wrong order.',
  );
});

it('finds no pattern in four misses', () => {
  expect(describeMisses(createMisses(4, 'wrongOrder'))).toBe(
    '4 misses. A pattern needs at least 5 classified misses.',
  );
});

it('finds a pattern in five misses', () => {
  expect(describeMisses(createMisses(5, 'missedStep'))).toBe('5 of 5 misses left out a step.');
});

it('finds no pattern in one classified miss among many unclassified ones', () => {
  const trials = [...createMisses(1, 'wrongOrder'), ...createTrials({ incorrect: 8 })];
  expect(findErrorPatterns(trials).kinds).toEqual([]);
});

it('counts unclassified misses in the total', () => {
  expect(describeMisses(createMisses(5, 'extraStep'), createTrials({ incorrect: 2 }))).toBe(
    '5 of 7 misses added an extra step.',
  );
});

it('states both kinds of a tie', () => {
  expect(describeMisses(createMisses(3, 'missedStep'), createMisses(3, 'extraStep'))).toBe(
    '3 of 6 misses left out a step. 3 of 6 misses added an extra step.',
  );
});

it('ignores the classification of a trial that was changed to correct', () => {
  const trials = createMisses(5, 'wrongOrder').map((trial) => ({ ...trial, result: 'correct' }));
  expect(findErrorPatterns(trials)).toMatchObject({ missCount: 0, kinds: [] });
});

it('ranks the attributes in which wrong pictures differed', () => {
  const trials = [
    ...createMisses(2, 'wrongPicture', ['color', 'size']),
    ...createMisses(3, 'wrongPicture', ['size']),
  ];
  expect(listErrorNotes(findErrorPatterns(trials))).toEqual([
    'Wrong pictures differed in size (5), color (2).',
  ]);
});

it('says how many misses are unclassified', () => {
  expect(listErrorNotes(findErrorPatterns(createTrials({ incorrect: 1 })))).toEqual([
    '1 miss is unclassified, because no wrong tap was recorded.',
  ]);
});
