import { expect } from '@playwright/test';

import { getButton, openAppWithStudents, openTab } from './support/app-actions';
import { test } from './support/fixtures';

test('moves a student to an empty device through a backup file', async ({ page }) => {
  await openAppWithStudents(page, ['Zoë 李']);
  await openTab(page, 'Settings');
  await getButton(page, 'Back up now').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save or share').click();
  const backupPath = await (await download).path();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByText('No students yet')).toBeVisible();

  await openTab(page, 'Settings');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore from a backup').click();
  await (await fileChooser).setFiles(backupPath);
  await getButton(page, 'Restore').click();
  await getButton(page, 'Done').click();

  await openTab(page, 'Students');
  await expect(page.getByRole('checkbox', { name: 'Zoë 李' })).toBeVisible();
});
