/** expo-file-system on a temporary directory. It throws where the Swift and Kotlin sources throw. */
import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const SCHEME = 'file://';

class Entry {
  path: string;

  constructor(base: string | Entry, relativePath = '') {
    const basePath = typeof base === 'string' ? decodeURI(base.slice(SCHEME.length)) : base.path;
    this.path = join(basePath, relativePath);
  }

  get uri() {
    return SCHEME + encodeURI(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  /** Throws for an absent path. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
}

export class File extends Entry {
  get parentDirectory() {
    return new Directory(dirname(this.uri));
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }

  /** Rejects when the parent directory is absent. */
  write(content: string | Uint8Array, { append = false } = {}) {
    return fs.promises.writeFile(this.path, content, { flag: append ? 'a' : 'w' });
  }

  async digest(algorithm: string) {
    const content = await fs.promises.readFile(this.path);
    return createHash(algorithm).update(content).digest('hex');
  }

  /** Afterwards this object refers to the destination. */
  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    await fs.promises.rename(this.path, destination.path);
    this.path = destination.path;
  }

  open() {
    const descriptor = fs.openSync(this.path, 'r');
    const handle = {
      offset: 0,
      async readBytes(length: number) {
        // The read runs on another thread, so it fails if the handle is closed without awaiting it.
        await Promise.resolve();
        const buffer = new Uint8Array(length);
        return buffer.slice(0, fs.readSync(descriptor, buffer, 0, length, handle.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

export const FileMode = { ReadOnly: 'r' };

/** `temporary` is iOS's tmp directory, for which expo-file-system has no path. */
export const Paths = {} as Record<'document' | 'cache' | 'temporary', Directory>;

/** The native functions of expo-file-system/legacy run later, one at a time and in call order. */
function runOnNativeQueue<Result>(operation: () => Result) {
  return Promise.resolve().then(operation);
}

/** Rejects for an absent directory. */
export function readDirectoryAsync(uri: string) {
  return runOnNativeQueue(() => fs.readdirSync(new Directory(uri).path));
}

export function deleteAsync(uri: string, { idempotent = false } = {}) {
  const { path } = new Entry(uri);
  return runOnNativeQueue(() => fs.rmSync(path, { recursive: true, force: idempotent }));
}

/** Gives each test of the calling file an empty directory for each of `Paths`. */
export function setUpAppDirectories() {
  let root: Directory;
  beforeEach(() => {
    root = new Directory(SCHEME + fs.mkdtempSync(join(tmpdir(), 'fennlo-files-')));
    for (const name of ['document', 'cache', 'temporary'] as const) {
      Paths[name] = new Directory(root, name);
      Paths[name].create();
    }
  });
  afterEach(() => root.delete());
}
