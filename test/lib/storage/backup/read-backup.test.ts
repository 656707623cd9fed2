import { previewRestore } from '@/lib/store/backup/backup-thunks';
import {
  createBackupText,
  IDLE_MONITOR,
  pickBackupFile,
  previewBackup,
  restoreFromBackup,
} from '@/test/support/backup-actions';
import { createStudent } from '@/test/support/factories';
import {
  launchSeededStore,
  launchStore,
  readCaseload,
  type StoreApp,
} from '@/test/support/storage-actions';
import { createHistory } from '@/test/support/storage-factories';

const seed = {
  students: [createStudent({ id: 'sam', name: 'Zoë 李' })],
  records: createHistory('sam', 2),
};

let app: StoreApp;
/** Five lines: the header, a student, two sessions and the footer. */
let backupText: string;

function spliceLines(text: string, start: number, deleteCount: number, ...newLines: string[]) {
  return text
    .split('\n')
    .toSpliced(start, deleteCount, ...newLines)
    .join('\n');
}

beforeEach(async () => {
  backupText = await createBackupText(await launchSeededStore(seed));
  app = await launchStore();
});

it.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  ['CRLF line endings', (text) => text.replaceAll('\n', '\r\n')],
  ['no final newline', (text) => text.trimEnd()],
  ['a decomposed accent in a name', (text) => text.normalize('NFD')],
  ['a non-breaking space in a name', (text) => text.replace('Zoë 李', 'Zoë\u00A0李')],
  ['spaces around a name', (text) => text.replace('Zoë 李', ' Zoë 李 ')],
  ['blank lines', (text) => `\n${text.replaceAll('\n', '\n \n')}`],
])('restores a file with %s like a clean one', async (_description, changeText) => {
  await restoreFromBackup(app, changeText(backupText));
  expect(await readCaseload(app)).toEqual(await readCaseload(await launchSeededStore(seed)));
});

it.each([
  ['an empty file', () => '', { code: 'empty' }],
  ['a CSV file', () => 'Student,Result\nSam,correct\n', { code: 'foreign' }],
  ["another app's JSON Lines", () => '{"format":"other","version":1}\n', { code: 'foreign' }],
  ['a picture', () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a), { code: 'notUtf8' }],
  ['UTF-16 text', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le'), { code: 'notUtf8' }],
  ['Latin-1 text', (text) => Buffer.from(text, 'latin1'), { code: 'notUtf8' }],
  ['CR line endings', (text) => text.replaceAll('\n', '\r'), { code: 'carriageReturns' }],
  ['a newer version', () => '{"format":"fennlo-backup","version":2}\n', { code: 'newerVersion' }],
  ['a missing session', (text) => spliceLines(text, 2, 1), { code: 'countMismatch' }],
  [
    'a line that is not JSON',
    (text) => spliceLines(text, 3, 1, '{"type":'),
    { code: 'invalidLine', lineNumber: 4 },
  ],
  [
    'a session without its student',
    (text) => spliceLines(text, 1, 1),
    { code: 'invalidLine', lineNumber: 2 },
  ],
  [
    'a level outside its category',
    (text) => text.replace('"level":1', '"level":16'),
    { code: 'invalidLine', lineNumber: 3, fieldPath: 'record.plan' },
  ],
  [
    'an id that contains the key separator',
    (text) => text.replaceAll('"sam"', '"sam:0"'),
    { code: 'invalidLine', lineNumber: 2 },
  ],
  ['lines after the footer', (text) => text + text, { code: 'invalidLine', lineNumber: 6 }],
])('names the cause for %s', async (_description, changeText, expectedError) => {
  await expect(previewBackup(app, changeText(backupText))).rejects.toMatchObject(expectedError);
});

it.each([
  ['a name of 41 characters', 'Zoë 李', 'x'.repeat(41), 'student.name'],
  ['a blank name', 'Zoë 李', ' ', 'student.name'],
  ['notes of 501 characters', '"notes":""', `"notes":"${'x'.repeat(501)}"`, 'student.notes'],
  ['a two-digit birth year', '"birthYear":null', '"birthYear":19', 'student.birthYear'],
  ['an id that every object has as a property', '"sam"', '"constructor"', 'student.id'],
])('names the field for %s', async (_description, validText, invalidText, fieldPath) => {
  const preview = previewBackup(app, backupText.replaceAll(validText, invalidText));
  await expect(preview).rejects.toMatchObject({ code: 'invalidLine', fieldPath });
});

it('reports a file that is cut at any byte after its signature as truncated', async () => {
  const bytes = Buffer.from(backupText.trimEnd());
  for (let length = '{"format":"fennlo-backup"'.length; length < bytes.length; length += 1) {
    const error = await previewBackup(app, bytes.subarray(0, length)).catch((reason) => reason);
    expect(error.code).toBe('truncated');
  }
});

it('refuses a file over 512 MB without reading it', async () => {
  const file = { byteCount: 512 * 1024 * 1024 + 1, readBytes: jest.fn(), release: jest.fn() };
  const preview = app.dispatch(previewRestore(file, IDLE_MONITOR));
  await expect(preview).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('refuses a line over 1 MB without reading the rest of it', async () => {
  const file = await pickBackupFile(app, spliceLines(backupText, 1, 0, 'x'.repeat(5_000_000)));
  const readBytes = jest.spyOn(file, 'readBytes');
  const preview = app.dispatch(previewRestore(file, IDLE_MONITOR));
  await expect(preview).rejects.toMatchObject({ code: 'lineTooLong', lineNumber: 2 });
  const [lastOffset] = readBytes.mock.lastCall;
  expect(lastOffset).toBeLessThan(1_100_000);
});

it('reads characters that span two chunks', async () => {
  const longText = '李'.repeat(300_000);
  await restoreFromBackup(app, backupText.replace(seed.records[0].trials[0].text, longText));
  expect((await readCaseload(app))[0].records[0].trials[0].text).toBe(longText);
});
