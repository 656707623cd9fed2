import dayjs from 'dayjs';
import noop from 'lodash/noop';
import times from 'lodash/times';

import { getLevelExercises } from '@/data/catalog';
import { createBackupFile, previewRestore, restoreBackup } from '@/lib/store/backup/backup-thunks';
import { readHistory, readProgress } from '@/lib/store/records/records-thunks';
import { launchApp } from '@/lib/store/storage/launch-thunks';
import { selectStorageFaults } from '@/lib/store/storage/storage-slice';
import { createAppStore } from '@/lib/store/store';
import { selectStudents } from '@/lib/store/students/students-slice';

import { createSession, createSessionRecord, createTrial, createTrials } from './factories';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeServices } from './fake-services';
import { seedStorage, type StorageSeed } from './seed-storage';

/** The app without its screens. */
export type StoreApp = Awaited<ReturnType<typeof launchStore>>;

export const IDLE_MONITOR = { signal: new AbortController().signal, onProgress: noop };

export async function launchStore(keyValueStore = createFakeKeyValueStore()) {
  const services = { ...createFakeServices(), keyValueStore };
  const { dispatch, getState } = createAppStore(services);
  await dispatch(launchApp());
  return {
    services,
    keyValueStore,
    dispatch,
    getState,
    storage: dispatch((_dispatch, _getState, { storage }) => storage),
    getFaults: () => selectStorageFaults(getState()),
  };
}

export async function launchSeededStore(seed: StorageSeed) {
  const keyValueStore = createFakeKeyValueStore();
  await seedStorage(keyValueStore, seed);
  return launchStore(keyValueStore);
}

/** Returns everything that the screens can show of each student, sorted by name. */
export async function readCaseload({ dispatch, getState }: StoreApp) {
  const caseload = [];
  for (const student of selectStudents(getState())) {
    const progress = await dispatch(readProgress(student.id));
    const { summaries, records } = await dispatch(readHistory(student.id, () => true));
    caseload.push({ student, progress, summaries, records });
  }
  return caseload;
}

export async function createBackupText({ dispatch, services }: StoreApp) {
  const { location } = await dispatch(createBackupFile(IDLE_MONITOR));
  return services.fileStore.readText(location);
}

export function pickBackupFile({ services }: StoreApp, content: string | Uint8Array) {
  services.documentPicker.fileContent = content;
  return services.documentPicker.pickFile();
}

export async function previewBackup(app: StoreApp, content: string | Uint8Array) {
  return app.dispatch(previewRestore(await pickBackupFile(app, content), IDLE_MONITOR));
}

export async function restoreFromBackup(app: StoreApp, content: string | Uint8Array) {
  const preview = await previewBackup(app, content);
  await app.dispatch(restoreBackup(await pickBackupFile(app, content), preview, IDLE_MONITOR));
}

/** Returns one session a day. A long `textLength` fills history pages with few trials. */
export function createHistory(
  studentId: string,
  sessionCount: number,
  { trialCount = 1, textLength = 20 } = {},
) {
  return times(sessionCount, (index) =>
    createSessionRecord({
      studentId,
      session: { startedAt: dayjs('2017-01-02T15:00:00Z').add(index, 'day').toISOString() },
      trials: createTrials({ correct: trialCount }, { text: 'x'.repeat(textLength) }),
    }),
  );
}

/** Returns two sessions for each history page. */
export function createPagedHistory(studentId: string, pageCount: number) {
  return createHistory(studentId, 2 * pageCount, { textLength: 140_000 });
}

/** Returns every stored key and value as one text. */
export function dumpStorage({ values }: { values: Map<string, string> }) {
  return [...values].flat().join('\n');
}

/** Returns a group session in progress, and the records that saving it produces. */
export function createGroupSession(studentIds: string[], trialCount = 2) {
  const session = createSession({ studentIds, status: 'inProgress', endedAt: null });
  const records = studentIds.map((studentId) =>
    createSessionRecord({
      studentId,
      session: { id: session.id },
      trials: getLevelExercises('basic', 1)
        .slice(0, trialCount)
        .map((exercise) => createTrial({ exerciseId: exercise.id })),
    }),
  );
  const plans = records.map((record) => record.plan);
  return { activeSession: { session, plans, removedStudentIds: [], rewardCounts: {} }, records };
}

/** Stores the session and then each of its trials, as playing it does. */
export async function playSession(
  { storage }: StoreApp,
  { activeSession, records }: ReturnType<typeof createGroupSession>,
) {
  await storage.writeActiveSession(activeSession);
  for (let trialCount = 1; trialCount <= records[0].trials.length; trialCount += 1) {
    for (const { plan, trials } of records) {
      await storage.writeActiveTrials(plan.studentId, trials.slice(0, trialCount));
    }
  }
}
