import { assertFreeStorage } from '@/lib/documents/assertFreeStorage';
import type { JobContext } from '@/lib/documents/context';
import { assertFileExists } from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';

/** Copies the document's file byte for byte, which needs no password. */
export async function copyDocumentFile(
  context: JobContext,
  document: Document,
  outputPath: string,
): Promise<void> {
  const { fileStore } = context.services;
  assertFileExists(fileStore, document);
  assertFreeStorage(fileStore, document.sizeBytes);
  await fileStore.copyFile(document.filePath, outputPath);
  await context.yieldControl();
}
