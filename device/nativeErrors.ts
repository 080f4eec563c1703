import { AppError, type ErrorCode } from '@/lib/model/errors';

/** `ErrorCode` of EngineException.kt. */
export const MODULE_ERROR_CODES: ErrorCode[] = [
  'Cancelled',
  'WrongPassword',
  'Corrupt',
  'FileTooLarge',
  'LowStorage',
  'UnsupportedPassword',
  'OutOfMemory',
];

// The Expo libraries have no code for these conditions, but keep the system's message.
const DISK_FULL_PATTERN = /ENOSPC|No space left on device|database or disk is full/;
const OUT_OF_MEMORY_PATTERN = /OutOfMemoryError/;

export function getNativeErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

function findErrorCode(error: unknown): ErrorCode | undefined {
  const moduleCode = MODULE_ERROR_CODES.find((code) => code === getNativeErrorCode(error));
  if (moduleCode) return moduleCode;
  if (DISK_FULL_PATTERN.test(String(error))) return 'LowStorage';
  if (OUT_OF_MEMORY_PATTERN.test(String(error))) return 'OutOfMemory';
  return undefined;
}

/** Rethrows a native error as an `AppError` when its cause is known or `defaultCode` is given. */
export function throwNativeError(error: unknown, defaultCode?: ErrorCode): never {
  const code = findErrorCode(error) ?? defaultCode;
  if (code === undefined || error instanceof AppError) throw error;
  throw new AppError(code, String(error), { cause: error });
}

/** Runs a synchronous native call, and maps its error as `throwNativeError` does. */
export function callNative<Result>(call: () => Result): Result {
  try {
    return call();
  } catch (error) {
    return throwNativeError(error);
  }
}
