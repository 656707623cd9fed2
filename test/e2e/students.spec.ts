import { expect, type Page } from '@playwright/test';

import { getButton, openAppWithStudents } from './support/app-actions';
import { test } from './support/fixtures';

async function swipeRowLeft(page: Page, name: string) {
  const row = page.getByRole('checkbox', { name });
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('opens Edit with a swipe', async ({ page }) => {
  await openAppWithStudents(page, ['Sam']);

  await swipeRowLeft(page, 'Sam');
  await getButton(page, 'Edit').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Sam');
});

test('deletes a student with a swipe and a confirmation', async ({ page }) => {
  await openAppWithStudents(page, ['Sam']);

  await swipeRowLeft(page, 'Sam');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete student').click();

  await expect(page.getByText('No students yet')).toBeVisible();
});
