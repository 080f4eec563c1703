import type { LibraryContext } from '@/lib/documents/context';
import { deleteOrphanFiles } from '@/lib/documents/deleteOrphanFiles';
import { deleteDocumentCache } from '@/lib/documents/temporaryFiles';
import type { Document } from '@/lib/model/document';

/** Deletes each document's rows, file, thumbnail, rendered pages and shared copies. Its copies stay. */
export async function deleteDocuments(
  library: LibraryContext,
  documents: Document[],
): Promise<void> {
  for (const { id, filePath, thumbnailPath } of documents) {
    await library.repo.documents.deleteDocument(id);
    await deleteOrphanFiles(
      library,
      thumbnailPath === null ? [filePath] : [filePath, thumbnailPath],
    );
    await deleteDocumentCache(library.services, id);
  }
}
