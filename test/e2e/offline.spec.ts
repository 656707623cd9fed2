import { expect, test } from '@playwright/test';

import { getButton, openAppWithStudents, openSetup } from './support/app-actions';
import { observeSpeech } from './support/audio-observer';
import { answerTrial, hearDirection, killAndResume } from './support/session-actions';

const TRIAL_COUNT = 10;

test('completes a session with speech after losing the server and restarting', async ({ page }) => {
  const playedClips = await observeSpeech(page);
  await openAppWithStudents(page, ['Sam']);
  await openSetup(page, ['Sam']);
  await page.getByRole('switch', { name: 'Reward games' }).click();
  await getButton(page, 'Start session').click();
  await hearDirection(page);

  const failedUrls = [];
  await page.route('**/content/**', (route) => {
    failedUrls.push(route.request().url());
    return route.abort('connectionrefused');
  });
  await killAndResume(page);
  for (let trialIndex = 0; trialIndex < TRIAL_COUNT; trialIndex += 1) await answerTrial(page);

  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  // The first direction also played before the restart.
  expect(playedClips).toHaveLength(1 + TRIAL_COUNT);
  expect(failedUrls).toEqual([]);
});
