import { DEFAULT_SETTINGS, type Settings } from '@/lib/domain/records/settings';

import { SETTINGS_KEY } from './storage-keys';
import type { ValueStore } from './value-store';

/** Returns the defaults for unreadable settings, which the store reports and leaves in place. */
export async function readSettings(store: ValueStore): Promise<Settings> {
  const { value: settings = DEFAULT_SETTINGS } = await store.readValue(SETTINGS_KEY);
  return settings;
}

export async function updateSettings(store: ValueStore, changes: Partial<Settings>): Promise<void> {
  await store.writeValue(SETTINGS_KEY, { ...(await readSettings(store)), ...changes });
}
