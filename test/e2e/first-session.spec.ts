import { expect } from '@playwright/test';

import { getButton, openAppWithStudents, openSetup, openTab } from './support/app-actions';
import { observeSpeech } from './support/audio-observer';
import { test } from './support/fixtures';
import { answerTrial } from './support/session-actions';

test('keeps the result of a first session with real speech after a restart', async ({ page }) => {
  const playedClips = await observeSpeech(page);
  await openAppWithStudents(page, ['Sam']);
  await openSetup(page, ['Sam']);
  await getButton(page, 'Start session').click();

  for (let trialNumber = 1; trialNumber <= 10; trialNumber += 1) {
    await answerTrial(page, trialNumber === 3 ? 'incorrect' : 'correct');
    if (trialNumber % 5 === 0) await getButton(page, 'End game').click();
  }
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Last session/)).toBeVisible();
  await page.reload();
  await openTab(page, 'Reports');

  await expect(getButton(page, /^Latest: 90% \(9 of 10\)/)).toBeVisible();
  expect(playedClips.filter(({ durationMs }) => durationMs > 500)).toHaveLength(10);
});
