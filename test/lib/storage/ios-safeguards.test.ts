import { readProgress, saveSessionRecords } from '@/lib/store/records/records-thunks';
import { retryWrites } from '@/lib/store/storage/storage-thunks';
import { createFakeIosKeyValueStore, createIosDisk } from '@/test/support/fake-ios-key-value-store';
import { createGoal } from '@/test/support/report-factories';
import { seedStorage } from '@/test/support/seed-storage';
import { launchStore, playSession, readCaseload } from '@/test/support/storage-actions';
import { createGroupSession, createNamedStudents } from '@/test/support/storage-factories';

const groupSession = createGroupSession(['sam']);
const goals = [createGoal()];

let disk: ReturnType<typeof createIosDisk>;

const launchIosStore = () => launchStore(createFakeIosKeyValueStore(disk));

beforeEach(async () => {
  disk = createIosDisk();
  await seedStorage(createFakeIosKeyValueStore(disk), {
    students: createNamedStudents('Sam'),
    goalsByStudentId: { sam: goals },
  });
});

describe('a Save whose files fit on the disk, but whose manifest does not', () => {
  async function saveWithoutManifest() {
    const app = await launchIosStore();
    await playSession(app, groupSession);
    disk.failsManifestWrites = true;
    await app.dispatch(saveSessionRecords(groupSession.records));
    await app.dispatch(retryWrites());
    return app;
  }

  it('is still reported as unsaved after a retry', async () => {
    const app = await saveWithoutManifest();
    expect(app.getFaults().hasUnsavedWrites).toBe(true);
  });

  it('can be recovered after a kill', async () => {
    await saveWithoutManifest();
    const storedSession = await (await launchIosStore()).storage.readActiveSession();
    expect(storedSession?.trialsByStudentId.sam).toEqual(groupSession.records[0].trials);
  });

  it('is stored once the manifest fits', async () => {
    const app = await saveWithoutManifest();
    disk.failsManifestWrites = false;
    await app.dispatch(retryWrites());
    expect((await readCaseload(await launchIosStore()))[0].records).toEqual(groupSession.records);
  });
});

describe('a value whose file could not be read once', () => {
  it('does not read as empty afterwards', async () => {
    const app = await launchIosStore();
    disk.failingReadKeys.add('progress:sam');
    await expect(app.dispatch(readProgress('sam'))).rejects.toThrow();
    await expect(app.dispatch(readProgress('sam'))).rejects.toThrow();
  });

  it('is not overwritten', async () => {
    const app = await launchIosStore();
    disk.failingReadKeys.add('progress:sam');
    await app.dispatch(saveSessionRecords(groupSession.records));
    expect(JSON.parse(disk.files.get('progress:sam')).goals).toEqual(goals);
  });

  it('does not make Save skip its student as deleted', async () => {
    disk.failingReadKeys.add('student:sam');
    const app = await launchIosStore();
    disk.failingReadKeys.clear();
    await app.dispatch(saveSessionRecords(groupSession.records));
    expect(await readCaseload(await launchIosStore())).toMatchObject([
      { records: groupSession.records },
    ]);
  });
});
