import { expect, type Locator, type Page } from '@playwright/test';

const GAME_TIMEOUT_MS = 15_000;

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function readGameScore(page: Page) {
  return Number(await page.getByTestId('game-score').innerText());
}

/** Flicks the ball toward the hoop until a throw scores. Call it before any other throw. */
export async function scoreInBasketball(page: Page) {
  await expect(page.getByRole('img', { name: 'Basketball game' })).toBeVisible();
  const ball = await getCenter(page.getByTestId('ball-0'));

  await expect(async () => {
    const hoop = await getCenter(page.getByTestId('hoop'));
    await page.mouse.move(ball.x, ball.y);
    await page.mouse.down();
    await page.mouse.move((ball.x + hoop.x) / 2, (ball.y + hoop.y) / 2, { steps: 4 });
    await page.mouse.up();
    await expect.poll(() => readGameScore(page), { timeout: 2000 }).toBeGreaterThan(0);
  }).toPass({ timeout: GAME_TIMEOUT_MS });
}

/** Returns the center x of the lowest ball above `basketY`, or undefined when there is none. */
async function findFallingBallX(page: Page, basketY: number) {
  const boxes = await page
    .getByTestId(/^ball-/)
    .evaluateAll((balls) =>
      balls
        .filter((ball) => ball.checkVisibility({ opacityProperty: true }))
        .map((ball) => ball.getBoundingClientRect().toJSON()),
    );
  const box = boxes.find(({ bottom }) => bottom < basketY);
  return box && box.x + box.width / 2;
}

/** Drags the basket under the falling balls until it catches one. */
export async function scoreInCatch(page: Page) {
  await expect(page.getByRole('img', { name: 'Catch game' })).toBeVisible();
  const basket = page.getByTestId('basket');
  const start = await getCenter(basket);
  const startScore = await readGameScore(page);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();

  await expect(async () => {
    const ballX = (await findFallingBallX(page, start.y)) ?? start.x;
    await page.mouse.move(ballX, start.y, { steps: 4 });
    expect(await readGameScore(page)).toBeGreaterThan(startScore);
    // A ball can also fall into a basket that never moved.
    expect(Math.abs((await getCenter(basket)).x - ballX)).toBeLessThan(20);
  }).toPass({ timeout: GAME_TIMEOUT_MS, intervals: [100] });
  await page.mouse.up();
}
