import { AppError, hasErrorCode } from '@/lib/model/errors';

import { assertFreeStorage } from './assertFreeStorage';
import type { JobContext } from './context';
import type { OpenPdfFile } from './openPdfFile';
import { toLegacyPassword, tryPasswords } from './password';

/** Writes an unencrypted, repaired copy of `source` into `directory`, and returns its path. */
export async function decryptSource(
  { services, signal }: JobContext,
  source: OpenPdfFile,
  directory: string,
): Promise<string> {
  const { fileStore, pdfEngine } = services;
  assertFreeStorage(fileStore, fileStore.getFileSize(source.path), { needsDecryption: true });
  const outputPath = `${directory}/decrypted.pdf`;
  const password = source.password ?? '';
  try {
    await tryPasswords([password, toLegacyPassword(password)], (form) =>
      pdfEngine.decryptFile(source.path, outputPath, form, { signal }),
    );
  } catch (error) {
    // The renderer accepted this password, so the rewriting library lacks the file's scheme.
    if (!hasErrorCode(error, 'WrongPassword')) throw error;
    throw new AppError('DecryptionFailed', 'decryptFile rejected a valid password', {
      cause: error,
    });
  }
  return outputPath;
}
