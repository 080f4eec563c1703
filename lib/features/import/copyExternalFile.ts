import { assertFreeStorage } from '@/lib/documents/assertFreeStorage';
import { assertFileSizeWithinLimit } from '@/lib/documents/assertLimits';
import type { JobContext } from '@/lib/documents/context';
import type { ExternalFile } from '@/lib/services/fileStore';

/** Copies another app's file to `destinationPath`, within the size limit and the free storage. */
export async function copyExternalFile(
  context: JobContext,
  source: ExternalFile,
  destinationPath: string,
): Promise<void> {
  const { fileStore } = context.services;
  assertFileSizeWithinLimit(source.sizeBytes ?? 0);
  assertFreeStorage(fileStore, source.sizeBytes ?? 0);
  await fileStore.copyExternalFile(source, destinationPath);
  // The other app may report no size, or a wrong one.
  assertFileSizeWithinLimit(fileStore.getFileSize(destinationPath));
  await context.yieldControl();
}
