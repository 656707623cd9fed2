import { expect, type Page, test } from '@playwright/test';
import min from 'lodash/min';
import partition from 'lodash/partition';

import { SCENE_ITEMS } from '@/test/support/catalog-levels';
import { createStudent } from '@/test/support/factories';

import { getButton, openSetup } from './support/app-actions';
import { openSeededApp } from './support/seed-browser';

const MIN_ROW_HEIGHT = 48;
const SELECTABLE_ITEMS = SCENE_ITEMS.filter((item) => item.selectable);

/** A browser has no system bars, so each viewport is the screen less the height of a phone's. */
const PHONES = [
  { width: 360, height: 640, systemBarHeight: 24 + 24, minSize: 80, minSizeWithText: 56 },
  { width: 390, height: 844, systemBarHeight: 47 + 34, minSize: 120, minSizeWithText: 96 },
];

async function expectItemsOfAtLeast(page: Page, minSize: number) {
  await openSetup(page, ['Sam']);
  await getButton(page, 'Start session').click();
  const { width, height } = await page.getByTestId('scene').boundingBox();
  const [rows, cells] = partition(SELECTABLE_ITEMS, (item) => item.w > 0.9);

  expect(min(rows.map(({ h }) => h * height))).toBeGreaterThanOrEqual(MIN_ROW_HEIGHT);
  expect(min(cells.flatMap(({ w, h }) => [w * width, h * height]))).toBeGreaterThanOrEqual(minSize);
}

for (const { width, height, systemBarHeight, minSize, minSizeWithText } of PHONES) {
  test.describe(`at ${width}x${height}`, () => {
    test.use({ viewport: { width, height: height - systemBarHeight } });

    test(`every item in the catalog is at least ${minSize} dp`, async ({ page }) => {
      await openSeededApp(page, { students: [createStudent()] });
      await expectItemsOfAtLeast(page, minSize);
    });

    test(`every item is at least ${minSizeWithText} dp under a long text`, async ({ page }) => {
      await openSeededApp(page, {
        students: [
          createStudent({ lastCategoryId: 'conditional', currentLevels: { conditional: 15 } }),
        ],
        settings: { spokenDirections: false },
      });
      await expectItemsOfAtLeast(page, minSizeWithText);
    });
  });
}
