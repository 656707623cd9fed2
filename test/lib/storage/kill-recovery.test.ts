/** Each test relaunches on the contents that a kill would leave after every single write. */
import last from 'lodash/last';

import { getStudentStatus, listPassedLevels } from '@/lib/domain/progress/level-advance';
import { summarizeSession } from '@/lib/domain/progress/session-summary';
import {
  deleteSessionRecord,
  discardActiveSession,
  saveSessionRecords,
} from '@/lib/store/records/records-thunks';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { deleteStudent, editStudent } from '@/lib/store/students/students-thunks';
import { createBackupText, restoreFromBackup } from '@/test/support/backup-actions';
import { createStudent } from '@/test/support/factories';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import { createGoal } from '@/test/support/report-factories';
import {
  dumpStorage,
  launchSeededStore,
  launchStore,
  playSession,
  readCaseload,
  type StoreApp,
} from '@/test/support/storage-actions';
import {
  createGroupSession,
  createHistory,
  createNamedStudents,
  createPagedHistory,
} from '@/test/support/storage-factories';

const seed = {
  students: createNamedStudents('Mia', 'Sam'),
  settings: { noiseLevel: 40, recentGroups: [['mia', 'sam']] },
  records: [...createHistory('mia', 2), ...createPagedHistory('sam', 2)],
  goalsByStudentId: { sam: [createGoal()] },
};
const groupSession = createGroupSession(['mia', 'sam'], 10);

function launchSnapshot(snapshot: Map<string, string>) {
  return launchStore(createFakeKeyValueStore(snapshot));
}

async function relaunchAfterEachWrite(app: StoreApp, action: () => Promise<unknown>) {
  const snapshots = await app.keyValueStore.recordKillSnapshots(action);
  expect(snapshots).not.toHaveLength(0);
  return Promise.all(snapshots.map(launchSnapshot));
}

async function expectReportsToAgreeWithTrials(app: StoreApp) {
  for (const { student, progress, summaries } of await readCaseload(app)) {
    const storedRecords = [...app.keyValueStore.values]
      .filter(([keyName]) => keyName.startsWith(`history:${student.id}:`))
      .flatMap(([, text]) => JSON.parse(text));
    const expectedSummaries = storedRecords.map(summarizeSession);
    expect(summaries).toEqual(expectedSummaries);
    expect(student).toMatchObject(getStudentStatus(expectedSummaries));
    expect(progress.passedLevels).toEqual(listPassedLevels(expectedSummaries));
  }
  expect(app.getFaults().unreadableKeyNames).toEqual([]);
}

/** Returns the ids of the group session's trials that a report or the recovery dialog can reach. */
async function readReachableTrialIds(app: StoreApp) {
  const storedSession = await app.storage.readActiveSession();
  const savedRecords = (await readCaseload(app)).flatMap(({ records }) => records);
  const trials = [
    ...Object.values(storedSession?.trialsByStudentId ?? {}).flat(),
    ...savedRecords.flatMap((record) => record.trials),
  ];
  const sessionId = groupSession.activeSession.session.id;
  return new Set(trials.filter((trial) => trial.sessionId === sessionId).map((trial) => trial.id));
}

describe('a kill during a session', () => {
  it('keeps every trial whose write had completed', async () => {
    const app = await launchSeededStore(seed);
    const relaunches = await relaunchAfterEachWrite(app, () => playSession(app, groupSession));
    // The first write is the session, and each later write is one more trial.
    for (const [trialCount, relaunch] of relaunches.entries()) {
      expect((await readReachableTrialIds(relaunch)).size).toBe(trialCount);
    }
  });
});

