import { expect, type Page } from '@playwright/test';

import { getButton, openAppWithStudents, openSetup } from './support/app-actions';
import { observeSpeech } from './support/audio-observer';
import { test } from './support/fixtures';
import { answerTrial, dragSlider, hearDirection, killAndResume } from './support/session-actions';

const TRIAL_COUNT = 10;

/** Refuses every later API request. Returns the list of their URLs. */
async function disconnectServer(page: Page) {
  const requestedUrls = [];
  await page.route('**/content/**', (route) => {
    requestedUrls.push(route.request().url());
    return route.abort('connectionrefused');
  });
  return requestedUrls;
}

test('completes a session with speech after losing the server and restarting', async ({ page }) => {
  const playedClips = await observeSpeech(page);
  await openAppWithStudents(page, ['Sam']);
  await openSetup(page, ['Sam']);
  await page.getByRole('switch', { name: 'Reward games' }).click();
  await getButton(page, 'Start session').click();
  await hearDirection(page);

  await disconnectServer(page);
  await killAndResume(page);
  for (let trialIndex = 0; trialIndex < TRIAL_COUNT; trialIndex += 1) await answerTrial(page);

  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  // The first direction also played before the restart.
  expect(playedClips).toHaveLength(1 + TRIAL_COUNT);
});

test('starts a new session on cached audio without a request', async ({ page }) => {
  const playedClips = await observeSpeech(page);
  await openAppWithStudents(page, ['Sam']);
  await openSetup(page, ['Sam']);
  // The longest session downloads every clip of its level.
  await dragSlider(page, 'Trials', 1);
  await getButton(page, 'Start session').click();
  await answerTrial(page);

  const requestedUrls = await disconnectServer(page);
  await page.reload();
  await getButton(page, 'Save').click();
  await openSetup(page, ['Sam']);
  const earlierClipCount = playedClips.length;
  await getButton(page, 'Start session').click();
  await hearDirection(page);

  await expect.poll(() => playedClips.length).toBe(earlierClipCount + 1);
  expect(requestedUrls).toEqual([]);
});
