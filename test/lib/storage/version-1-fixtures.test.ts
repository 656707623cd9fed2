/** The fixtures are what version 1 writes. Never edit them: add a migration instead. */
import { readFileSync } from 'node:fs';

import { selectSettings } from '@/lib/store/settings/settings-slice';
import { restoreFromBackup } from '@/test/support/backup-actions';
import { createFakeKeyValueStore } from '@/test/support/fake-key-value-store';
import { launchStore, readCaseload } from '@/test/support/storage-actions';

function readFixture(fileName: string) {
  return readFileSync(`${__dirname}/../../fixtures/storage-v1/${fileName}`, 'utf8');
}

function launchFixtureDevice() {
  const lines = readFixture('device.jsonl').trim().split('\n');
  const entries = lines.map((line) => JSON.parse(line));
  return launchStore(
    createFakeKeyValueStore(entries.map(({ key, value }) => [key, JSON.stringify(value)])),
  );
}

it('opens the students, goals and sessions of a version 1 device', async () => {
  const caseload = await readCaseload(await launchFixtureDevice());
  const overview = caseload.map(({ student, progress, records }) => ({
    name: student.name,
    goalCount: progress.goals.length,
    trialCounts: records.map((record) => record.trials.length),
  }));
  expect(overview).toEqual([
    { name: 'Sam', goalCount: 2, trialCounts: [10, 10] },
    { name: 'Zoë 李', goalCount: 2, trialCounts: [10] },
  ]);
});

it('opens the settings of a version 1 device', async () => {
  const app = await launchFixtureDevice();
  expect(selectSettings(app.getState())).toMatchObject({ noiseType: 'traffic', noiseLevel: 30 });
});

it('opens the unfinished session of a version 1 device', async () => {
  const app = await launchFixtureDevice();
  const { trialsByStudentId } = await app.storage.readActiveSession();
  expect(Object.values(trialsByStudentId).flat()).toHaveLength(2);
});

it('opens the audio cache index of a version 1 device', async () => {
  const app = await launchFixtureDevice();
  expect(await app.storage.readAudioCache()).toHaveLength(1);
});

it('restores a version 1 backup to the records of the device that made it', async () => {
  const app = await launchStore();
  await restoreFromBackup(app, readFixture('backup.jsonl'));
  expect(await readCaseload(app)).toEqual(await readCaseload(await launchFixtureDevice()));
});
