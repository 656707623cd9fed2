import { scoreTaps } from '@/lib/domain/scoring/score-taps';

const orderedExercise = { expectedTaps: ['a', 'b'], orderMatters: true };
const unorderedExercise = { expectedTaps: ['a', 'b'], orderMatters: false };

test('scores the expected sequence as correct', () => {
  expect(scoreTaps(['a', 'b'], orderedExercise)).toBe('correct');
});

test('scores a reversed sequence as incorrect when order matters', () => {
  expect(scoreTaps(['b', 'a'], orderedExercise)).toBe('incorrect');
});

test('scores a reversed sequence as correct when order does not matter', () => {
  expect(scoreTaps(['b', 'a'], unorderedExercise)).toBe('correct');
});

test('scores an extra tap as incorrect', () => {
  expect(scoreTaps(['a', 'b', 'c'], unorderedExercise)).toBe('incorrect');
});

test('scores a missing tap as incorrect', () => {
  expect(scoreTaps(['a'], unorderedExercise)).toBe('incorrect');
});
