import { z } from 'zod/v3';

import type { KeyValueStore } from '@/lib/services/key-value-store';

import { parseJson } from './parse-json';

/** Must be idempotent, because a kill makes it run again on values that it already converted. */
type Migration = (keyValueStore: KeyValueStore) => Promise<void>;

/** The migration at index 0 converts version 1 to version 2, and so on. */
const MIGRATIONS: Migration[] = [];

const SCHEMA_VERSION_KEY_NAME = 'schema-version';
const FIRST_VERSION = 1;
const versionSchema = z.number().int().min(FIRST_VERSION);

export class NewerSchemaError extends Error {}

/** Brings the stored data to the current version, and stores the version after each step. */
export async function migrateSchema(
  keyValueStore: KeyValueStore,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const writeVersion = (version: number): Promise<void> =>
    keyValueStore.multiSet([[SCHEMA_VERSION_KEY_NAME, String(version)]]);

  const currentVersion = FIRST_VERSION + migrations.length;
  const versionText = await keyValueStore.getItem(SCHEMA_VERSION_KEY_NAME);
  if (versionText === null) return writeVersion(currentVersion);

  const storedVersion = versionSchema.parse(parseJson(versionText));
  if (storedVersion > currentVersion) {
    throw new NewerSchemaError(
      `The stored schema version ${storedVersion} is above the supported version ${currentVersion}.`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - FIRST_VERSION](keyValueStore);
    await writeVersion(version + 1);
  }
}
