import { createHash } from 'node:crypto';

import type { FileLocation, FileStore } from '@/lib/services/file-store';

export type FakeFileStore = FileStore & {
  /** Contents by full path, such as `cache/exports/report.csv`. */
  files: Map<string, Buffer>;
  /** While true, every write rejects. */
  isDiskFull: boolean;
  /** Keeps a byte order mark. */
  readText(location: FileLocation): string;
};

export function getFullPath({ directory, path }: FileLocation) {
  return `${directory}/${path}`;
}

export function createFakeFileStore() {
  const files = new Map<string, Buffer>();

  function readFile(location: FileLocation) {
    const content = files.get(getFullPath(location));
    if (!content) throw new Error(`No file exists at ${getFullPath(location)}.`);
    return content;
  }

  function listFullPaths(location: FileLocation) {
    return [...files.keys()].filter((path) => path.startsWith(`${getFullPath(location)}/`));
  }

  const fileStore: FakeFileStore = {
    files,
    isDiskFull: false,
    readText: (location) => readFile(location).toString(),
    async writeFile(location, content) {
      if (fileStore.isDiskFull) throw new Error('ENOSPC (No space left on device)');
      files.set(getFullPath(location), Buffer.from(content));
    },
    async appendText(location, text) {
      await fileStore.writeFile(location, Buffer.concat([readFile(location), Buffer.from(text)]));
    },
    async hasFile(location) {
      return files.has(getFullPath(location));
    },
    async computeSha256(location) {
      return createHash('sha256').update(readFile(location)).digest('hex');
    },
    async moveFile(source, destination) {
      files.set(getFullPath(destination), readFile(source));
      files.delete(getFullPath(source));
    },
    async deleteFile(location) {
      files.delete(getFullPath(location));
    },
    async deleteDirectory(location) {
      listFullPaths(location).forEach((path) => files.delete(path));
    },
    async listFileNames(location) {
      return listFullPaths(location).map((path) => path.slice(getFullPath(location).length + 1));
    },
    async getUri(location) {
      return `file:///${getFullPath(location)}`;
    },
  };
  return fileStore;
}
