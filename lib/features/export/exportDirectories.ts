import type { OpenDocument } from '@/lib/documents/openDocument';
import {
  createDocumentCacheDirectory,
  createUniqueDirectory,
  withTemporaryDirectory,
} from '@/lib/documents/temporaryFiles';
import type { Services } from '@/lib/services/services';

/** Like `withTemporaryDirectory`, for decrypted content: closing `source` deletes it too. */
export function withPlaintextDirectory<Result>(
  services: Services,
  source: OpenDocument,
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryDirectory(services, callback, source.renderDirectory);
}

/**
 * Creates the directory of the files that leave the app. It lasts until the next start, because a
 * recipient may read them late, unless they are the decrypted pages of `protectedSource`.
 */
export function createOutputDirectory(
  services: Services,
  documentId: string,
  protectedSource: OpenDocument | null,
): string {
  return protectedSource
    ? createUniqueDirectory(services, protectedSource.renderDirectory)
    : createDocumentCacheDirectory(services, documentId);
}
