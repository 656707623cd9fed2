import { DEFAULT_SETTINGS } from '@/lib/domain/records/settings';
import {
  deleteSessionRecord,
  readProgress,
  readHistory,
  readSummaries,
  saveGoals,
  saveSessionRecords,
} from '@/lib/store/records/records-thunks';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { updateSettings } from '@/lib/store/settings/settings-thunks';
import { removeCorruptRecords } from '@/lib/store/storage/storage-thunks';
import { selectStudents } from '@/lib/store/students/students-slice';
import { createBackupText, restoreFromBackup } from '@/test/support/backup-actions';
import { createGoal } from '@/test/support/report-factories';
import {
  launchSeededStore,
  launchStore,
  playSession,
  readCaseload,
} from '@/test/support/storage-actions';
import {
  CORRUPT_TEXT,
  createGroupSession,
  createHistory,
  createNamedStudents,
} from '@/test/support/storage-factories';

const records = createHistory('sam', 3);
const sessionIds = records.map((record) => record.session.id);
const seed = {
  students: createNamedStudents('Sam', 'Zoe'),
  settings: { noiseLevel: 40 },
  records,
  goalsByStudentId: { sam: [createGoal()] },
};
const partlyCorruptPage = JSON.stringify([records[0], { ...records[1], trials: 7 }, records[2]]);

async function launchWithCorruptValue(keyName: string, text = CORRUPT_TEXT) {
  const { keyValueStore } = await launchSeededStore(seed);
  keyValueStore.values.set(keyName, text);
  return launchStore(keyValueStore);
}

describe.each(['student:sam', 'progress:sam', 'history:sam:0', 'settings'])(
  'a corrupt %s',
  (keyName) => {
    it('is reported and left in place by later writes', async () => {
      const app = await launchWithCorruptValue(keyName);
      await app.dispatch(updateSettings({ noiseLevel: 10 }));
      await app.dispatch(saveSessionRecords(createGroupSession(['sam']).records));
      expect(app.getFaults().unreadableKeyNames).toEqual([keyName]);
      expect(app.keyValueStore.values.get(keyName)).toBe(CORRUPT_TEXT);
    });

    it('does not stop a new session from being saved', async () => {
      const app = await launchWithCorruptValue(keyName);
      const [record] = createGroupSession(['sam']).records;
      await app.dispatch(saveSessionRecords([record]));
      const { dispatch } = await launchStore(app.keyValueStore);
      const result = await dispatch(
        readHistory('sam', ({ sessionId }) => sessionId === record.session.id),
      );
      expect(result.records).toEqual([record]);
    });

    it('gets its records back from a backup', async () => {
      const intactApp = await launchSeededStore(seed);
      const app = await launchWithCorruptValue(keyName);
      await restoreFromBackup(app, await createBackupText(intactApp));
      expect(await readCaseload(app)).toEqual(await readCaseload(intactApp));
      expect(selectSettings(app.getState())).toMatchObject(seed.settings);
    });

    it('is not reported again once the operator removes it', async () => {
      const app = await launchWithCorruptValue(keyName);
      await createBackupText(app);
      await app.dispatch(removeCorruptRecords());
      const relaunch = await launchStore(app.keyValueStore);
      await readCaseload(relaunch);
      expect(relaunch.getFaults().unreadableKeyNames).toEqual([]);
    });
  },
);

it('lists the other students beside a corrupt one', async () => {
  const app = await launchWithCorruptValue('student:sam');
  expect(selectStudents(app.getState())).toMatchObject([{ name: 'Zoe' }]);
});

it('uses the default settings in place of corrupt ones', async () => {
  const app = await launchWithCorruptValue('settings');
  expect(selectSettings(app.getState())).toEqual(DEFAULT_SETTINGS);
});

it('rejects a read of corrupt progress', async () => {
  const app = await launchWithCorruptValue('progress:sam');
  await expect(app.dispatch(readProgress('sam'))).rejects.toThrow('progress:sam');
});

it('refuses to save goals over corrupt progress', async () => {
  const app = await launchWithCorruptValue('progress:sam');
  await expect(app.dispatch(saveGoals('sam', []))).rejects.toThrow('progress:sam');
});

it('opens the other sessions of a page with one corrupt session', async () => {
  const app = await launchWithCorruptValue('history:sam:0', partlyCorruptPage);
  const history = await app.dispatch(readHistory('sam', () => true));
  expect(history.summaries.map(({ sessionId }) => sessionId)).toEqual(sessionIds);
  expect(history.records).toEqual([records[0], records[2]]);
});

