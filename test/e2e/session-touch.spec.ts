import { expect } from '@playwright/test';

import { createStudent } from '@/test/support/factories';
import { getAnswerKey } from '@/test/support/stored-session';

import { doubleTap, getButton, openSetup } from './support/app-actions';
import { test } from './support/fixtures';
import { openSeededApp } from './support/seed-browser';
import {
  answerTrial,
  hearDirection,
  readActiveTrials,
  readStoredSession,
} from './support/session-actions';

const SMALL_PHONE = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 300;
const STATUS_BAR_HEIGHT = 24;

test('counts a second hand while the first still holds its picture', async ({ page, context }) => {
  await openSeededApp(page, { students: [createStudent({ currentLevels: { basic: 6 } })] });
  await openSetup(page, ['Sam']);
  await getButton(page, 'Start session').click();
  await hearDirection(page);
  const { labels } = getAnswerKey(await readStoredSession(page));
  const devTools = await context.newCDPSession(page);
  // Unlike `tap`, a raw touch does not wait until nothing covers its target.
  await page.getByTestId('scene').tap({ trial: true });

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

  test('blocks further touches until the result of a tap has rendered', async ({ page }) => {
    const firstPicture = page.getByTestId('scene').getByRole('button').first();
    await firstPicture.hover();

    const firstChange = await firstPicture.evaluate((picture: HTMLElement) => {
      const { x, y, width, height } = picture.getBoundingClientRect();
      const { promise, resolve } = Promise.withResolvers();
      new MutationObserver(() => {
        const touchTarget = document.elementFromPoint(x + width / 2, y + height / 2);
        if (!document.body.innerText.includes('Your turn')) resolve('result rendered');
        if (!picture.contains(touchTarget)) resolve('touches blocked');
      }).observe(document.body, { childList: true, characterData: true, subtree: true });
      picture.click();
      return promise;
    });

    expect(firstChange).toBe('touches blocked');
  });

  test.describe('Discard', () => {
    test.beforeEach(async ({ page }) => {
      await page.setViewportSize(SMALL_PHONE);
      await answerTrial(page);
      await getButton(page, 'Stop').press('Enter');
      await getButton(page, 'Discard').press('Enter');
    });

    test('is confirmed with a keyboard alone', async ({ page }) => {
      await expect(page.getByRole('textbox')).toBeFocused();
      await page.keyboard.type('discard');
      await page.keyboard.press('Enter');

      await expect(page.getByRole('heading', { name: 'Students' })).toBeVisible();
    });

    test("keeps its buttons above a small phone's keyboard", async ({ page }) => {
      const { y, height } = await getButton(page, 'Discard session').boundingBox();

      expect(y + height).toBeLessThan(SMALL_PHONE.height - KEYBOARD_HEIGHT - STATUS_BAR_HEIGHT);
    });
  });
});

test('does not mark a trial with the second tap of a double tap on Ready', async ({ page }) => {
  await openSeededApp(page, {
    students: [createStudent({ name: 'Ana' }), createStudent({ name: 'Ben' })],
    settings: { spokenDirections: false, autoScore: false },
  });
  await openSetup(page, ['Ana', 'Ben']);
  await getButton(page, 'Start session').click();

  await doubleTap(getButton(page, 'Ready'), getButton(page, 'Mark correct'));

  await expect(getButton(page, 'Mark correct')).toBeVisible();
  expect(await readActiveTrials(page)).toEqual([]);
});
