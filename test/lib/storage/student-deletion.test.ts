import { getExportLocation } from '@/lib/storage/export-files';
import { saveSessionRecords } from '@/lib/store/records/records-thunks';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { deleteStudent } from '@/lib/store/students/students-thunks';
import { createStudent } from '@/test/support/factories';
import { createGoal } from '@/test/support/report-factories';
import {
  dumpStorage,
  launchSeededStore,
  launchStore,
  playSession,
  readCaseload,
} from '@/test/support/storage-actions';
import {
  CORRUPT_TEXT,
  createGroupSession,
  createNamedStudents,
} from '@/test/support/storage-factories';

const seed = {
  students: createNamedStudents('Mia', 'Sam', 'Zoe'),
  settings: {
    recentGroups: [
      ['mia', 'sam', 'zoe'],
      ['sam', 'zoe'],
      ['zoe', 'mia'],
    ],
  },
  records: createGroupSession(['mia', 'sam'], 10).records,
  goalsByStudentId: { sam: [createGoal()] },
};

it("removes the student's id and name from every key and value", async () => {
  const app = await launchSeededStore(seed);
  const { activeSession, records } = createGroupSession(['mia', 'sam']);
  const sessionState = {
    removedStudentIds: ['sam'],
    rewardCounts: { sam: 1 },
    supportUsage: { sam: { trialIndex: 2, replays: 1, textShown: false } },
  };
  await playSession(app, { activeSession: { ...activeSession, ...sessionState }, records });
  await app.dispatch(deleteStudent('sam'));
  expect(dumpStorage(app.keyValueStore)).not.toMatch(/sam/i);
});

it("removes the student's corrupt values too", async () => {
  const app = await launchSeededStore(seed);
  app.keyValueStore.values.set('history:sam:0', CORRUPT_TEXT);
  await readCaseload(app);
  await app.dispatch(deleteStudent('sam'));
  expect(dumpStorage(app.keyValueStore)).not.toMatch(/sam/i);
});

it("leaves the classmates' records whole", async () => {
  const app = await launchSeededStore(seed);
  const [mia, , zoe] = await readCaseload(app);
  await app.dispatch(deleteStudent('sam'));
  expect(await readCaseload(app)).toEqual([mia, zoe]);
});

it('keeps a student whose id starts with the deleted id', async () => {
  const students = [createStudent({ id: 'student-1' }), createStudent({ id: 'student-10' })];
  const app = await launchSeededStore({ students });
  await app.dispatch(deleteStudent('student-1'));
  expect(app.keyValueStore.values.has('student:student-10')).toBe(true);
});

it('drops a recent group that is left with one student or repeats another', async () => {
  const app = await launchSeededStore(seed);
  await app.dispatch(deleteStudent('sam'));
  expect(selectSettings(app.getState()).recentGroups).toEqual([['mia', 'zoe']]);
});

it('removes an unfinished session that has no other student', async () => {
  const app = await launchSeededStore(seed);
  await playSession(app, createGroupSession(['sam']));
  await app.dispatch(deleteStudent('sam'));
  expect(await app.storage.readActiveSession()).toBeNull();
});

it('deletes the exported files', async () => {
  const app = await launchSeededStore(seed);
  await app.services.fileStore.writeFile(getExportLocation('Sam.csv'), 'Sam');
  await app.dispatch(deleteStudent('sam'));
  expect(app.services.fileStore.files.size).toBe(0);
});

it("does not store a deleted student's part of a session that is saved later", async () => {
  const app = await launchSeededStore(seed);
  await app.dispatch(deleteStudent('sam'));
  await app.dispatch(saveSessionRecords(createGroupSession(['mia', 'sam']).records));
  expect(dumpStorage(app.keyValueStore)).not.toMatch(/sam/i);
});

describe("at Android's database limit", () => {
  it('frees the space that an unsaved session is waiting for', async () => {
    const app = await launchSeededStore(seed);
    const { records } = createGroupSession(['zoe']);
    app.keyValueStore.maxDatabaseBytes = app.keyValueStore.getDatabaseBytes();
    await app.dispatch(saveSessionRecords(records));
    await app.dispatch(deleteStudent('sam'));
    const caseload = await readCaseload(await launchStore(app.keyValueStore));
    expect(caseload).toMatchObject([{ student: { id: 'mia' } }, { records }]);
  });

  it('finishes at the next launch when only its removals could be stored', async () => {
    const app = await launchSeededStore(seed);
    app.keyValueStore.maxDatabaseBytes = 0;
    await app.dispatch(deleteStudent('sam'));
    app.keyValueStore.maxDatabaseBytes = Infinity;
    await launchStore(app.keyValueStore);
    expect(dumpStorage(app.keyValueStore)).not.toMatch(/sam/i);
  });
});
