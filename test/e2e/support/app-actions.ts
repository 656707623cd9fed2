import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Unlike `dblclick`, this lets the app render between the taps, while its timers are paused. Needs `page.clock`. */
export async function doubleTap(control: Locator) {
  const page = control.page();
  await control.hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tapIndex = 0; tapIndex < 2; tapIndex += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
  }
  await page.clock.resume();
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
