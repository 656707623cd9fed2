/** iOS drops a key whose file is missing or unreadable, so a value can be absent as well as invalid. */
import { createBackupFile } from '@/lib/store/backup/backup-thunks';
import { readSummaries, saveSessionRecords } from '@/lib/store/records/records-thunks';
import { addStudent } from '@/lib/store/students/students-thunks';
import { IDLE_MONITOR } from '@/test/support/backup-actions';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import { launchSeededStore, launchStore, readCaseload } from '@/test/support/storage-actions';
import {
  createGroupSession,
  createNamedStudents,
  createPagedHistory,
} from '@/test/support/storage-factories';

const seed = { students: createNamedStudents('Sam'), records: createPagedHistory('sam', 2) };

async function launchWithoutKeys(...keyNames: string[]) {
  const { keyValueStore } = await launchSeededStore(seed);
  await keyValueStore.multiRemove(keyNames);
  return launchStore(keyValueStore);
}

it('lists the sessions of a student whose profile is missing under a placeholder', async () => {
  const app = await launchWithoutKeys('student:sam');
  expect(await readCaseload(app)).toMatchObject([
    { student: { name: 'Unnamed student' }, records: seed.records },
  ]);
});

it('lists no placeholder after a kill while a student is added', async () => {
  const app = await launchStore();
  const [firstSnapshot] = await app.keyValueStore.recordKillSnapshots(() =>
    app.dispatch(addStudent({ name: 'Sam', birthYear: null, notes: '' })),
  );
  expect(await readCaseload(await launchStore(createFakeKeyValueStore(firstSnapshot)))).toEqual([]);
});

it('rebuilds missing summaries when the first history page is missing too', async () => {
  const app = await launchWithoutKeys('summaries:sam:0', 'history:sam:0');
  expect(await app.dispatch(readSummaries('sam'))).toHaveLength(2);
});

it('reports a backup as incomplete after a later session reuses the key of a missing page', async () => {
  const app = await launchWithoutKeys('history:sam:0', 'history:sam:1');
  await app.dispatch(saveSessionRecords(createGroupSession(['sam']).records));
  const { unreadableKeyNames } = await app.dispatch(createBackupFile(IDLE_MONITOR));
  expect(unreadableKeyNames).toContain('history:sam:0');
});
