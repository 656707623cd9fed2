import times from 'lodash/times';

import { getHistoryKey, getSummariesKey } from '@/lib/storage/storage-keys';
import { createValueStore } from '@/lib/storage/value-store';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import { seedStorage } from '@/test/support/seed-storage';
import { CORRUPT_TEXT, createHistory, createPagedHistory } from '@/test/support/storage-factories';

const firstPageKey = getHistoryKey('sam', 0);

async function createSeededStore(records = createHistory('sam', 1)) {
  const keyValueStore = createFakeKeyValueStore();
  await seedStorage(keyValueStore, { records });
  return { keyValueStore, store: createValueStore(keyValueStore) };
}

describe('reading a key again', () => {
  it('reuses the validated value while the text is unchanged', async () => {
    const { store } = await createSeededStore();
    const result = await store.readValue(firstPageKey);
    expect(await store.readValue(firstPageKey)).toBe(result);
  });

  it("reuses a student's summaries after a classmate's were read", async () => {
    const { store } = await createSeededStore(['sam', 'mia'].flatMap((id) => createHistory(id, 1)));
    const result = await store.readValue(getSummariesKey('sam', 0));
    await store.readValue(getSummariesKey('mia', 0));
    expect(await store.readValue(getSummariesKey('sam', 0))).toBe(result);
  });

  it('returns the value that was written in between', async () => {
    const { store } = await createSeededStore();
    await store.readValue(firstPageKey);
    await store.writeValue(firstPageKey, []);
    expect((await store.readValue(firstPageKey)).value).toEqual([]);
  });

  it('reports a text that became corrupt in between', async () => {
    const { store, keyValueStore } = await createSeededStore();
    await store.readValue(firstPageKey);
    keyValueStore.values.set(firstPageKey.name, CORRUPT_TEXT);
    expect((await store.readValue(firstPageKey)).status).toBe('invalid');
  });
});

it('does not keep every page of a long history in memory', async () => {
  const pageCount = 5;
  const { store } = await createSeededStore(createPagedHistory('sam', pageCount));
  const result = await store.readValue(firstPageKey);
  for (const pageIndex of times(pageCount)) await store.readValue(getHistoryKey('sam', pageIndex));
  expect(await store.readValue(firstPageKey)).not.toBe(result);
});

it('does not keep a purged value in memory', async () => {
  const { store, keyValueStore } = await createSeededStore();
  const text = keyValueStore.values.get(firstPageKey.name);
  const result = await store.readValue(firstPageKey);
  await store.purgeKeys([firstPageKey.name]);
  keyValueStore.values.set(firstPageKey.name, text);
  expect(await store.readValue(firstPageKey)).not.toBe(result);
});
