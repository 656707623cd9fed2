import { delMany, entries, set } from 'idb-keyval';
import { sha256 } from 'js-sha256';
import once from 'lodash/once';

import type { FileLocation, FileStore } from '@/lib/services/file-store';

/** A handle to each file. Like a phone's file system, it gives a file's URI without waiting for I/O. */
const loadBlobs = once(async () => new Map(await entries<string, Blob>()));

function getKey({ directory, path }: FileLocation): string {
  return `${directory}/${path}`;
}

async function listKeys(directory: FileLocation): Promise<string[]> {
  const allKeys = [...(await loadBlobs()).keys()];
  return allKeys.filter((key) => key.startsWith(`${getKey(directory)}/`));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export async function readBlob(location: FileLocation): Promise<Blob> {
  const blob = (await loadBlobs()).get(getKey(location));
  if (!blob) throw new Error(`No file exists at ${getKey(location)}.`);
  return blob;
}

export async function writeBlob(location: FileLocation, blob: Blob): Promise<void> {
  await set(getKey(location), blob);
  (await loadBlobs()).set(getKey(location), blob);
}

async function deleteBlobs(keys: string[]): Promise<void> {
  await delMany(keys);
  const blobs = await loadBlobs();
  for (const key of keys) blobs.delete(key);
}

/** Keeps each file in IndexedDB, so that it survives a reload. */
export const browserFileStore: FileStore = {
  writeFile: (location, content) => writeBlob(location, new Blob([content as BlobPart])),
  appendText: async (location, text) =>
    writeBlob(location, new Blob([await readBlob(location), text])),
  hasFile: async (location) => (await loadBlobs()).has(getKey(location)),
  async computeSha256(location) {
    const blob = await readBlob(location);
    return sha256(await blob.arrayBuffer());
  },
  async moveFile(source, destination) {
    await writeBlob(destination, await readBlob(source));
    await deleteBlobs([getKey(source)]);
  },
  deleteFile: (location) => deleteBlobs([getKey(location)]),
  deleteDirectory: async (location) => deleteBlobs(await listKeys(location)),
  listFileNames: async (location) => (await listKeys(location)).map(getFileName),
  getUri: async (location) => URL.createObjectURL(await readBlob(location)),
};
