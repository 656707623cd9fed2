import { expect, type Locator, type Page } from '@playwright/test';

import { pauseClock } from './clock';

const DOUBLE_TAP_GAP_MS = 150;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function tapAtPointer(page: Page) {
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(DOUBLE_TAP_GAP_MS);
}

/** Unlike `dblclick`, this waits on a paused clock until the first tap has rendered `nextControl`. */
export async function doubleTap(control: Locator, nextControl: Locator) {
  const page = control.page();
  await control.hover();
  await pauseClock(page);
  await tapAtPointer(page);
  await nextControl.waitFor();
  await tapAtPointer(page);
  await page.clock.resume();
}

/**
 * Waits for text that disappears by itself. Start it before the action that shows `text`. It checks
 * every frame, whereas a locator polls from Node and can miss the text on a slow machine.
 */
export function waitForTransientText(page: Page, text: string) {
  return page.waitForFunction((expected) => document.body.textContent.includes(expected), text);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

async function addStudent(page: Page, name: string) {
  await getButton(page, 'Add student').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name, exact: true })).toBeVisible();
}

/** Opens the app on a new device and adds a student for each of `names`. */
export async function openAppWithStudents(page: Page, names: string[]) {
  await page.goto('/');
  for (const name of names) await addStudent(page, name);
}

export async function openSetup(page: Page, names: string[]) {
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).click();
  await getButton(page, 'Start').click();
}
