import { expect } from '@playwright/test';

import { doubleTap, getButton, openAppWithStudents, openSetup } from './support/app-actions';
import { test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await openAppWithStudents(page, ['Sam']);
});

test('a double tap on Delete does not confirm the deletion', async ({ page }) => {
  await getButton(page, 'Options for Sam').click();

  await doubleTap(getButton(page, 'Delete'), getButton(page, 'Delete student'));

  await expect(page.getByRole('heading', { name: 'Delete Sam?' })).toBeVisible();
});

test('a later tap at the position of Delete cannot confirm the deletion', async ({ page }) => {
  await getButton(page, 'Options for Sam').click();
  const deleteBox = await getButton(page, 'Delete').boundingBox();

  await getButton(page, 'Delete').click();

  const confirmBox = await getButton(page, 'Delete student').boundingBox();
  expect(confirmBox.y + confirmBox.height).toBeLessThanOrEqual(deleteBox.y);
});

test('a double tap on the level does not choose another level', async ({ page }) => {
  await openSetup(page, ['Sam']);

  await doubleTap(getButton(page, /^Level 1,/), page.getByRole('radio', { name: 'Level 2,' }));

  await expect(page.getByRole('radio', { name: 'Level 1,' })).toBeChecked();
});

test('a double tap on Save does not press the tab under it', async ({ page }) => {
  await getButton(page, 'Add student').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana');

  await doubleTap(getButton(page, 'Save'), page.getByRole('tab', { name: 'Reports' }));

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Students');
});
