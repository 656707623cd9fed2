type BackupErrorCode =
  | 'empty'
  | 'fileTooLarge'
  | 'lineTooLong'
  | 'notUtf8'
  | 'carriageReturns'
  | 'foreign'
  | 'newerVersion'
  | 'invalidLine'
  | 'truncated'
  | 'countMismatch'
  | 'recordsTooLarge'
  | 'writeFailed';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    /** Counts from 1. Set when one line is the cause. */
    readonly lineNumber?: number,
    /** Such as `student.name`. Set when one field of that line is the cause. */
    readonly fieldPath?: string,
  ) {
    super(`The backup operation failed with code "${code}".`);
  }
}
