import { readHistory, readProgress } from '@/lib/store/records/records-thunks';
import { launchApp } from '@/lib/store/storage/launch-thunks';
import { selectStorageFaults } from '@/lib/store/storage/storage-slice';
import { createAppStore } from '@/lib/store/store';
import { selectStudents } from '@/lib/store/students/students-slice';

import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeServices } from './fake-services';
import { seedStorage, type StorageSeed } from './seed-storage';
import type { createGroupSession } from './storage-factories';

/** The app without its screens. */
export type StoreApp = Awaited<ReturnType<typeof launchStore>>;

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

/** Returns every stored key and value as one text. */
export function dumpStorage({ values }: { values: Map<string, string> }) {
  return [...values].flat().join('\n');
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
