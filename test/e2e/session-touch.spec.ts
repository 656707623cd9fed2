import { expect, test } from '@playwright/test';

import { createStudent } from '@/test/support/factories';
import { getAnswerKey } from '@/test/support/stored-session';

import { getButton, openSetup } from './support/app-actions';
import { openSeededApp } from './support/seed-browser';
import { hearDirection, readActiveTrials, readStoredSession } from './support/session-actions';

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
