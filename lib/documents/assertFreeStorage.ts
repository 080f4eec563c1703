import { AppError } from '@/lib/model/errors';
import type { FileStore } from '@/lib/services/fileStore';

const STORAGE_FACTOR = 2;
/** The decrypted source, the edited copy, the encryption's scratch file and the output. */
const REWRITE_STORAGE_FACTOR = 4;

/** Throws `LowStorage` unless there is room to process a file of `sizeBytes`. */
export function assertFreeStorage(
  fileStore: FileStore,
  sizeBytes: number,
  { needsDecryption = false } = {},
): void {
  const requiredBytes = sizeBytes * (needsDecryption ? REWRITE_STORAGE_FACTOR : STORAGE_FACTOR);
  const freeBytes = fileStore.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'LowStorage',
      `freeBytes ${freeBytes} is below requiredBytes ${requiredBytes}`,
    );
  }
}
