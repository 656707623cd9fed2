import { expect } from '@playwright/test';

import { createStudent } from '@/test/support/factories';

import { getButton, openSetup, waitForTransientText } from './support/app-actions';
import { observeNoise } from './support/audio-observer';
import { test } from './support/fixtures';
import { dragBasket, finishGame, pauseGame, throwBall } from './support/game-actions';
import { openSeededApp } from './support/seed-browser';
import { answerTrial, dragSlider } from './support/session-actions';

test('a group plays a session with noise and scores in both games', async ({ page }) => {
  const gameScore = page.getByTestId('game-score');
  const readNoiseGain = await observeNoise(page);
  await openSeededApp(page, {
    students: [createStudent({ name: 'Ana' }), createStudent({ name: 'Ben' })],
    settings: { rewardInterval: 3, noiseLevel: 20 },
  });
  await openSetup(page, ['Ana', 'Ben']);
  await getButton(page, 'Increase Trials').click();
  await getButton(page, 'Start session').click();

  await test.step('the slider sets the gain of the loop', async () => {
    await expect.poll(readNoiseGain).toBe(0.2);
    await dragSlider(page, 'Noise level', 1);
    await expect.poll(readNoiseGain).toBe(1);
  });

  await test.step('Ana scores in basketball after her third trial, without noise', async () => {
    for (let index = 0; index < 5; index += 1) await answerTrial(page);
    await pauseGame(page, 'Basketball game');
    await throwBall(page);
    await expect(gameScore).toHaveText('1');
    expect(await readNoiseGain()).toBe(0);
    await finishGame(page);
  });

  await test.step('the operator ends Ben’s game early', async () => {
    await answerTrial(page, 'incorrect');
    await getButton(page, 'End game').click();
  });

  await test.step('Ana scores in catch after her last trial', async () => {
    for (let index = 0; index < 5; index += 1) await answerTrial(page);
    await pauseGame(page, 'Catch game');
    await dragBasket(page);
    await expect(gameScore).toHaveText(/^[1-9]/);
    await finishGame(page);
  });

  await expect(page.getByText('100% (6 of 6)')).toBeVisible();
  await expect(page.getByText('80% (4 of 5)')).toBeVisible();
  await Promise.all([waitForTransientText(page, 'Session saved'), getButton(page, 'Save').click()]);
});
