/** In each test a read fails temporarily, although the stored value is intact. */
import { deleteSessionRecord, saveSessionRecords } from '@/lib/store/records/records-thunks';
import { deleteStudent } from '@/lib/store/students/students-thunks';
import { createBackupText, restoreFromBackup } from '@/test/support/backup-actions';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import {
  dumpStorage,
  launchSeededStore,
  launchStore,
  playSession,
  readCaseload,
} from '@/test/support/storage-actions';
import {
  createGroupSession,
  createHistory,
  createNamedStudents,
} from '@/test/support/storage-factories';

const seed = {
  students: createNamedStudents('Mia', 'Sam'),
  settings: { recentGroups: [['mia', 'sam']] },
  records: createHistory('sam', 2),
};

async function runWithFailingRead(keyValueStore, keyName: string, action) {
  keyValueStore.failingReadKeys.add(keyName);
  const result = await action();
  keyValueStore.failingReadKeys.clear();
  return result;
}

it.each(['settings', 'active-session'])(
  'finishes a deletion that could not read %s at the next launch',
  async (keyName) => {
    const app = await launchSeededStore(seed);
    await playSession(app, createGroupSession(['mia', 'sam']));
    await runWithFailingRead(app.keyValueStore, keyName, () => app.dispatch(deleteStudent('sam')));
    await launchStore(app.keyValueStore);
    expect(dumpStorage(app.keyValueStore)).not.toMatch(/sam/i);
  },
);

it('keeps a student who is restored before their deletion has finished', async () => {
  const app = await launchSeededStore(seed);
  const expectedCaseload = await readCaseload(app);
  const backupText = await createBackupText(app);
  await runWithFailingRead(app.keyValueStore, 'settings', () => app.dispatch(deleteStudent('sam')));
  await restoreFromBackup(app, backupText);
  expect(await readCaseload(await launchStore(app.keyValueStore))).toEqual(expectedCaseload);
});

it('deletes both copies of a session that was restored while its page was unreadable', async () => {
  const app = await launchSeededStore(seed);
  const backupText = await createBackupText(app);
  await runWithFailingRead(app.keyValueStore, 'history:sam:0', () =>
    restoreFromBackup(app, backupText),
  );
  const sessionId = seed.records[0].session.id;
  await app.dispatch(deleteSessionRecord('sam', sessionId));
  expect(dumpStorage(app.keyValueStore)).not.toContain(`"${sessionId}"`);
});

it('stores one copy of a half-saved session whose page was unreadable at launch', async () => {
  const app = await launchSeededStore(seed);
  const { records } = createGroupSession(['sam']);
  const snapshots = await app.keyValueStore.recordKillSnapshots(() =>
    app.dispatch(saveSessionRecords(records)),
  );
  const keyValueStore = createFakeKeyValueStore(
    snapshots.find((values) => values.get('history:sam:0').includes(records[0].session.id)),
  );
  const relaunch = await runWithFailingRead(keyValueStore, 'history:sam:0', () =>
    launchStore(keyValueStore),
  );
  await relaunch.dispatch(saveSessionRecords(records));
  expect(JSON.parse(keyValueStore.values.get('history:sam:0'))).toHaveLength(3);
});
