import { expect, test } from '@playwright/test';

import { createStudent } from '@/test/support/factories';
import { getAnswerKey } from '@/test/support/stored-session';

import { getButton, openSetup } from './support/app-actions';
import { openSeededApp } from './support/seed-browser';
import {
  answerTrial,
  hearDirection,
  readActiveTrials,
  readStoredSession,
} from './support/session-actions';

test('counts a second hand while the first still holds its picture', async ({ page, context }) => {
  await openSeededApp(page, { students: [createStudent({ currentLevels: { basic: 6 } })] });
  await openSetup(page, ['Sam']);
  await getButton(page, 'Start session').click();
  await hearDirection(page);
  const { labels } = getAnswerKey(await readStoredSession(page));
  const devTools = await context.newCDPSession(page);

  const touchPoints = [];
  for (const [id, label] of labels.correct.entries()) {
    const { x, y, width, height } = await getButton(page, label).boundingBox();
    touchPoints.push({ id, x: x + width / 2, y: y + height / 2 });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  await expect.poll(() => readActiveTrials(page)).toMatchObject([{ result: 'correct' }]);
});

test.describe('with a live voice', () => {
  test.beforeEach(async ({ page }) => {
    await openSeededApp(page, {
      students: [createStudent({ currentLevels: { basic: 8 } })],
      settings: { spokenDirections: false, rewardInterval: null },
    });
    await openSetup(page, ['Sam']);
    await getButton(page, 'Start session').click();
    await hearDirection(page);
  });

  test('shows the next pictures while a child taps without a pause', async ({ page, context }) => {
    const firstPicture = page.getByTestId('scene').getByRole('button').first();
    const { x, y, width, height } = await firstPicture.boundingBox();
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });

    while ((await readActiveTrials(page)).length < 3) {
      await page.touchscreen.tap(x + width / 2, y + height / 2);
    }

    // An assertion that retries would let the screen catch up.
    expect(await page.getByText(/^\d+ of 10$/).textContent()).not.toBe('1 of 10');
  });

  test('discards the session when its confirmation is held', async ({ page }) => {
    await answerTrial(page);
    await getButton(page, 'Stop').tap();
    await getButton(page, 'Discard').tap();

    await getButton(page, 'Hold to discard').hover();
    await page.mouse.down();

    await expect(page.getByRole('heading', { name: 'Students' })).toBeVisible();
  });
});

test('does not mark a trial with the second tap of a double tap on Ready', async ({ page }) => {
  await page.clock.install();
  await openSeededApp(page, {
    students: [createStudent({ name: 'Ana' }), createStudent({ name: 'Ben' })],
    settings: { spokenDirections: false, autoScore: false },
  });
  await openSetup(page, ['Ana', 'Ben']);
  await getButton(page, 'Start session').click();
  await getButton(page, 'Ready').hover();
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Ready').click();
  await page.clock.runFor(150);
  await getButton(page, 'Mark correct').click({ force: true });
  await page.clock.runFor(150);

  expect(await readActiveTrials(page)).toEqual([]);
});
