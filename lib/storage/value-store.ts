import type { KeyValueStore } from '@/lib/services/key-value-store';

import { addIosSafeguards } from './ios-safeguards';
import type { StorageKey } from './storage-keys';
import { createValueParser, type ParseResult } from './value-parser';
import { createWriteBuffer, type WriteBuffer } from './write-buffer';

type ReadResult<Value> = ParseResult<Value> | { status: 'absent' | 'failed'; value?: undefined };

export type ValueStore = Omit<WriteBuffer, 'readText' | 'writeText'> & {
  /** Marks the key as unreadable when the result is `failed` or `invalid`, and clears the mark otherwise. */
  readValue<Value>(key: StorageKey<Value>): Promise<ReadResult<Value>>;
  /** Reads without marking the key, for a value that can be recreated. */
  peekValue<Value>(key: StorageKey<Value>): Promise<ReadResult<Value>>;
  /** Does nothing while the key is marked as unreadable, so that its value stays in place. */
  writeValue<Value>(key: StorageKey<Value>, value: Value): Promise<void>;
  /** Writes even while the key is marked as unreadable, and clears the mark. */
  overwriteValue<Value>(key: StorageKey<Value>, value: Value): Promise<void>;
  removeValue(keyName: string): Promise<void>;
  listUnreadableKeyNames(): string[];
  /** Lists the unreadable keys whose values may be intact, so that a later read may succeed. */
  listFailedKeyNames(): string[];
};

export function isUnreadable({ status }: ReadResult<unknown>): boolean {
  return status === 'failed' || status === 'invalid';
}

/** Returns null for an absent key, and rejects for an unreadable one. */
export async function readValueOrThrow<Value>(
  store: ValueStore,
  key: StorageKey<Value>,
): Promise<Value | null> {
  const result = await store.readValue(key);
  if (isUnreadable(result)) throw new Error(`Cannot read key "${key.name}": ${result.status}.`);
  return result.value ?? null;
}

/** Stores JSON values, and validates each against its key's schema when it is read. */
export function createValueStore(keyValueStore: KeyValueStore): ValueStore {
  const writeBuffer = createWriteBuffer(addIosSafeguards(keyValueStore));
  const { readText, writeText, ...bufferMethods } = writeBuffer;
  let parseValue = createValueParser();
  const unreadableStatuses = new Map<string, ReadResult<unknown>['status']>();
  const listUnreadableKeyNames = (): string[] => [...unreadableStatuses.keys()];

  async function peekValue<Value>(key: StorageKey<Value>): Promise<ReadResult<Value>> {
    let text: string | null;
    try {
      text = await readText(key.name);
    } catch {
      return { status: 'failed' };
    }
    return text === null ? { status: 'absent' } : parseValue(key, text);
  }

  return {
    ...bufferMethods,
    peekValue,
    listUnreadableKeyNames,
    listFailedKeyNames: () =>
      listUnreadableKeyNames().filter((keyName) => unreadableStatuses.get(keyName) === 'failed'),

    async readValue(key) {
      const result = await peekValue(key);
      if (isUnreadable(result)) unreadableStatuses.set(key.name, result.status);
      else unreadableStatuses.delete(key.name);
      return result;
    },

    async writeValue(key, value) {
      if (!unreadableStatuses.has(key.name)) await writeText(key.name, JSON.stringify(value));
    },

    async overwriteValue(key, value) {
      unreadableStatuses.delete(key.name);
      await writeText(key.name, JSON.stringify(value));
    },

    async removeValue(keyName) {
      unreadableStatuses.delete(keyName);
      await writeText(keyName, null);
    },

    async purgeKeys(keyNames) {
      for (const keyName of keyNames) unreadableStatuses.delete(keyName);
      // The parser's cache would keep the purged values in memory.
      parseValue = createValueParser();
      await writeBuffer.purgeKeys(keyNames);
    },
  };
}
