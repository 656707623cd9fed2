import sumBy from 'lodash/sumBy';

import { EMPTY_PROGRESS } from '@/lib/domain/records/progress';
import type { PickedFile } from '@/lib/services/document-picker';

import { removeIfInvalid, replaceIfInvalid } from '../corrupt-records';
import { appendSessionRecords } from '../session-records';
import { readSettings, updateSettings } from '../settings-record';
import { getProgressKey, listStudentIds, SETTINGS_KEY } from '../storage-keys';
import { readProgress, type StoredProfile, writeGoals, writeProfile } from '../student-records';
import type { ValueStore } from '../value-store';
import { type Additions, createAdditionFinder } from './backup-additions';
import { BackupError } from './backup-error';
import type { BackupHeader } from './backup-format';
import { readBackup } from './read-backup';
import type { TaskMonitor } from './task-monitor';

/** What a restore of one file will add to this device. */
export type RestorePreview = {
  header: BackupHeader;
  /** The number of values that were already unreadable when the backup was made. */
  unreadableCount: number;
  studentNames: string[];
  sessionCount: number;
  trialCount: number;
  goalCount: number;
  /** True on a device without students, or with corrupt settings. */
  replacesSettings: boolean;
};

/** The first pass: validates the whole file, and writes nothing. */
export async function previewRestore(
  store: ValueStore,
  file: PickedFile,
  monitor: TaskMonitor,
): Promise<RestorePreview> {
  const findAdditions = createAdditionFinder(store);
  const totals = { studentNames: [] as string[], sessionCount: 0, trialCount: 0, goalCount: 0 };
  const { header, footer } = await readBackup(file, monitor, async (batch) => {
    const { isNewStudent, goals, records } = await findAdditions(batch);
    if (isNewStudent) totals.studentNames.push(batch.student.name);
    totals.sessionCount += records.length;
    totals.trialCount += sumBy(records, (record) => record.trials.length);
    totals.goalCount += goals.length;
  });

  const hasStudents = listStudentIds(await store.listKeyNames(), 'student').length > 0;
  const { status: settingsStatus } = await store.readValue(SETTINGS_KEY);
  const replacesSettings = !hasStudents || settingsStatus === 'invalid';
  return { ...totals, header, unreadableCount: footer.unreadableCount, replacesSettings };
}

async function writeAdditions(
  store: ValueStore,
  student: StoredProfile,
  { isNewStudent, goals, records }: Additions,
): Promise<void> {
  if (isNewStudent) await writeProfile(store, student);
  await replaceIfInvalid(store, getProgressKey(student.id), EMPTY_PROGRESS);
  if (goals.length > 0) {
    const progress = await readProgress(store, student.id);
    await writeGoals(store, student.id, [...progress.goals, ...goals]);
  }
  await appendSessionRecords(store, student.id, records);
}

/** The second pass. It only adds records, so running it again completes an interrupted restore. */
export async function restoreBackup(
  store: ValueStore,
  file: PickedFile,
  { header, replacesSettings }: RestorePreview,
  monitor: TaskMonitor,
): Promise<void> {
  const { recentGroups, ...preferences } = header.settings;
  if (replacesSettings) {
    await removeIfInvalid(store, SETTINGS_KEY);
    await updateSettings(store, { ...preferences, lastBackupAt: header.createdAt });
  }

  const findAdditions = createAdditionFinder(store);
  await readBackup(file, monitor, async (batch) => {
    await writeAdditions(store, batch.student, await findAdditions(batch));
    // Failed writes stay in memory, which cannot hold a whole backup.
    if (store.hasUnsavedWrites()) throw new BackupError('writeFailed');
  });

  // The groups go last, so that they never name a student who is not stored yet.
  const settings = await readSettings(store);
  if (settings.recentGroups.length === 0) await updateSettings(store, { recentGroups });
}
