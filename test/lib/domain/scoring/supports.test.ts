import { countUnassistedResults, listSupports } from '@/lib/domain/scoring/supports';
import { createTrial } from '@/test/support/factories';

test.each([{ highlighted: true }, { textShown: true }, { result: 'skipped' }])(
  'does not measure a trial with %j as unassisted',
  (overrides) => {
    expect(countUnassistedResults([createTrial(overrides)])).toMatchObject({
      correct: 0,
      incorrect: 0,
    });
  },
);

test('measures a correct answer after a replay, but not as unassisted', () => {
  const trials = [createTrial(), createTrial({ replays: 1 })];

  expect(countUnassistedResults(trials)).toMatchObject({ correct: 1, incorrect: 1 });
});

test('lists a support that one trial used', () => {
  expect(listSupports([createTrial(), createTrial({ replays: 2 })], true)).toEqual(['replays']);
});

test('lists live voice when one direction was read aloud', () => {
  expect(listSupports([createTrial(), createTrial({ readAloud: true })], true)).toEqual([
    'liveVoice',
  ]);
});

test('lists live voice when spoken directions were off', () => {
  expect(listSupports([createTrial()], false)).toEqual(['liveVoice']);
});
