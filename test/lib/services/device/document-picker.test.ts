import { globSync } from 'node:fs';

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documentPicker } from '@/lib/services/device/document-picker';
import { fileStore } from '@/lib/services/device/file-store';
import { deleteExportFiles } from '@/lib/storage/export-files';
import { File, Paths, setUpAppDirectories } from '@/test/support/expo-mocks/expo-file-system';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/expo-mocks/expo-file-system'),
);
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));

setUpAppDirectories();

function listCopies() {
  return globSync([`${Paths.cache.path}/*/*`, `${Paths.temporary.path}/*/*`]);
}

/** iOS makes a copy of its own, before the optional one. Some providers report no `size`. */
async function pickFile(text: string) {
  const original = new File(Paths.document, 'original.jsonl');
  const files = [original];
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
    if (Platform.OS === 'ios') files.push(new File(Paths.temporary, 'app-Inbox/original.jsonl'));
    if (copyToCacheDirectory) files.push(new File(Paths.cache, 'DocumentPicker/1.jsonl'));
    for (const file of files) file.parentDirectory.create({ idempotent: true });
    await Promise.all(files.map((file) => file.write(text)));
    return { canceled: false, assets: [{ uri: files.at(-1).uri }] };
  });
  return { original, pickedFile: await documentPicker.pickFile() };
}

it('returns null when the operator cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

it('measures the file in bytes', async () => {
  const { pickedFile } = await pickFile('Zoë');

  expect(pickedFile.byteCount).toBe(4);
});

it('reads an earlier range after a later one', async () => {
  const { pickedFile } = await pickFile('0123456789');
  await pickedFile.readBytes(6, 3);

  expect(Buffer.from(await pickedFile.readBytes(1, 3)).toString()).toBe('123');
});

it('returns fewer bytes at the end of the file', async () => {
  const { pickedFile } = await pickFile('0123456789');

  expect(await pickedFile.readBytes(8, 100)).toHaveLength(2);
});

it('leaves no copy after the release', async () => {
  const { pickedFile } = await pickFile('records');
  await pickedFile.release();

  expect(listCopies()).toEqual([]);
});

it('keeps the original file after the release', async () => {
  const { original, pickedFile } = await pickFile('records');
  await pickedFile.release();

  expect(original.exists).toBe(true);
});

it('keeps an unreleased copy only where the next launch deletes it', async () => {
  await pickFile('records');
  await deleteExportFiles(fileStore);

  expect(listCopies()).toEqual([]);
});

it('reads the file after the system empties the temporary directory', async () => {
  const { pickedFile } = await pickFile('records');
  Paths.temporary.delete();

  expect(await pickedFile.readBytes(0, 7)).toHaveLength(7);
});

it('leaves no copy when it cannot be moved', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(pickFile('records')).rejects.toThrow('ENOSPC');
  expect(listCopies()).toEqual([]);
});
