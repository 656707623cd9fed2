import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

import { createStudent } from '@/test/support/factories';
import { createDailyRecord, createGoal } from '@/test/support/report-factories';

import { getButton, openSetup, openTab } from './support/app-actions';
import { test } from './support/fixtures';
import { openSeededApp } from './support/seed-browser';
import { getYourTurnCue } from './support/session-actions';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Runs axe once each of `controls` is shown, then presses it. Returns the serious violations. */
async function listViolations(page: Page, controls: Locator[]) {
  const seriousViolations = [];
  for (const control of controls) {
    await expect(control).toBeEnabled();
    // The app has no frames, and legacy mode saves opening a second page for each run.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    seriousViolations.push(
      ...violations
        .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    );
    await control.click();
  }
  return seriousViolations;
}

test.beforeEach(async ({ page }) => {
  await openSeededApp(page, {
    students: [
      createStudent({ id: 'student', name: 'Ana' }),
      createStudent({ id: 'classmate', name: 'Ben' }),
    ],
    records: [0, 8, 9, 10].map((correct, index) => createDailyRecord(index + 1, correct)),
    goalsByStudentId: { student: [createGoal()] },
    settings: { rewardInterval: 3, recentGroups: [['student', 'classmate']] },
  });
});

test('has no serious violation in Students and Student Edit', async ({ page }) => {
  const names = ['Options for Ana', 'Delete', 'Cancel', 'Add student', 'Save', 'Back'];
  const controls = names.map((name) => getButton(page, name));

  expect(await listViolations(page, controls)).toEqual([]);
});

test('has no serious violation in Session Setup', async ({ page }) => {
  await openSetup(page, ['Ana', 'Ben']);
  const names = ['More options', /^Level 1,/, 'Cancel'];
  const controls = names.map((name) => getButton(page, name).first());

  expect(await listViolations(page, controls)).toEqual([]);
});

test('has no serious violation in a group’s trials and Summary', async ({ page }) => {
  await openSetup(page, ['Ana', 'Ben']);
  await getButton(page, 'Start session').click();
  const trialNames = ['Group', 'Continue', 'Ready', 'Show text', 'Skip', 'Stop'];
  const summaryNames = ['Review and save', /^Review 1 trial/, 'Save'];
  const controls = [...trialNames, ...summaryNames].map((name) => getButton(page, name));

  expect(await listViolations(page, controls)).toEqual([]);
});

test('has no serious violation in a reward game', async ({ page }) => {
  await openSetup(page, ['Ben']);
  await getButton(page, 'Start session').click();
  for (const trialNumber of [1, 2, 3]) {
    await page.getByText(`${trialNumber} of 10`).waitFor();
    await getYourTurnCue(page).waitFor();
    await getButton(page, 'Skip').click();
  }

  expect(await listViolations(page, [getButton(page, 'End game')])).toEqual([]);
});

test('has no serious violation in the reports and Goal Edit', async ({ page }) => {
  await openTab(page, 'Reports');
  const controls = [
    getButton(page, /Ana/),
    getButton(page, /^Date range/),
    page.getByRole('radio', { name: 'All time' }),
    getButton(page, 'Send progress report'),
    getButton(page, 'Close'),
    page.getByRole('tab', { name: 'Goals' }),
    getButton(page, /^Edit goal/),
    getButton(page, 'Save'),
    page.getByRole('tab', { name: 'Sessions' }),
    getButton(page, /Sep 1, 2026/),
    getButton(page, 'E-mail'),
  ];

  expect(await listViolations(page, controls)).toEqual([]);
});

test('has no serious violation in Settings and About', async ({ page }) => {
  await openTab(page, 'Settings');
  const names = ['Back up now', 'Save or share', 'Yes, it is saved', /^About Fennlo/, 'Back'];
  const controls = names.map((name) => getButton(page, name));

  expect(await listViolations(page, controls)).toEqual([]);
});
