import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './test/e2e/support/browser';
import { APP_URL } from './test/e2e/support/servers';
import { TIME_ZONE } from './test/support/test-time';

// The factories build local dates, so Node needs the same time zone as the page.
process.env.TZ = TIME_ZONE;

const runningAppUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'test/e2e',
  // A session plays real clips in real time.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  globalSetup: runningAppUrl ? undefined : './test/e2e/support/global-setup.ts',
  use: {
    ...PHONE_OPTIONS,
    baseURL: runningAppUrl ?? APP_URL,
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
