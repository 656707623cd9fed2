import { createBackupFile } from '@/lib/store/backup/backup-thunks';
import { createBackupText, IDLE_MONITOR, previewBackup } from '@/test/support/backup-actions';
import { launchSeededStore, launchStore, type StoreApp } from '@/test/support/storage-actions';
import { CORRUPT_TEXT, createHistory, createNamedStudents } from '@/test/support/storage-factories';

const KEY_NAMES = ['settings', 'student:sam', 'progress:sam', 'history:sam:0'];

let app: StoreApp;

beforeEach(async () => {
  const records = createHistory('sam', 2, { trialCount: 3 });
  app = await launchSeededStore({ students: createNamedStudents('Sam'), records });
});

it('counts what it wrote', async () => {
  expect(await app.dispatch(createBackupFile(IDLE_MONITOR))).toMatchObject({
    studentCount: 1,
    sessionCount: 2,
    trialCount: 6,
    unreadableKeyNames: [],
  });
});

it.each(KEY_NAMES)('reports that it left out an invalid %s', async (keyName) => {
  app.keyValueStore.values.set(keyName, CORRUPT_TEXT);
  const { unreadableKeyNames } = await app.dispatch(createBackupFile(IDLE_MONITOR));
  expect(unreadableKeyNames).toEqual([keyName]);
});

it.each(KEY_NAMES)('reports that it left out a %s whose read failed', async (keyName) => {
  app.keyValueStore.failingReadKeys.add(keyName);
  const { unreadableKeyNames } = await app.dispatch(createBackupFile(IDLE_MONITOR));
  expect(unreadableKeyNames).toEqual([keyName]);
});

it.each(['student:sam', 'history:sam:0'])('reports that %s is missing', async (keyName) => {
  app.keyValueStore.values.delete(keyName);
  const { unreadableKeyNames } = await app.dispatch(createBackupFile(IDLE_MONITOR));
  expect(unreadableKeyNames).toEqual([keyName]);
});

it('records in the file that it is incomplete', async () => {
  app.keyValueStore.values.set('history:sam:0', CORRUPT_TEXT);
  const preview = await previewBackup(await launchStore(), await createBackupText(app));
  expect(preview.unreadableCount).toBe(1);
});

it('includes the sessions of a student whose profile is corrupt', async () => {
  app.keyValueStore.values.set('student:sam', CORRUPT_TEXT);
  const preview = await previewBackup(await launchStore(), await createBackupText(app));
  expect(preview).toMatchObject({ studentNames: ['Unnamed student'], sessionCount: 2 });
});

describe.each([
  ['a name that the student form refuses', 'student:sam', '"name":"Sam"', '"name":" "'],
  ['a session of another student', 'history:sam:0', '"studentId":"sam"', '"studentId":"ben"'],
])('with %s', (_description, keyName, text, replacement) => {
  beforeEach(() => {
    const { values } = app.keyValueStore;
    values.set(keyName, values.get(keyName).replaceAll(text, replacement));
  });

  it('reports that it left the record out', async () => {
    const { unreadableKeyNames } = await app.dispatch(createBackupFile(IDLE_MONITOR));
    expect(unreadableKeyNames).toEqual([keyName]);
  });

  it('writes a file that can be restored', async () => {
    const preview = await previewBackup(await launchStore(), await createBackupText(app));
    expect(preview.studentNames).toHaveLength(1);
  });
});

it('names a full disk as the cause when the partial file cannot be deleted', async () => {
  app.services.fileStore.isDiskFull = true;
  jest.spyOn(app.services.fileStore, 'deleteFile').mockRejectedValue(new Error('EBUSY'));
  const backup = app.dispatch(createBackupFile(IDLE_MONITOR));
  await expect(backup).rejects.toMatchObject({ code: 'writeFailed' });
});

it('leaves no partial file when the disk fills up', async () => {
  jest.spyOn(app.services.fileStore, 'appendText').mockRejectedValue(new Error('ENOSPC'));
  const backup = app.dispatch(createBackupFile(IDLE_MONITOR));
  await expect(backup).rejects.toMatchObject({ code: 'writeFailed' });
  expect(app.services.fileStore.files.size).toBe(0);
});

it('fails when the system empties the cache partway', async () => {
  const monitor = { ...IDLE_MONITOR, onProgress: () => app.services.fileStore.files.clear() };
  const backup = app.dispatch(createBackupFile(monitor));
  await expect(backup).rejects.toMatchObject({ code: 'writeFailed' });
});
