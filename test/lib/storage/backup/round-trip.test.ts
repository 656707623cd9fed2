import * as fc from 'fast-check';

import { CATEGORY_IDS } from '@/lib/domain/catalog/categories';
import { PLAN_MODES } from '@/lib/domain/records/session';
import { NOISE_TYPES } from '@/lib/domain/records/settings';
import { ERROR_KINDS, PICTURE_ATTRIBUTES, TRIAL_RESULTS } from '@/lib/domain/records/trial';
import { normalizeName } from '@/lib/domain/students/student-name';
import { selectSettings } from '@/lib/store/settings/settings-slice';
import { createBackupText, restoreFromBackup } from '@/test/support/backup-actions';
import { createSessionRecord, createStudent, createTrial } from '@/test/support/factories';
import { createGoal } from '@/test/support/report-factories';
import { launchSeededStore, launchStore, readCaseload } from '@/test/support/storage-actions';

const specialCharacter = fc.constantFrom('\n', '\r', '"', '\\', '\0', '\u2028', '\uFEFF', '\uD83E');
const text = fc.string({
  minLength: 1,
  unit: fc.oneof(specialCharacter, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
});
const name = text.map(normalizeName).filter((normalizedName) => normalizedName !== '');
const notes = text.map((typedText) => typedText.normalize('NFC').trim());
const birthYear = fc.option(fc.integer({ min: 2000, max: 2030 }));
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const noiseLevel = fc.integer({ min: 0, max: 100 });
const noiseType = fc.constantFrom(...NOISE_TYPES);
const categoryId = fc.constantFrom(...CATEGORY_IDS);
const level = fc.integer({ min: 1, max: 12 });

const trial = fc
  .record({
    exerciseId: fc.constantFrom('basic-1-01', 'basic-2-02', 'temporal-8-03', 'dropped-exercise'),
    text,
    tappedLabels: fc.array(text, { maxLength: 3 }),
    result: fc.constantFrom(...TRIAL_RESULTS),
    errorClassification: fc.option(
      fc.record({
        kind: fc.constantFrom(...ERROR_KINDS),
        attributes: fc.subarray([...PICTURE_ATTRIBUTES]),
      }),
    ),
    replays: fc.nat(5),
    highlighted: fc.boolean(),
    adaptiveNoise: fc.boolean(),
    noiseLevel,
    answeredAt: timestamp,
  })
  .map(createTrial);

const sessionFields = fc.record({
  session: fc.record({ startedAt: timestamp, noiseType, spokenDirections: fc.boolean() }),
  plan: fc.record({ mode: fc.constantFrom(...PLAN_MODES), categoryId, level }),
  trials: fc.array(trial, { maxLength: 12 }),
});

const studentData = fc.record({
  student: fc.record({ name, notes, birthYear, createdAt: timestamp }).map(createStudent),
  goals: fc.uniqueArray(fc.record({ id: fc.uuid(), categoryId, level }).map(createGoal), {
    maxLength: 3,
    selector: (goal) => goal.id,
  }),
  sessions: fc.array(sessionFields, { maxLength: 4 }),
});

const storageSeed = fc
  .tuple(
    fc.array(studentData, { maxLength: 4 }),
    fc.record({ noiseType, noiseLevel, autoScore: fc.boolean() }),
  )
  .map(([caseload, settings]) => ({
    students: caseload.map(({ student }) => student),
    settings: { ...settings, recentGroups: [caseload.map(({ student }) => student.id)] },
    goalsByStudentId: Object.fromEntries(caseload.map(({ student, goals }) => [student.id, goals])),
    records: caseload.flatMap(({ student, sessions }) =>
      sessions.map((fields) => createSessionRecord({ ...fields, studentId: student.id })),
    ),
  }));

it('restores any backup to the records and settings that it was made from', async () => {
  const property = fc.asyncProperty(storageSeed, async (seed) => {
    const source = await launchSeededStore(seed);
    const destination = await launchStore();
    await restoreFromBackup(destination, await createBackupText(source));

    expect(await readCaseload(destination)).toEqual(await readCaseload(source));
    expect(selectSettings(destination.getState())).toEqual({
      ...selectSettings(source.getState()),
      lastBackupAt: expect.any(String),
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
