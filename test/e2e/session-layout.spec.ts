import { expect, type Page } from '@playwright/test';

import { getScene } from '@/data/catalog';
import type { Exercise } from '@/lib/domain/catalog/exercise';
import { EXERCISES, listViolations } from '@/test/support/catalog-levels';
import { createStudent } from '@/test/support/factories';
import { getAnswerKey } from '@/test/support/stored-session';

import { getButton, openSetup } from './support/app-actions';
import { test } from './support/fixtures';
import { openSeededApp } from './support/seed-browser';
import { hearDirection, readStoredSession } from './support/session-actions';

const MIN_ROW_HEIGHT = 48;

/** A browser has no system bars, so each viewport is the screen less the height of a phone's. */
const PHONES = [
  { width: 360, height: 640, systemBarHeight: 24 + 24, minSize: 80, minSizeWithText: 56 },
  { width: 390, height: 844, systemBarHeight: 47 + 34, minSize: 120, minSizeWithText: 96 },
];

async function startSession(page: Page, { spokenDirections }) {
  await openSeededApp(page, { students: [createStudent()], settings: { spokenDirections } });
  await openSetup(page, ['Sam']);
  await getButton(page, 'Start session').click();
  await hearDirection(page);
}

/** Shows each direction of the catalog in turn, since the number of its lines sets the scene's height. */
async function measureSceneByText(page: Page) {
  const { exercise } = getAnswerKey(await readStoredSession(page));
  const texts = EXERCISES.map(({ text }) => text);
  return page.getByText(exercise.text, { exact: true }).evaluate((textElement, allTexts) => {
    const sceneElement = document.querySelector('[data-testid=scene]');
    const entries = allTexts.map((text) => {
      textElement.textContent = text;
      return [text, sceneElement.getBoundingClientRect().toJSON()];
    });
    return Object.fromEntries(entries);
  }, texts);
}

function meetsMinSize(exercise: Exercise, { width, height }, minSize: number) {
  const selectableItems = getScene(exercise).items.filter((item) => item.selectable);
  return selectableItems.every(({ w, h }) => {
    const isRow = w > 0.9;
    return isRow ? h * height >= MIN_ROW_HEIGHT : Math.min(w * width, h * height) >= minSize;
  });
}

for (const { width, height, systemBarHeight, minSize, minSizeWithText } of PHONES) {
  test.describe(`at ${width}x${height}`, () => {
    test.use({ viewport: { width, height: height - systemBarHeight } });

    test(`every item in the catalog is at least ${minSize} dp`, async ({ page }) => {
      await startSession(page, { spokenDirections: true });

      const sceneSize = await page.getByTestId('scene').boundingBox();

      expect(
        listViolations(EXERCISES, (exercise) => meetsMinSize(exercise, sceneSize, minSize)),
      ).toEqual([]);
    });

    test(`every item is at least ${minSizeWithText} dp under its text`, async ({ page }) => {
      await startSession(page, { spokenDirections: false });

      const sceneSizeByText = await measureSceneByText(page);

      expect(
        listViolations(EXERCISES, (exercise) =>
          meetsMinSize(exercise, sceneSizeByText[exercise.text], minSizeWithText),
        ),
      ).toEqual([]);
    });
  });
}
