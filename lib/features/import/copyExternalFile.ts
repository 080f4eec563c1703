import { assertFreeStorage } from '@/lib/documents/assertFreeStorage';
import type { JobContext } from '@/lib/documents/context';
import { AppError } from '@/lib/model/errors';
import { MAX_FILE_SIZE_BYTES } from '@/lib/model/limits';
import type { ExternalFile } from '@/lib/services/fileStore';

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new AppError('FileTooLarge', `sizeBytes ${sizeBytes} is above ${MAX_FILE_SIZE_BYTES}`);
  }
}

/** Copies another app's file to `destinationPath`, within the size limit and the free storage. */
export async function copyExternalFile(
  context: JobContext,
  source: ExternalFile,
  destinationPath: string,
): Promise<void> {
  const { fileStore } = context.services;
  assertFileSize(source.sizeBytes ?? 0);
  assertFreeStorage(fileStore, source.sizeBytes ?? 0);
  await fileStore.copyExternalFile(source, destinationPath);
  // The other app may report no size, or a wrong one.
  assertFileSize(fileStore.getFileSize(destinationPath));
  await context.yieldControl();
}
