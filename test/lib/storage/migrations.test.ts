import { migrateSchema, NewerSchemaError } from '@/lib/storage/migrations';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';

function createStoreAtVersion(versionText: string) {
  return createFakeKeyValueStore([['schema-version', versionText]]);
}

function createAppendingMigration(suffix: string) {
  return async (keyValueStore) => {
    const text = (await keyValueStore.getItem('steps')) ?? '';
    await keyValueStore.multiSet([['steps', text + suffix]]);
  };
}

const migrations = ['a', 'b', 'c'].map(createAppendingMigration);

it('stores version 1 on a new device', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await migrateSchema(keyValueStore);
  expect(Object.fromEntries(keyValueStore.values)).toEqual({ 'schema-version': '1' });
});

it('runs the steps after the stored version, in order', async () => {
  const keyValueStore = createStoreAtVersion('2');
  await migrateSchema(keyValueStore, migrations);
  expect(Object.fromEntries(keyValueStore.values)).toEqual({ 'schema-version': '4', steps: 'bc' });
});

it('continues from the step that failed', async () => {
  const keyValueStore = createStoreAtVersion('1');
  const failingMigration = () => Promise.reject(new Error('killed'));
  await expect(migrateSchema(keyValueStore, [migrations[0], failingMigration])).rejects.toThrow();
  await migrateSchema(keyValueStore, migrations);
  expect(keyValueStore.values.get('steps')).toBe('abc');
});

it('refuses a newer version', async () => {
  await expect(migrateSchema(createStoreAtVersion('2'))).rejects.toThrow(NewerSchemaError);
});

it.each(['', '0', '1.5', 'one'])('refuses the invalid version "%s"', async (versionText) => {
  await expect(migrateSchema(createStoreAtVersion(versionText))).rejects.toThrow();
});
