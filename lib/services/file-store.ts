/** A path relative to one of the app's private directories. The system may empty `cache`. */
export type FileLocation = { directory: 'document' | 'cache'; path: string };

export type FileStore = {
  /** Creates missing parent directories and replaces an existing file. Text is written as UTF-8. */
  writeFile(location: FileLocation, content: string | Uint8Array): Promise<void>;
  /** Rejects when the file is absent. */
  appendText(location: FileLocation, text: string): Promise<void>;
  hasFile(location: FileLocation): Promise<boolean>;
  /** Returns lowercase hexadecimal. */
  computeSha256(location: FileLocation): Promise<string>;
  /** Creates missing parent directories and replaces an existing file at `destination`. */
  moveFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(location: FileLocation): Promise<void>;
  /** Deletes the contents too. Does nothing when the directory is absent. */
  deleteDirectory(location: FileLocation): Promise<void>;
  /** Returns an empty list when the directory is absent. */
  listFileNames(location: FileLocation): Promise<string[]>;
  getUri(location: FileLocation): Promise<string>;
};
