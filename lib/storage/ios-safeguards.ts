import union from 'lodash/union';

import type { KeyValueStore } from '@/lib/services/key-value-store';

const MIN_FILE_VALUE_LENGTH = 1025;
/** A short value makes iOS write the manifest. */
const MANIFEST_WRITE_ENTRY: [string, string] = ['manifest-write', ''];

/**
 * AsyncStorage on iOS lists every key in a manifest. A value of up to 1,024 characters is kept in
 * the manifest, and a longer one in its own file. This loses data in three ways:
 *
 * - When a value shrinks past that limit, its file is deleted before the manifest is written.
 *   Padding keeps every value in a file, which is replaced atomically.
 * - After a failed manifest write, a retry succeeds without writing the manifest, so a new key is
 *   gone at the next launch. A write that follows a failure therefore forces a manifest write.
 * - A key whose file cannot be read is absent from then on. It keeps failing here instead, so that
 *   it is neither taken as empty nor overwritten.
 */
export function addIosSafeguards(keyValueStore: KeyValueStore): KeyValueStore {
  const droppedKeys = new Set<string>();
  let isManifestSaved = true;

  function handleWriteError(error: unknown): never {
    isManifestSaved = false;
    throw error;
  }

  return {
    getAllKeys: async () => union(await keyValueStore.getAllKeys(), [...droppedKeys]),

    async getItem(key) {
      if (droppedKeys.has(key)) throw new Error(`An earlier read of key "${key}" failed.`);
      return keyValueStore.getItem(key).catch((error: Error & { key?: string }) => {
        // Only an error in reading a value's file names that value's key.
        if (error.key === key) droppedKeys.add(key);
        throw error;
      });
    },

    async multiSet(entries) {
      const paddedEntries = entries.map(([key, text]): [string, string] => [
        key,
        text.padEnd(MIN_FILE_VALUE_LENGTH),
      ]);
      if (!isManifestSaved) paddedEntries.push(MANIFEST_WRITE_ENTRY);
      await keyValueStore.multiSet(paddedEntries).catch(handleWriteError);
      isManifestSaved = true;
      for (const [key] of entries) droppedKeys.delete(key);
    },

    async multiRemove(keys) {
      await keyValueStore.multiRemove(keys).catch(handleWriteError);
      for (const key of keys) droppedKeys.delete(key);
    },
  };
}
