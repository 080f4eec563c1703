import type { OpenDocument } from '@/lib/documents/openDocument';
import { createDocumentCacheDirectory } from '@/lib/documents/temporaryFiles';
import type { Services } from '@/lib/services/services';

/** Creates a directory that is deleted, at the latest, when `source` closes. */
function createPlaintextDirectory(services: Services, source: OpenDocument): string {
  const directory = `${source.renderDirectory}/${services.createUuid()}`;
  services.fileStore.createDirectory(directory);
  return directory;
}

/** Passes a new directory for decrypted content to `callback`, and deletes it afterwards. */
export async function withPlaintextDirectory<Result>(
  services: Services,
  source: OpenDocument,
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = createPlaintextDirectory(services, source);
  try {
    return await callback(directory);
  } finally {
    services.fileStore.deletePath(directory);
  }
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
    ? createPlaintextDirectory(services, protectedSource)
    : createDocumentCacheDirectory(services, documentId);
}
