export type AudioCacheEntry = {
  audioKey: string;
  /** Relative to the document directory, whose absolute path changes between iOS app updates. */
  localPath: string;
  bytes: number;
  sha256: string;
  durationMs: number;
  wordStartsMs: number[];
};
