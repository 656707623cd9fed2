import { del, delMany, get, keys, set } from 'idb-keyval';
import { sha256 } from 'js-sha256';

import type { FileLocation, FileStore } from '@/lib/services/file-store';

function getKey({ directory, path }: FileLocation): string {
  return `${directory}/${path}`;
}

async function listKeys(directory: FileLocation): Promise<string[]> {
  const allKeys = await keys<string>();
  return allKeys.filter((key) => key.startsWith(`${getKey(directory)}/`));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export async function readBlob(location: FileLocation): Promise<Blob> {
  const blob = await get<Blob>(getKey(location));
  if (!blob) throw new Error(`No file exists at ${getKey(location)}.`);
  return blob;
}

export function writeBlob(location: FileLocation, blob: Blob): Promise<void> {
  return set(getKey(location), blob);
}

/** Keeps each file in IndexedDB, so that it survives a reload. */
export const browserFileStore: FileStore = {
  writeFile: (location, content) => writeBlob(location, new Blob([content as BlobPart])),
  appendText: async (location, text) =>
    writeBlob(location, new Blob([await readBlob(location), text])),
  hasFile: async (location) => (await get(getKey(location))) !== undefined,
  async computeSha256(location) {
    const blob = await readBlob(location);
    return sha256(await blob.arrayBuffer());
  },
  async moveFile(source, destination) {
    await writeBlob(destination, await readBlob(source));
    await del(getKey(source));
  },
  deleteFile: (location) => del(getKey(location)),
  deleteDirectory: async (location) => delMany(await listKeys(location)),
  listFileNames: async (location) => (await listKeys(location)).map(getFileName),
  getUri: async (location) => URL.createObjectURL(await readBlob(location)),
};
