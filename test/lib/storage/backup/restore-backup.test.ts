import { restoreBackup } from '@/lib/store/backup/backup-thunks';
import { saveGoals, saveSessionRecords } from '@/lib/store/records/records-thunks';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { updateSettings } from '@/lib/store/settings/settings-thunks';
import { selectStudents } from '@/lib/store/students/students-slice';
import { deleteStudent, editStudent } from '@/lib/store/students/students-thunks';
import {
  createBackupText,
  pickBackupFile,
  previewBackup,
  restoreFromBackup,
} from '@/test/support/backup-actions';
import { createGoal } from '@/test/support/report-factories';
import {
  launchSeededStore,
  launchStore,
  readCaseload,
  type StoreApp,
} from '@/test/support/storage-actions';
import {
  CORRUPT_TEXT,
  createGroupSession,
  createHistory,
  createNamedStudents,
  createPagedHistory,
} from '@/test/support/storage-factories';

const seed = {
  students: createNamedStudents('Mia', 'Sam'),
  settings: { noiseLevel: 40, downloadedAudio: true, contentVersion: 'v7' },
  records: [...createHistory('mia', 2, { trialCount: 3 }), ...createPagedHistory('sam', 5)],
  goalsByStudentId: { mia: [createGoal()] },
};

let source: StoreApp;
let newDevice: StoreApp;
let backupText: string;

beforeEach(async () => {
  source = await launchSeededStore(seed);
  newDevice = await launchStore();
  backupText = await createBackupText(source);
});

describe('the preview', () => {
  it('counts everything on a new device', async () => {
    expect(await previewBackup(newDevice, backupText)).toMatchObject({
      studentNames: ['Mia', 'Sam'],
      sessionCount: 12,
      trialCount: 16,
      goalCount: 1,
    });
  });

  it('names a student who was deleted since the backup', async () => {
    await source.dispatch(deleteStudent('mia'));
    const preview = await previewBackup(source, backupText);
    expect(preview).toMatchObject({ studentNames: ['Mia'], sessionCount: 2 });
  });

  it('writes nothing', async () => {
    const { recordKillSnapshots } = newDevice.keyValueStore;
    expect(await recordKillSnapshots(() => previewBackup(newDevice, backupText))).toEqual([]);
  });
});

describe('a restore', () => {
  it('restores a history that spans several batches', async () => {
    const oldDevice = await launchSeededStore({ ...seed, records: createPagedHistory('sam', 20) });
    await restoreFromBackup(newDevice, await createBackupText(oldDevice));
    expect(await readCaseload(newDevice)).toEqual(await readCaseload(oldDevice));
  });

  it('changes nothing the second time', async () => {
    await restoreFromBackup(newDevice, backupText);
    const valuesAfterFirstRestore = new Map(newDevice.keyValueStore.values);
    await restoreFromBackup(newDevice, backupText);
    expect(newDevice.keyValueStore.values).toEqual(valuesAfterFirstRestore);
  });

  it('keeps the edits and sessions that followed the backup', async () => {
    await source.dispatch(editStudent('mia', { name: 'Mia R.', birthYear: 2019, notes: 'New' }));
    await source.dispatch(saveGoals('mia', [createGoal({ targetPercent: 90 })]));
    await source.dispatch(saveSessionRecords(createGroupSession(['mia']).records));
    const expectedCaseload = await readCaseload(source);
    await restoreFromBackup(source, backupText);
    expect(await readCaseload(source)).toEqual(expectedCaseload);
  });

  it('keeps the level of a session that is newer than the restored ones', async () => {
    const { records } = createGroupSession(['mia'], 10);
    const app = await launchSeededStore({ students: seed.students, records });
    await restoreFromBackup(app, backupText);
    expect(selectStudents(app.getState())[0].currentLevels).toEqual({ basic: 2 });
  });

  it('keeps the used exercises of a session that is newer than the restored ones', async () => {
    const [wholePoolRecord] = createGroupSession(['mia'], 30).records;
    wholePoolRecord.session.startedAt = '2020-01-06T15:00:00.000Z';
    const oldDevice = await launchSeededStore({ ...seed, records: [wholePoolRecord] });
    const app = await launchSeededStore({
      ...seed,
      records: createGroupSession(['mia'], 2).records,
    });
    await restoreFromBackup(app, await createBackupText(oldDevice));
    const [mia] = await readCaseload(app);
    expect(mia.progress.usedExerciseIds).toEqual(['basic-1-01', 'basic-1-02']);
  });

  it('names a student whom an incomplete backup restored as unnamed', async () => {
    const expectedCaseload = await readCaseload(source);
    source.keyValueStore.values.set('student:mia', CORRUPT_TEXT);
    await restoreFromBackup(newDevice, await createBackupText(source));
    await restoreFromBackup(newDevice, backupText);
    expect(await readCaseload(newDevice)).toEqual(expectedCaseload);
  });

  it('keeps the settings of a device that has students', async () => {
    await source.dispatch(updateSettings({ noiseLevel: 5 }));
    await restoreFromBackup(source, backupText);
    expect(selectSettings(source.getState()).noiseLevel).toBe(5);
  });

  it("does not copy the other device's download status", async () => {
    await restoreFromBackup(newDevice, backupText);
    const settings = selectSettings(newDevice.getState());
    expect(settings).toMatchObject({ downloadedAudio: false, contentVersion: '' });
  });

  it('stops when the device is full', async () => {
    newDevice.keyValueStore.maxDatabaseBytes = 100_000;
    const restore = restoreFromBackup(newDevice, backupText);
    await expect(restore).rejects.toMatchObject({ code: 'writeFailed' });
  });

  it('lists the students that it added before it was canceled', async () => {
    const controller = new AbortController();
    const monitor = {
      signal: controller.signal,
      onProgress: (fraction) => fraction > 0 && controller.abort(),
    };
    const preview = await previewBackup(newDevice, backupText);
    const file = await pickBackupFile(newDevice, backupText);
    await expect(newDevice.dispatch(restoreBackup(file, preview, monitor))).rejects.toThrow(
      'canceled',
    );
    expect(selectStudents(newDevice.getState())).toMatchObject([{ name: 'Mia' }]);
  });
});
