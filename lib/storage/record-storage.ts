import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

import type { KeyValueStore } from '@/lib/services/key-value-store';

import {
  readActiveSession,
  removeActiveSession,
  saveSessionRecords,
  writeActiveSession,
  writeActiveTrials,
} from './active-session';
import { readAudioCache, writeAudioCache } from './audio-cache';
import { previewRestore, restoreBackup } from './backup/restore-backup';
import { writeBackup } from './backup/write-backup';
import { removeCorruptRecords } from './corrupt-records';
import { readLaunchRecords } from './launch-records';
import { migrateSchema } from './migrations';
import { deleteSessionRecord, readHistory, readSummaries } from './session-records';
import { updateSettings } from './settings-record';
import { deleteStudent } from './student-deletion';
import { readProgress, readStudents, writeGoals, writeStudent } from './student-records';
import { createValueStore, type ValueStore } from './value-store';

export type StorageFaults = { hasUnsavedWrites: boolean; unreadableKeyNames: string[] };

export const NO_STORAGE_FAULTS: StorageFaults = { hasUnsavedWrites: false, unreadableKeyNames: [] };

export type RecordStorage = ReturnType<typeof createRecordStorage>;

/**
 * Runs each operation after the previous one has ended, so that none sees half of another's writes.
 * An operation rejects only when it cannot read what it needs. A failed write is reported through
 * `onFaultsChange` and stays in memory until `retryWrites` or a later write stores it.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- It would repeat each operation's signature.
export function createRecordStorage(
  keyValueStore: KeyValueStore,
  onFaultsChange: (faults: StorageFaults) => void = noop,
) {
  const store = createValueStore(keyValueStore);
  let queueTail: Promise<unknown> = Promise.resolve();
  let reportedFaults = NO_STORAGE_FAULTS;

  function reportFaults(): void {
    const faults = {
      hasUnsavedWrites: store.hasUnsavedWrites(),
      unreadableKeyNames: store.listUnreadableKeyNames(),
    };
    if (isEqual(faults, reportedFaults)) return;
    reportedFaults = faults;
    onFaultsChange(faults);
  }

  function bindToQueue<Args extends unknown[], Result>(
    operation: (store: ValueStore, ...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) => {
      const result = queueTail.then(() => operation(store, ...args)).finally(reportFaults);
      queueTail = result.catch(noop);
      return result;
    };
  }

  return {
    migrateSchema: bindToQueue(() => migrateSchema(keyValueStore)),
    readLaunchRecords: bindToQueue(readLaunchRecords),
    retryWrites: bindToQueue(store.flushWrites),
    removeCorruptRecords: bindToQueue(removeCorruptRecords),

    updateSettings: bindToQueue(updateSettings),
    readAudioCache: bindToQueue(readAudioCache),
    writeAudioCache: bindToQueue(writeAudioCache),

    readStudents: bindToQueue(readStudents),
    writeStudent: bindToQueue(writeStudent),
    deleteStudent: bindToQueue(deleteStudent),
    readProgress: bindToQueue(readProgress),
    writeGoals: bindToQueue(writeGoals),

    readActiveSession: bindToQueue(readActiveSession),
    writeActiveSession: bindToQueue(writeActiveSession),
    writeActiveTrials: bindToQueue(writeActiveTrials),
    removeActiveSession: bindToQueue(removeActiveSession),

    saveSessionRecords: bindToQueue(saveSessionRecords),
    readSummaries: bindToQueue(readSummaries),
    readHistory: bindToQueue(readHistory),
    deleteSessionRecord: bindToQueue(deleteSessionRecord),

    writeBackup: bindToQueue(writeBackup),
    previewRestore: bindToQueue(previewRestore),
    restoreBackup: bindToQueue(restoreBackup),
  };
}