describe('a kill during Save', () => {
  let initialCaseload;
  let savedCaseload;
  let relaunches: StoreApp[];

  beforeEach(async () => {
    const app = await launchSeededStore(seed);
    initialCaseload = await readCaseload(app);
    await playSession(app, groupSession);
    relaunches = await relaunchAfterEachWrite(app, () =>
      app.dispatch(saveSessionRecords(groupSession.records)),
    );
    savedCaseload = await readCaseload(app);
  });

  it('keeps every trial', async () => {
    for (const relaunch of relaunches)
      expect((await readReachableTrialIds(relaunch)).size).toBe(20);
  });

  it('leaves reports that agree with the trials', async () => {
    for (const relaunch of relaunches) await expectReportsToAgreeWithTrials(relaunch);
  });

  it('lets a second Save complete the first', async () => {
    for (const relaunch of relaunches) {
      await relaunch.dispatch(saveSessionRecords(groupSession.records));
      expect(await readCaseload(relaunch)).toEqual(savedCaseload);
    }
  });

  it('lets Discard undo a Save that had not completed', async () => {
    for (const relaunch of relaunches) {
      const isUnfinished = (await relaunch.storage.readActiveSession()) !== null;
      await relaunch.dispatch(discardActiveSession());
      expect(await readCaseload(relaunch)).toEqual(isUnfinished ? initialCaseload : savedCaseload);
    }
  });

  it('leaves no active trials without their session', () => {
    for (const { keyValueStore } of relaunches) {
      const hasSession = keyValueStore.values.has('active-session');
      expect(keyValueStore.values.has('active-trials:sam')).toBe(hasSession);
    }
  });
});

describe('a kill during the deletion of a student', () => {
  let app: StoreApp;
  let relaunches: StoreApp[];

  beforeEach(async () => {
    app = await launchSeededStore(seed);
    await playSession(app, groupSession);
    relaunches = await relaunchAfterEachWrite(app, () => app.dispatch(deleteStudent('sam')));
  });

  it('leaves no trace of the student after the next launch', () => {
    for (const { keyValueStore } of relaunches)
      expect(dumpStorage(keyValueStore)).not.toMatch(/sam/i);
  });

  it("keeps a classmate's saved sessions", async () => {
    const [mia] = await readCaseload(await launchSeededStore(seed));
    for (const relaunch of relaunches) expect(await readCaseload(relaunch)).toEqual([mia]);
  });

  it("keeps a classmate's unfinished trials", async () => {
    for (const relaunch of relaunches)
      expect((await readReachableTrialIds(relaunch)).size).toBe(10);
  });
});

describe('a kill during a restore', () => {
  let source: StoreApp;
  let backupText: string;
  let relaunches: StoreApp[];

  beforeEach(async () => {
    source = await launchSeededStore(seed);
    backupText = await createBackupText(source);
    const app = await launchStore();
    relaunches = await relaunchAfterEachWrite(app, () => restoreFromBackup(app, backupText));
  });

  it('leaves reports that agree with the trials', async () => {
    for (const relaunch of relaunches) await expectReportsToAgreeWithTrials(relaunch);
  });

  it('lets a second restore complete the first', async () => {
    const expectedCaseload = await readCaseload(source);
    for (const relaunch of relaunches) {
      await restoreFromBackup(relaunch, backupText);
      expect(await readCaseload(relaunch)).toEqual(expectedCaseload);
      expect(selectSettings(relaunch.getState())).toMatchObject(seed.settings);
    }
  });
});

it('leaves reports that agree with the trials after a kill while a session is deleted', async () => {
  const app = await launchSeededStore(seed);
  const relaunches = await relaunchAfterEachWrite(app, () =>
    app.dispatch(deleteSessionRecord('sam', last(seed.records).session.id)),
  );
  for (const relaunch of relaunches) await expectReportsToAgreeWithTrials(relaunch);
});

it("keeps a student after a kill while their record shrinks to the size of iOS's manifest entries", async () => {
  const student = createStudent({ id: 'sam', notes: '🦊'.repeat(500) });
  const app = await launchSeededStore({ students: [student] });
  const relaunches = await relaunchAfterEachWrite(app, () =>
    app.dispatch(editStudent('sam', { name: 'Sam', birthYear: null, notes: '' })),
  );
  for (const relaunch of relaunches) expect(await readCaseload(relaunch)).toHaveLength(1);
});
