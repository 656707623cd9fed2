import findLast from 'lodash/findLast';
import remove from 'lodash/remove';

import type { KeyValueStore } from '@/lib/services/key-value-store';

/** A null `text` removes the key. */
type PendingWrite = { keyName: string; text: string | null };

export type WriteBuffer = {
  readText(keyName: string): Promise<string | null>;
  listKeyNames(): Promise<string[]>;
  /** Never rejects. A null `text` removes the key. */
  writeText(keyName: string, text: string | null): Promise<void>;
  /** Removes the keys ahead of the pending writes, which may be waiting for the space. */
  purgeKeys(keyNames: string[]): Promise<void>;
  flushWrites(): Promise<void>;
  hasUnsavedWrites(): boolean;
};

/**
 * Keeps a failed write, and every write after it, in memory, where reads see them. Writes reach the
 * device one key at a time and in order, so it always holds a state that a kill could have left.
 * The caller must await each write before it starts the next.
 */
export function createWriteBuffer(keyValueStore: KeyValueStore): WriteBuffer {
  const pendingWrites: PendingWrite[] = [];

  async function flushWrites(): Promise<void> {
    try {
      while (pendingWrites.length > 0) {
        const { keyName, text } = pendingWrites[0];
        if (text === null) await keyValueStore.multiRemove([keyName]);
        else await keyValueStore.multiSet([[keyName, text]]);
        pendingWrites.shift();
      }
    } catch {
      // The write stays pending, which hasUnsavedWrites reports.
    }
  }

  return {
    flushWrites,
    hasUnsavedWrites: () => pendingWrites.length > 0,

    async readText(keyName) {
      const pendingWrite = findLast(pendingWrites, (write) => write.keyName === keyName);
      return pendingWrite ? pendingWrite.text : keyValueStore.getItem(keyName);
    },

    async listKeyNames() {
      const pendingTexts = new Map(pendingWrites.map(({ keyName, text }) => [keyName, text]));
      const storedNames = await keyValueStore.getAllKeys();
      return [
        ...storedNames.filter((name) => !pendingTexts.has(name)),
        ...[...pendingTexts.keys()].filter((name) => pendingTexts.get(name) !== null),
      ];
    },

    async writeText(keyName, text) {
      if (pendingWrites.at(-1)?.keyName === keyName) pendingWrites.pop();
      pendingWrites.push({ keyName, text });
      await flushWrites();
    },

    async purgeKeys(keyNames) {
      remove(pendingWrites, (write) => keyNames.includes(write.keyName));
      await keyValueStore.multiRemove(keyNames).catch(() => {
        pendingWrites.push(...keyNames.map((keyName) => ({ keyName, text: null })));
      });
      await flushWrites();
    },
  };
}
