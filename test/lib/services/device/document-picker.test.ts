import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '@/lib/services/device/document-picker';
import { File, Paths, setUpAppDirectories } from '@/test/support/expo-mocks/expo-file-system';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/expo-mocks/expo-file-system'),
);

setUpAppDirectories();

/** The picker copies the file into the cache directory. Some providers report no `size`. */
async function pickFile(text: string) {
  const copy = new File(Paths.cache, 'picked.jsonl');
  await copy.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri }] });
  return { copy, pickedFile: await documentPicker.pickFile() };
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

it("deletes the picker's copy on release", async () => {
  const { copy, pickedFile } = await pickFile('records');
  await pickedFile.release();

  expect(copy.exists).toBe(false);
});
