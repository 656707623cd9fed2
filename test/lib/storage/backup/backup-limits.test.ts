import * as backupFormat from '@/lib/storage/backup/backup-format';
import { createBackupText, previewBackup } from '@/test/support/backup-actions';
import { createStudent } from '@/test/support/factories';
import { launchSeededStore, launchStore, type StoreApp } from '@/test/support/storage-actions';
import { createHistory } from '@/test/support/storage-factories';

// A plain object, so that a test can replace a limit.
jest.mock('@/lib/storage/backup/backup-format', () => ({
  __esModule: true,
  ...jest.requireActual('@/lib/storage/backup/backup-format'),
}));

let app: StoreApp;
let byteCount: number;

beforeEach(async () => {
  // The name has more bytes than characters.
  const students = [createStudent({ id: 'zoe', name: 'Zoë' })];
  app = await launchSeededStore({ students, records: createHistory('zoe', 2) });
  byteCount = Buffer.byteLength(await createBackupText(app));
});

afterEach(() => jest.restoreAllMocks());

it('writes a restorable backup of exactly the maximum size', async () => {
  jest.replaceProperty(backupFormat, 'MAX_BACKUP_BYTES', byteCount);
  const preview = await previewBackup(await launchStore(), await createBackupText(app));
  expect(preview.sessionCount).toBe(2);
});

it('fails for a backup that is one byte too large to restore', async () => {
  jest.replaceProperty(backupFormat, 'MAX_BACKUP_BYTES', byteCount - 1);
  await expect(createBackupText(app)).rejects.toMatchObject({ code: 'recordsTooLarge' });
});

it('fails for a line that is too long to restore', async () => {
  jest.replaceProperty(backupFormat, 'MAX_LINE_BYTES', 500);
  await expect(createBackupText(app)).rejects.toMatchObject({ code: 'recordsTooLarge' });
});
