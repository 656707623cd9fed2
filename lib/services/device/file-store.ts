import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileLocation, FileStore } from '../file-store';

export function getFile({ directory, path }: FileLocation): File {
  return new File(Paths[directory], path);
}

function getDirectory({ directory, path }: FileLocation): Directory {
  return new Directory(Paths[directory], path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

async function moveToLocation(file: File, destination: FileLocation): Promise<void> {
  const destinationFile = getFile(destination);
  createParentDirectory(destinationFile);
  await file.move(destinationFile, { overwrite: true });
}

/** Moves a file that another module created at `uri`, and deletes it if the move fails. */
export async function importFile(uri: string, destination: FileLocation): Promise<void> {
  try {
    await moveToLocation(new File(uri), destination);
  } finally {
    deleteIfPresent(new File(uri));
  }
}

export const fileStore: FileStore = {
  async writeFile(location, content) {
    const file = getFile(location);
    createParentDirectory(file);
    await file.write(content);
  },
  async appendText(location, text) {
    const file = getFile(location);
    // `write` would recreate a file that the system removed from the cache, without its beginning.
    if (!file.exists) throw new Error(`No file exists at ${file.uri}.`);
    await file.write(text, { append: true });
  },
  hasFile: async (location) => getFile(location).exists,
  computeSha256: async (location) => getFile(location).digest('SHA-256'),
  moveFile: async (source, destination) => moveToLocation(getFile(source), destination),
  deleteFile: async (location) => deleteIfPresent(getFile(location)),
  // `Directory.delete()` blocks the JavaScript thread until every file is gone.
  deleteDirectory: async (location) =>
    deleteAsync(getDirectory(location).uri, { idempotent: true }),
  async listFileNames(location) {
    const directory = getDirectory(location);
    // `Directory.list()` blocks the JavaScript thread while it creates a native object for each file.
    return readDirectoryAsync(directory.uri).catch((error: unknown) => {
      // Checked after the read, since a pending `deleteDirectory` runs before it.
      if (directory.exists) throw error;
      return [];
    });
  },
  getUri: async (location) => getFile(location).uri,
};
