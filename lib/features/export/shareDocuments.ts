import type { JobContext } from '@/lib/documents/context';
import { createDocumentCacheDirectory } from '@/lib/documents/temporaryFiles';
import type { Document } from '@/lib/model/document';
import { startStage } from '@/lib/model/job';

import { copyDocumentFile } from './copyDocumentFile';
import { createBaseName, createUniqueName } from './fileNames';

/** Opens the share sheet with the documents' files as stored, each named after its title. */
export async function shareDocuments(context: JobContext, documents: Document[]): Promise<void> {
  const { fileStore, exportTarget } = context.services;
  const names: string[] = [];
  const paths: string[] = [];
  await startStage(context, 'preparing');
  try {
    for (const document of documents) {
      const name = createUniqueName(createBaseName(document.title), names);
      const path = `${createDocumentCacheDirectory(context.services, document.id)}/${name}.pdf`;
      names.push(name);
      paths.push(path);
      await copyDocumentFile(context, document, path);
    }
    await exportTarget.shareFiles(paths, 'application/pdf');
  } catch (error) {
    for (const path of paths) fileStore.deletePath(path);
    throw error;
  }
}
