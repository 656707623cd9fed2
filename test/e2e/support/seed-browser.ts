import type { Page } from '@playwright/test';

import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import { seedStorage, type StorageSeed } from '@/test/support/seed-storage';

/** Opens the app on a device that holds `seed`. A reload keeps what the app has stored since. */
export async function openSeededApp(page: Page, seed: StorageSeed) {
  const keyValueStore = createFakeKeyValueStore();
  await seedStorage(keyValueStore, seed);
  await page.addInitScript(
    (entries) => {
      if (localStorage.length > 0) return;
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...keyValueStore.values],
  );
  await page.goto('/');
}
