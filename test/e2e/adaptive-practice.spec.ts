/** Each option runs in a group, loses the network after its download, and is killed partway. */
import { expect, type Page } from '@playwright/test';

import { createStudent } from '@/test/support/factories';

import { getButton, openSetup } from './support/app-actions';
import { observeNoise } from './support/audio-observer';
import { pauseClock } from './support/clock';
import { test } from './support/fixtures';
import { openSeededApp } from './support/seed-browser';
import {
  answerTrial,
  dragSlider,
  getYourTurnCue,
  killAndResume,
  readActiveTrials,
  readStoredSession,
} from './support/session-actions';

async function openGroupSetup(page: Page, settings = {}) {
  await openSeededApp(page, {
    students: [
      createStudent({ id: 'ana', name: 'Ana' }),
      createStudent({ id: 'ben', name: 'Ben', lastSnrDb: 6 }),
    ],
    settings: { rewardInterval: null, ...settings },
  });
  await openSetup(page, ['Ana', 'Ben']);
}

async function startAndGoOffline(page: Page) {
  await getButton(page, 'Start session').click();
  await expect(getButton(page, 'Ready')).toBeVisible();
  await page.route('**/content/**', (route) => route.abort());
}

test('Find my level suggests a level that the operator can change', async ({ page }) => {
  const summaryHeading = page.getByRole('heading', { name: 'Summary' });
  await openGroupSetup(page, { noiseLevel: 30 });
  await getButton(page, /^Level 1,/)
    .first()
    .click();
  await getButton(page, 'Find my level').click();
  await dragSlider(page, 'Trials', 0);
  await startAndGoOffline(page);

  await answerTrial(page);
  await killAndResume(page);
  while (!(await summaryHeading.isVisible())) {
    await answerTrial(page);
    await expect(
      summaryHeading.or(getButton(page, 'Ready')).or(getYourTurnCue(page)),
    ).toBeVisible();
  }

  const { ana, ben } = (await readStoredSession(page)).trialsByStudentId;
  expect(ana.filter((trial) => trial.highlighted || trial.noiseLevel > 0)).toEqual([]);
  expect(ben[0].noiseLevel).toBe(30);
  expect(ben).toContainEqual(expect.objectContaining({ highlighted: true, noiseLevel: 30 }));
  await expect(page.getByText('a starting point, not a test')).toBeVisible();
  const suggestedLevel = Number((await page.getByText('Suggested:').innerText()).match(/\d+/));
  expect(suggestedLevel).toBeGreaterThan(10);

  await getButton(page, 'Decrease Starting level').click();
  await getButton(page, 'Save').click();
  await openSetup(page, ['Ana']);
  await expect(getButton(page, new RegExp(`^Level ${suggestedLevel - 1},`))).toBeVisible();
});

test('adaptive noise follows each student until the slider takes over', async ({ page }) => {
  const readNoiseGain = await observeNoise(page);
  await openGroupSetup(page);
  await getButton(page, 'More options').click();
  await page.getByRole('switch', { name: 'Adaptive noise' }).click();
  await startAndGoOffline(page);

  await expect.poll(readNoiseGain).toBe(0.1);
  await answerTrial(page, 'correct');
  await expect.poll(readNoiseGain).toBe(0.5);
  await answerTrial(page, 'incorrect');
  await killAndResume(page);
  await expect.poll(readNoiseGain).toBe(0.11);
  await answerTrial(page);
  await expect.poll(readNoiseGain).toBe(0.32);

  await dragSlider(page, 'Noise level', 1);
  await answerTrial(page);
  await expect(getButton(page, 'Ready')).toBeVisible();
  await expect.poll(readNoiseGain).toBe(1);
});

test('Wait before answering covers the pictures and is recorded', async ({ page }) => {
  const pictures = page.getByTestId('scene').getByRole('button');
  await openGroupSetup(page);
  await getButton(page, 'More options').click();
  await page.getByRole('radio', { name: '5 sec' }).click();
  await startAndGoOffline(page);

  await answerTrial(page);
  await killAndResume(page);
  await getButton(page, 'Ready').hover();
  await pauseClock(page);
  await getButton(page, 'Ready').tap();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(pictures).toHaveCount(0);
  await page.clock.resume();
  await answerTrial(page);

  expect(await readActiveTrials(page)).toMatchObject([
    { studentId: 'ana', responseDelaySeconds: 5 },
    { studentId: 'ben', responseDelaySeconds: 5 },
  ]);
});
