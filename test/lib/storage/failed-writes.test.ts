import { saveSessionRecords } from '@/lib/store/records/records-thunks';
import { updateSettings } from '@/lib/store/settings/settings-thunks';
import { retryWrites } from '@/lib/store/storage/storage-thunks';
import { createBackupText } from '@/test/support/backup-actions';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import {
  launchSeededStore,
  launchStore,
  playSession,
  readCaseload,
  type StoreApp,
} from '@/test/support/storage-actions';
import { createGroupSession, createNamedStudents } from '@/test/support/storage-factories';

describe('a Save on a full device', () => {
  const groupSession = createGroupSession(['sam'], 10);
  let app: StoreApp;

  async function readRecordsAfterRelaunch() {
    const [sam] = await readCaseload(await launchStore(app.keyValueStore));
    return sam.records;
  }

  beforeEach(async () => {
    app = await launchSeededStore({ students: createNamedStudents('Sam') });
    await playSession(app, groupSession);
    // A marker fits and a removal succeeds, but a history page does not fit.
    app.keyValueStore.maxDatabaseBytes = app.keyValueStore.getDatabaseBytes() + 2000;
    await app.dispatch(saveSessionRecords(groupSession.records));
    app.keyValueStore.maxDatabaseBytes = Infinity;
  });

  it('is reported', () => {
    expect(app.getFaults().hasUnsavedWrites).toBe(true);
  });

  it('is visible to reports', async () => {
    expect((await readCaseload(app))[0].records).toEqual(groupSession.records);
  });

  it('is included in a backup', async () => {
    expect(await createBackupText(app)).toContain(groupSession.activeSession.session.id);
  });

  it('keeps the active trials on the device', async () => {
    const relaunch = await launchStore(createFakeKeyValueStore(app.keyValueStore.values));
    const { trialsByStudentId } = await relaunch.storage.readActiveSession();
    expect(trialsByStudentId.sam).toEqual(groupSession.records[0].trials);
  });

  it('is stored by a retry', async () => {
    await app.dispatch(retryWrites());
    expect(await readRecordsAfterRelaunch()).toEqual(groupSession.records);
  });

  it('is stored by the next write', async () => {
    await app.dispatch(updateSettings({ noiseLevel: 10 }));
    expect(await readRecordsAfterRelaunch()).toEqual(groupSession.records);
  });

  it('is no longer reported after a retry', async () => {
    await app.dispatch(retryWrites());
    expect(app.getFaults().hasUnsavedWrites).toBe(false);
  });
});
