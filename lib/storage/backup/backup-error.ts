export type BackupErrorCode =
  | 'empty'
  | 'fileTooLarge'
  | 'lineTooLong'
  | 'notUtf8'
  | 'foreign'
  | 'newerVersion'
  | 'invalidLine'
  | 'truncated'
  | 'countMismatch'
  | 'writeFailed';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    /** Counts from 1. Set when one line is the cause. */
    readonly lineNumber?: number,
  ) {
    super(`The backup operation failed with code "${code}".`);
  }
}
