import type { KeyValueStore } from '@/lib/services/key-value-store';

export type RecordStorage = KeyValueStore;

export function createRecordStorage(keyValueStore: KeyValueStore): RecordStorage {
  return keyValueStore;
}
