import type { KeyValueStore } from '@/lib/services/key-value-store';

import { parseJson } from './parse-json';
import type { StorageKey } from './storage-keys';
import { createWriteBuffer, type WriteBuffer } from './write-buffer';

/**
 * iOS keeps a value of up to 1,024 characters in its manifest and a longer one in a file. When a
 * value shrinks past that limit, iOS deletes the file before it writes the manifest, so a kill in
 * between loses the value. Padding keeps every value in a file, which iOS replaces atomically.
 */
const MIN_VALUE_LENGTH = 1025;

export type ReadResult<Value> =
  | { status: 'valid'; value: Value }
  | { status: 'absent' | 'failed'; value?: undefined }
  | { status: 'invalid'; value?: undefined; json: unknown };

export type ValueStore = Omit<WriteBuffer, 'readText' | 'writeText'> & {
  /** Marks the key as unreadable when the result is `failed` or `invalid`, and clears the mark otherwise. */
  readValue<Value>(key: StorageKey<Value>): Promise<ReadResult<Value>>;
  /** Reads without marking the key, for a value that can be recreated. */
  peekValue<Value>(key: StorageKey<Value>): Promise<ReadResult<Value>>;
  /** Does nothing while the key is marked as unreadable, so that its value stays in place. */
  writeValue<Value>(key: StorageKey<Value>, value: Value): Promise<void>;
  removeValue(keyName: string): Promise<void>;
  /** Clears the key's mark, so that the next write replaces its value. */
  unblockWrites(keyName: string): void;
  listUnreadableKeyNames(): string[];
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
  const { readText, writeText, ...bufferMethods } = createWriteBuffer(keyValueStore);
  const unreadableKeyNames = new Set<string>();

  async function peekValue<Value>(key: StorageKey<Value>): Promise<ReadResult<Value>> {
    let text: string | null;
    try {
      text = await readText(key.name);
    } catch {
      return { status: 'failed' };
    }
    if (text === null) return { status: 'absent' };
    const json = parseJson(text);
    const parsed = key.schema.safeParse(json);
    return parsed.success ? { status: 'valid', value: parsed.data } : { status: 'invalid', json };
  }

  return {
    ...bufferMethods,
    peekValue,
    unblockWrites: (keyName) => unreadableKeyNames.delete(keyName),
    listUnreadableKeyNames: () => [...unreadableKeyNames],

    async readValue(key) {
      const result = await peekValue(key);
      if (isUnreadable(result)) unreadableKeyNames.add(key.name);
      else unreadableKeyNames.delete(key.name);
      return result;
    },

    async writeValue(key, value) {
      if (unreadableKeyNames.has(key.name)) return;
      await writeText(key.name, JSON.stringify(value).padEnd(MIN_VALUE_LENGTH));
    },

    async removeValue(keyName) {
      unreadableKeyNames.delete(keyName);
      await writeText(keyName, null);
    },
  };
}
