/** Each game is played on a paused clock, so its outcome does not depend on the machine's speed. */
import { expect, type Locator, type Page } from '@playwright/test';

import { GAME_DURATION_MS } from '@/lib/domain/games/game-clock';

import { pauseClock } from './clock';

const STEP_MS = 200;
const THROW_DURATION_MS = 2000;
const DRAG_DURATION_MS = 6000;

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits for the game named `name`, and stops its clock. */
export async function pauseGame(page: Page, name: string) {
  await page.getByRole('img', { name }).waitFor();
  await pauseClock(page);
  // The sprites are positioned in the first frames.
  await page.clock.runFor(STEP_MS);
}

/** Lets the rest of a paused game's time elapse at once, and restarts the clock. */
export async function finishGame(page: Page) {
  await page.clock.fastForward(GAME_DURATION_MS);
  await page.clock.resume();
}

/** Flicks the first ball toward the hoop, and lets it land. */
export async function throwBall(page: Page) {
  const ball = await getCenter(page.getByTestId('ball-0'));
  const hoop = await getCenter(page.getByTestId('hoop'));
  await page.mouse.move(ball.x, ball.y);
  await page.mouse.down();
  await page.mouse.move((ball.x + hoop.x) / 2, (ball.y + hoop.y) / 2, { steps: 4 });
  await page.mouse.up();
  await page.clock.runFor(THROW_DURATION_MS);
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

/** Drags the basket aside, and then keeps it under the falling balls. */
export async function dragBasket(page: Page) {
  const basket = page.getByTestId('basket');
  const start = await getCenter(basket);
  async function dragTo(x: number) {
    await page.mouse.move(x, start.y);
    await page.clock.runFor(STEP_MS);
  }

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await dragTo(start.x - 100);
  // A ball can also fall into a basket that never moved.
  expect((await getCenter(basket)).x).toBeLessThan(start.x - 80);

  for (let elapsedMs = 0; elapsedMs < DRAG_DURATION_MS; elapsedMs += STEP_MS) {
    await dragTo((await findFallingBallX(page, start.y)) ?? start.x);
  }
  await page.mouse.up();
}
