import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { documentPicker } from '@/lib/services/device/document-picker';
import { File, Paths, setUpAppDirectories } from '@/test/support/expo-mocks/expo-file-system';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/expo-mocks/expo-file-system'),
);

setUpAppDirectories();

/** iOS makes a copy of its own, before the optional one. Some providers report no `size`. */
async function pickFile(text: string) {
  const original = new File(Paths.document, 'original.jsonl');
  const files = [original];
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
    if (Platform.OS === 'ios') files.push(new File(Paths.cache, 'inbox-copy.jsonl'));
    if (copyToCacheDirectory) files.push(new File(Paths.cache, 'cache-copy.jsonl'));
    await Promise.all(files.map((file) => file.write(text)));
    return { canceled: false, assets: [{ uri: files.at(-1).uri }] };
  });
  return { original, files, pickedFile: await documentPicker.pickFile() };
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

it('leaves only the original file after the release', async () => {
  const { original, files, pickedFile } = await pickFile('records');
  await pickedFile.release();

  expect(files.filter((file) => file.exists)).toEqual([original]);
});
