import { loadSampleCaseload } from '@/dev/sample-data/load-sample-caseload';
import { createStudent } from '@/test/support/factories';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import { launchSeededStore, launchStore, readCaseload } from '@/test/support/storage-actions';

it('loads a caseload that the app can read', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await loadSampleCaseload(keyValueStore, 'small');
  const caseload = await readCaseload(await launchStore(keyValueStore));
  const trialCounts = caseload.map(({ records }) => records.flatMap(({ trials }) => trials).length);
  expect(trialCounts).toEqual(Array(8).fill(300));
});

it('leaves a device that has records unchanged', async () => {
  const { keyValueStore } = await launchSeededStore({ students: [createStudent()] });
  const initialValues = new Map(keyValueStore.values);
  await loadSampleCaseload(keyValueStore, 'small');
  expect(keyValueStore.values).toEqual(initialValues);
});

it('names the valid sizes for an unknown one', async () => {
  const loading = loadSampleCaseload(createFakeKeyValueStore(), 'huge');
  await expect(loading).rejects.toThrow('small, year, decade');
});
