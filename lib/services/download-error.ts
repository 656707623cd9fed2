export type DownloadErrorCode =
  | 'unreachable'
  | 'timeout'
  | 'httpError'
  | 'captivePortal'
  | 'malformedManifest'
  | 'unsafeAudioKey'
  | 'clipNotPublished'
  | 'checksumMismatch'
  | 'storageError';

/** `code` selects the text that the operator sees. `message` is for developers. */
export class DownloadError extends Error {
  readonly code: DownloadErrorCode;

  constructor(code: DownloadErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DownloadError';
    this.code = code;
  }
}
