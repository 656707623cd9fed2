import type { Page } from '@playwright/test';

/** Stops the page's timers and frames at the current time. `page.clock.resume` restarts them. */
export async function pauseClock(page: Page) {
  const timeMs = await page.evaluate(() => Date.now());
  // `pauseAt` throws for a past time and skips ahead to a future one, so the time is fixed first.
  await page.clock.setFixedTime(timeMs);
  await page.clock.pauseAt(timeMs);
  await page.clock.setSystemTime(timeMs);
}
