import type { KeyValueStore } from '@/lib/services/key-value-store';

import { IOS_MAX_INLINE_LENGTH } from './fake-ios-key-value-store';

/** Android stores a larger row, but cannot read it back. */
const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;
export const ANDROID_MAX_DATABASE_BYTES = 512 * 1024 * 1024;

const isInline = (value: string) => value.length <= IOS_MAX_INLINE_LENGTH;

/** An in-memory AsyncStorage with Android's size limits and iOS's non-atomic writes. */
export function createFakeKeyValueStore(initialEntries: Iterable<[string, string]> = []) {
  const values = new Map<string, string>();
  const rowByteCounts = new Map<string, number>();
  let databaseBytes = 0;
  let killSnapshots: Map<string, string>[] | null = null;

  function deleteRow(key: string) {
    databaseBytes -= rowByteCounts.get(key) ?? 0;
    rowByteCounts.delete(key);
    values.delete(key);
    killSnapshots?.push(new Map(values));
  }

  function setRow(key: string, value: string) {
    const rowBytes = Buffer.byteLength(key) + Buffer.byteLength(value);
    const nextDatabaseBytes = databaseBytes + rowBytes - (rowByteCounts.get(key) ?? 0);
    if (nextDatabaseBytes > fake.maxDatabaseBytes) throw new Error('database or disk is full');
    databaseBytes = nextDatabaseBytes;
    rowByteCounts.set(key, rowBytes);
    values.set(key, value);
    killSnapshots?.push(new Map(values));
  }

  const keyValueStore: KeyValueStore = {
    async getItem(key) {
      if (fake.failsReads || fake.failingReadKeys.has(key)) throw new Error('disk I/O error');
      if ((rowByteCounts.get(key) ?? 0) > ANDROID_MAX_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return values.get(key) ?? null;
    },
    async getAllKeys() {
      if (fake.failsReads) throw new Error('disk I/O error');
      return [...values.keys()];
    },
    async multiSet(entries) {
      if (fake.failsWrites) throw new Error('database or disk is full');
      for (const [key, value] of entries) {
        // iOS deletes a value's file before it writes the shorter value to the manifest.
        if (isInline(value) && !isInline(values.get(key) ?? '')) deleteRow(key);
        setRow(key, value);
      }
    },
    async multiRemove(keys) {
      if (fake.failsWrites) throw new Error('database or disk is full');
      keys.forEach(deleteRow);
    },
  };

  const fake = {
    ...keyValueStore,
    values,
    failsWrites: false,
    failsReads: false,
    failingReadKeys: new Set<string>(),
    maxDatabaseBytes: ANDROID_MAX_DATABASE_BYTES,
    getDatabaseBytes: () => databaseBytes,

    getIosManifestBytes() {
      const entries = [...values].map(([key, value]) => [key, isInline(value) ? value : null]);
      return Buffer.byteLength(JSON.stringify(Object.fromEntries(entries)));
    },

    /** Returns the contents that a kill would leave after each key that `action` writes or removes. */
    async recordKillSnapshots(action: () => Promise<unknown>) {
      const snapshots: Map<string, string>[] = [];
      killSnapshots = snapshots;
      await action();
      killSnapshots = null;
      return snapshots;
    },
  };

  for (const [key, value] of initialEntries) setRow(key, value);
  return fake;
}
