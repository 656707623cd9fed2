import { getLevelExercises } from '@/data/catalog';
import { getHistoryKey } from '@/lib/storage/storage-keys';
import {
  deleteSessionRecord,
  readProgress,
  readHistory,
  readSummaries,
  saveGoals,
  saveSessionRecords,
} from '@/lib/store/records/records-thunks';
import { selectStudentsById } from '@/lib/store/students/students-slice';
import { createSessionRecord, createTrials } from '@/test/support/factories';
import { createGoal } from '@/test/support/report-factories';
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
  createPagedHistory,
} from '@/test/support/storage-factories';

const students = createNamedStudents('Sam');

describe('saving a session', () => {
  it('keeps the record across a relaunch', async () => {
    const app = await launchSeededStore({ students });
    const { records } = createGroupSession(['sam']);
    await app.dispatch(saveSessionRecords(records));
    const [sam] = await readCaseload(await launchStore(app.keyValueStore));
    expect(sam.records).toEqual(records);
  });

  it('changes nothing the second time', async () => {
    const app = await launchSeededStore({ students });
    const { records } = createGroupSession(['sam'], 10);
    await app.dispatch(saveSessionRecords(records));
    const valuesAfterFirstSave = new Map(app.keyValueStore.values);
    await app.dispatch(saveSessionRecords(records));
    expect(app.keyValueStore.values).toEqual(valuesAfterFirstSave);
  });

  it('replaces an earlier copy that has fewer trials', async () => {
    const [record] = createGroupSession(['sam'], 5).records;
    const earlierCopy = { ...record, trials: record.trials.slice(0, 2) };
    const app = await launchSeededStore({ students, records: [earlierCopy] });
    await app.dispatch(saveSessionRecords([record]));
    expect((await readCaseload(app))[0].records).toEqual([record]);
  });

  it('removes the active keys', async () => {
    const app = await launchSeededStore({ students });
    const groupSession = createGroupSession(['sam']);
    await playSession(app, groupSession);
    await app.dispatch(saveSessionRecords(groupSession.records));
    expect(dumpStorage(app.keyValueStore)).not.toContain('active-');
  });

  it('advances the level in memory after a pass', async () => {
    const app = await launchSeededStore({ students });
    await app.dispatch(saveSessionRecords(createGroupSession(['sam'], 10).records));
    expect(selectStudentsById(app.getState()).sam.currentLevels).toEqual({ basic: 2 });
  });

  it('marks the presented exercises as used', async () => {
    const app = await launchSeededStore({ students });
    await app.dispatch(saveSessionRecords(createGroupSession(['sam'], 2).records));
    const { usedExerciseIds } = await app.dispatch(readProgress('sam'));
    expect(usedExerciseIds).toEqual(['basic-1-01', 'basic-1-02']);
  });

  it('resets the used exercises once the pool is exhausted', async () => {
    const app = await launchSeededStore({ students });
    const poolSize = getLevelExercises('basic', 1).length;
    await app.dispatch(saveSessionRecords(createGroupSession(['sam'], poolSize).records));
    expect((await app.dispatch(readProgress('sam'))).usedExerciseIds).toEqual([]);
  });

  it('keeps a goal that is saved at the same time', async () => {
    const app = await launchSeededStore({ students });
    await Promise.all([
      app.dispatch(saveSessionRecords(createGroupSession(['sam'], 10).records)),
      app.dispatch(saveGoals('sam', [createGoal()])),
    ]);
    expect(await app.dispatch(readProgress('sam'))).toMatchObject({
      goals: [createGoal()],
      passedLevels: [{ categoryId: 'basic', level: 1 }],
    });
  });

  it('reads only the last history page', async () => {
    const app = await launchSeededStore({ students, records: createPagedHistory('sam', 3) });
    const getItem = jest.spyOn(app.keyValueStore, 'getItem');
    await app.dispatch(saveSessionRecords(createGroupSession(['sam']).records));
    const historyKeyNames = getItem.mock.calls.flat().filter((name) => name.startsWith('history'));
    expect(historyKeyNames).toEqual(['history:sam:2']);
  });
});

describe('reading sessions', () => {
  it('returns the records of several pages, oldest first', async () => {
    const records = createPagedHistory('sam', 3);
    const app = await launchSeededStore({ students, records: [...records].reverse() });
    expect((await readCaseload(app))[0].records).toEqual(records);
  });

  it.each([999, 1000, 1001])('returns all of %i summaries', async (sessionCount) => {
    const app = await launchSeededStore({ students, records: createHistory('sam', sessionCount) });
    expect(await app.dispatch(readSummaries('sam'))).toHaveLength(sessionCount);
  });

  it('returns the summary but not the record of a session that is not requested', async () => {
    const app = await launchSeededStore({ students, records: createHistory('sam', 1) });
    const history = await app.dispatch(readHistory('sam', () => false));
    expect(history).toEqual({ summaries: [expect.anything()], records: [] });
  });

  it('stores nothing for an unknown student', async () => {
    const app = await launchSeededStore({ students });
    await app.dispatch(readSummaries('unknown'));
    expect(dumpStorage(app.keyValueStore)).not.toContain('unknown');
  });
});

describe('deleting a session', () => {
  it('leaves the student as if it had never been saved', async () => {
    const records = createHistory('sam', 2);
    const pass = createSessionRecord({ studentId: 'sam', trials: createTrials({ correct: 10 }) });
    const app = await launchSeededStore({ students, records: [...records, pass] });
    await app.dispatch(deleteSessionRecord('sam', pass.session.id));
    const expectedCaseload = await readCaseload(await launchSeededStore({ students, records }));
    expect(await readCaseload(app)).toEqual(expectedCaseload);
  });

  it('validates its page before and after the change, and every other page once', async () => {
    const pageCount = 6;
    const records = createPagedHistory('sam', pageCount);
    const app = await launchSeededStore({ students, records });
    const validatePage = jest.spyOn(getHistoryKey('sam', 0).schema, 'safeParse');
    await app.dispatch(deleteSessionRecord('sam', records[0].session.id));
    expect(validatePage).toHaveBeenCalledTimes(pageCount + 1);
  });

  it('removes a summary page that is no longer needed', async () => {
    const records = createHistory('sam', 1000);
    const app = await launchSeededStore({ students, records });
    await app.dispatch(deleteSessionRecord('sam', records[0].session.id));
    expect(app.keyValueStore.values.has('summaries:sam:1')).toBe(false);
  });
});

describe('the active session', () => {
  it('ignores the trials of an earlier session', async () => {
    const app = await launchSeededStore({ students });
    await playSession(app, createGroupSession(['sam']));
    await app.storage.writeActiveSession(createGroupSession(['sam']).activeSession);
    expect((await app.storage.readActiveSession()).trialsByStudentId).toEqual({ sam: [] });
  });

  it('leaves nothing behind when it is discarded', async () => {
    const app = await launchSeededStore({ students });
    const initialValues = new Map(app.keyValueStore.values);
    await playSession(app, createGroupSession(['sam']));
    await app.storage.removeActiveSession();
    expect(app.keyValueStore.values).toEqual(initialValues);
  });
});