it('refuses to delete a session from a corrupt page', async () => {
  const app = await launchWithCorruptValue('history:sam:0', partlyCorruptPage);
  const deletion = app.dispatch(deleteSessionRecord('sam', sessionIds[0]));
  await expect(deletion).rejects.toThrow('history:sam:0');
});

it("keeps the summaries of a corrupt page's sessions through a rebuild", async () => {
  const { keyValueStore } = await launchWithCorruptValue('history:sam:0');
  keyValueStore.values.set('student-index', '{"sam":"stale"}');
  const app = await launchStore(keyValueStore);
  expect(await app.dispatch(readSummaries('sam'))).toHaveLength(3);
});

it.each(['summaries:sam:0', 'student-index'])('rebuilds a corrupt %s', async (keyName) => {
  const app = await launchWithCorruptValue(keyName);
  expect(await readCaseload(app)).toEqual(await readCaseload(await launchSeededStore(seed)));
});

it('recovers the summaries of a page whose read failed once during a rebuild', async () => {
  const app = await launchWithCorruptValue('summaries:sam:0');
  app.keyValueStore.values.set('student-index', '{"sam":"stale"}');
  app.keyValueStore.failingReadKeys.add('history:sam:0');
  const relaunch = await launchStore(app.keyValueStore);
  app.keyValueStore.failingReadKeys.clear();
  await relaunch.dispatch(saveSessionRecords(createGroupSession(['sam']).records));
  expect(await relaunch.dispatch(readSummaries('sam'))).toHaveLength(4);
});

it('stores a new session in place of a corrupt unfinished one', async () => {
  const app = await launchWithCorruptValue('active-session');
  await expect(app.storage.readActiveSession()).rejects.toThrow('active-session');
  await playSession(app, createGroupSession(['sam'], 2));
  expect((await app.storage.readActiveSession()).trialsByStudentId.sam).toHaveLength(2);
});

describe("one student's corrupt trials in an unfinished group session", () => {
  const groupSession = createGroupSession(['sam', 'zoe']);
  const [{ trials: samTrials }, { trials: zoeTrials }] = groupSession.records;

  async function launchWithCorruptTrials() {
    const app = await launchSeededStore(seed);
    await playSession(app, groupSession);
    app.keyValueStore.values.set('active-trials:sam', CORRUPT_TEXT);
    return launchStore(app.keyValueStore);
  }

  it("leave a classmate's trials recoverable", async () => {
    const { storage } = await launchWithCorruptTrials();
    expect((await storage.readActiveSession()).trialsByStudentId.zoe).toEqual(zoeTrials);
  });

  it('do not block the trials of the resumed session', async () => {
    const { storage } = await launchWithCorruptTrials();
    await storage.readActiveSession();
    await storage.writeActiveTrials('sam', samTrials);
    expect((await storage.readActiveSession()).trialsByStudentId.sam).toEqual(samTrials);
  });
});

it('does not reread a history with an invalid page at each launch', async () => {
  const app = await launchWithCorruptValue('history:sam:0');
  await app.dispatch(saveSessionRecords(createGroupSession(['sam']).records));
  const getItem = jest.spyOn(app.keyValueStore, 'getItem');
  await launchStore(app.keyValueStore);
  expect(getItem).not.toHaveBeenCalledWith('history:sam:1');
});

it('reads a corrupt audio cache index as empty', async () => {
  const app = await launchWithCorruptValue('audio-cache');
  expect(await app.storage.readAudioCache()).toEqual([]);
});

describe('removing corrupt records', () => {
  it('keeps the readable sessions of a page', async () => {
    const app = await launchWithCorruptValue('history:sam:0', partlyCorruptPage);
    await app.dispatch(readHistory('sam', () => true));
    await app.dispatch(removeCorruptRecords());
    const [sam] = await readCaseload(app);
    expect(sam.summaries.map((summary) => summary.sessionId)).toEqual([
      sessionIds[0],
      sessionIds[2],
    ]);
  });

  it('keeps the sessions of a student whose profile is corrupt', async () => {
    const app = await launchWithCorruptValue('student:sam');
    await app.dispatch(removeCorruptRecords());
    const [unnamed] = await readCaseload(app);
    expect(unnamed).toMatchObject({ student: { name: 'Unnamed student' }, records });
  });

  it('keeps a value whose read failed, since it may be intact', async () => {
    const app = await launchSeededStore(seed);
    app.keyValueStore.failingReadKeys.add('history:sam:0');
    await app.dispatch(readHistory('sam', () => true));
    await app.dispatch(removeCorruptRecords());
    app.keyValueStore.failingReadKeys.clear();
    expect((await readCaseload(app))[0].records).toEqual(records);
  });
});
