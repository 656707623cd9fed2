export type PickedFile = {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Closes the file and deletes the picker's copy of it. */
  release(): Promise<void>;
};

export type DocumentPicker = {
  /** Returns null when the operator cancels. */
  pickFile(): Promise<PickedFile | null>;
};
