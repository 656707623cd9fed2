import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { createStudent } from '@/test/support/factories';
import { createDailyRecord, createGoal, parseCsv } from '@/test/support/report-factories';

import { getButton, openAppWithStudents, openSetup, openTab } from './support/app-actions';
import { test } from './support/fixtures';
import { openSeededApp } from './support/seed-browser';
import { answerTrial } from './support/session-actions';

const STUDENT_NAME = '<b>Zoë</b> Núñez';

/** Opens Reports for a student with one goal and sessions on September 1 to 4, 2026. */
async function openReportsWithHistory(page: Page) {
  await openSeededApp(page, {
    students: [createStudent({ id: 'student', name: STUDENT_NAME })],
    records: [0, 8, 9, 10].map((correct, index) => createDailyRecord(index + 1, correct)),
    goalsByStudentId: { student: [createGoal()] },
  });
  await openTab(page, 'Reports');
}

function getBounds(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

async function downloadText(page: Page, control: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
}

test('e-mails a saved session with its CSV in two taps from Reports', async ({ page }) => {
  await openAppWithStudents(page, ['Zoë']);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Spoken directions' }).click();
  await openTab(page, 'Students');
  await openSetup(page, ['Zoë']);
  await getButton(page, 'Start session').click();
  await answerTrial(page, 'correct');
  await answerTrial(page, 'incorrect');
  for (const name of ['Stop', 'Review and save', 'Save']) await getButton(page, name).click();
  await openTab(page, 'Reports');

  await getButton(page, /^Latest: 50% \(1 of 2\)/).click();
  await getButton(page, 'E-mail').click();

  const draft = page.getByRole('dialog', { name: 'Mail draft' });
  await expect(draft).toContainText('Percent correct: 50% (1 of 2)');
  expect(parseCsv(await downloadText(page, draft.getByRole('link')))).toMatchObject([
    { Student: 'Zoë', Result: 'Correct' },
    { Student: 'Zoë', Result: 'Incorrect', 'Error type': 'Wrong picture' },
  ]);
});

test('shares a progress report for custom dates', async ({ page }) => {
  await openReportsWithHistory(page);
  await getButton(page, /Last session/).click();
  await getButton(page, /^Date range/).click();
  await page.getByRole('radio', { name: 'Custom dates' }).click();
  for (const [label, date] of Object.entries({
    'First day': '2026-09-02',
    'Last day': '2026-09-30',
  })) {
    await getButton(page, new RegExp(label)).click();
    await page.getByLabel(label, { exact: true }).fill(date);
  }
  await getButton(page, 'Apply').click();
  await getButton(page, 'Send progress report').click();

  const printPage = await page.context().newPage();
  await printPage.setContent(await downloadText(page, getButton(page, 'Share')));

  await expect(printPage.getByRole('heading', { level: 1 })).toHaveText(STUDENT_NAME);
  await expect(printPage.getByText('90% accuracy (27 of 30)')).toBeVisible();
  await expect(printPage.getByRole('cell', { name: 'Met on Sep 4, 2026' })).toBeVisible();
});

test('centers the markers at 0% and 100% on the ends of their line', async ({ page }) => {
  await openReportsWithHistory(page);
  const chart = page.getByRole('img', { name: /^Percent correct/ });
  const markers = chart.getByTestId('chart-marker');

  const line = await getBounds(chart.locator('path[d*="L"]'));
  const first = await getBounds(markers.first());
  const last = await getBounds(markers.last());

  expect(first.left + first.width / 2).toBeCloseTo(line.left, 0);
  expect(first.top + first.height / 2).toBeCloseTo(line.bottom, 0);
  expect(last.left + last.width / 2).toBeCloseTo(line.right, 0);
  expect(last.top + last.height / 2).toBeCloseTo(line.top, 0);
});

test('redraws the chart’s line after a session is deleted', async ({ page }) => {
  await openReportsWithHistory(page);
  for (const name of [/^Latest/, 'Delete session', 'Delete']) await getButton(page, name).click();
  const line = page.getByRole('img', { name: /^Percent correct/ }).locator('path[d*="L"]');
  const threePointPath = /^M[^L]+(L[^L]+){2}$/;
  await expect(line).toHaveAttribute('d', threePointPath);
});
