export type ErrorCode =
  | 'Cancelled'
  | 'WrongPassword'
  | 'Corrupt'
  | 'FileTooLarge'
  | 'TooComplex'
  | 'TooManyScanPages'
  | 'LowStorage'
  | 'FileMissing'
  | 'DecryptionFailed'
  | 'UnsupportedPassword'
  | 'OutOfMemory'
  | 'OutputInvalid'
  | 'OcrUnavailable'
  | 'RedactionUnverified'
  | 'SizeLimitUnreachable'
  | 'ExportFailed'
  | 'MigrationFailed'
  | 'NewerDatabase';

/** An anticipated failure. `message` is for developers; `describeError` gives the user's words. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
