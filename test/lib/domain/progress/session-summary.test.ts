import { summarizeSession } from '@/lib/domain/progress/session-summary';
import { createSessionRecord, createTrial } from '@/test/support/factories';

test('omits a support that only a skipped trial used', () => {
  const trials = [createTrial(), createTrial({ result: 'skipped', textShown: true })];

  expect(summarizeSession(createSessionRecord({ trials })).supports).toEqual([]);
});

test('omits a skipped trial from the noise range', () => {
  const trials = [
    createTrial({ noiseLevel: 30 }),
    createTrial({ result: 'skipped', noiseLevel: 0 }),
  ];

  expect(summarizeSession(createSessionRecord({ trials })).minNoiseLevel).toBe(30);
});
