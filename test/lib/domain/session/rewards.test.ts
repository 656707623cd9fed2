import { getRewardGameId } from '@/lib/domain/session/rewards';

test.each([
  ['alternate', ['basketball', 'catch', 'basketball']],
  ['basketball', ['basketball', 'basketball', 'basketball']],
  ['catch', ['catch', 'catch', 'catch']],
] as const)('chooses a student’s first three games for "%s"', (choice, expectedGameIds) => {
  const gameIds = [0, 1, 2].map((rewardCount) => getRewardGameId(choice, rewardCount));
  expect(gameIds).toEqual(expectedGameIds);
});
