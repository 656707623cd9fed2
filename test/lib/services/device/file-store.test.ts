import { fileStore, getFile } from '@/lib/services/device/file-store';
import { setUpAppDirectories } from '@/test/support/expo-mocks/expo-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual('@/test/support/expo-mocks/expo-file-system'),
);
jest.mock('expo-file-system/legacy', () => jest.requireMock('expo-file-system'));

const DIRECTORY = { directory: 'document', path: 'audio' } as const;
const FILE = { directory: 'document', path: 'audio/clip.m4a' } as const;
const TEMPORARY_FILE = { directory: 'cache', path: 'downloads/nested/1' } as const;

setUpAppDirectories();

it('creates the parent directories of a written file', async () => {
  await fileStore.writeFile(TEMPORARY_FILE, 'abc');

  expect(await fileStore.hasFile(TEMPORARY_FILE)).toBe(true);
});

it('replaces the contents of an existing file', async () => {
  await fileStore.writeFile(FILE, 'first');
  await fileStore.writeFile(FILE, 'last');

  expect(await getFile(FILE).text()).toBe('last');
});

it('appends text', async () => {
  await fileStore.writeFile(FILE, 'Zo');
  await fileStore.appendText(FILE, 'ë');

  expect(await getFile(FILE).text()).toBe('Zoë');
});

it('refuses to append to an absent file', async () => {
  await fileStore.writeFile(FILE, 'header');
  await fileStore.deleteFile(FILE);

  await expect(fileStore.appendText(FILE, 'record')).rejects.toThrow('No file exists');
});

it('computes the SHA-256 of written bytes', async () => {
  await fileStore.writeFile(FILE, Uint8Array.of(97, 98, 99));

  expect(await fileStore.computeSha256(FILE)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('moves a file into a directory that does not exist yet', async () => {
  await fileStore.writeFile(TEMPORARY_FILE, 'abc');
  await fileStore.moveFile(TEMPORARY_FILE, FILE);

  expect(await fileStore.listFileNames(DIRECTORY)).toEqual(['clip.m4a']);
});

it('moves a file over an existing one', async () => {
  await fileStore.writeFile(FILE, 'old');
  await fileStore.writeFile(TEMPORARY_FILE, 'new');
  await fileStore.moveFile(TEMPORARY_FILE, FILE);

  expect(await getFile(FILE).text()).toBe('new');
});

it('deletes a directory with its contents', async () => {
  await fileStore.writeFile(FILE, 'abc');
  await fileStore.deleteDirectory(DIRECTORY);

  expect(await fileStore.hasFile(FILE)).toBe(false);
});

it('ignores the deletion of an absent file', async () => {
  await expect(fileStore.deleteFile(FILE)).resolves.toBeUndefined();
});

it('ignores the deletion of an absent directory', async () => {
  await expect(fileStore.deleteDirectory(DIRECTORY)).resolves.toBeUndefined();
});

it('lists no files for an absent directory', async () => {
  expect(await fileStore.listFileNames(DIRECTORY)).toEqual([]);
});

it('lists no files in a directory that is being deleted', async () => {
  await fileStore.writeFile(FILE, 'abc');
  void fileStore.deleteDirectory(DIRECTORY);

  expect(await fileStore.listFileNames(DIRECTORY)).toEqual([]);
});

it('rejects when an existing directory cannot be read', async () => {
  await fileStore.writeFile(FILE, 'abc');
  jest
    .spyOn(jest.requireMock('expo-file-system/legacy'), 'readDirectoryAsync')
    .mockRejectedValueOnce(new Error('EIO'));

  await expect(fileStore.listFileNames(DIRECTORY)).rejects.toThrow('EIO');
});
