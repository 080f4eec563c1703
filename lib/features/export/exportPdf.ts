import type { JobContext } from '@/lib/documents/context';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import type { Document } from '@/lib/model/document';
import type { SaveOutcome } from '@/lib/services/exportTarget';

import { copyDocumentFile } from './copyDocumentFile';
import { createBaseName } from './fileNames';

/** Offers the document's file, as stored, in the save dialog. */
export function exportPdf(context: JobContext, document: Document): Promise<SaveOutcome> {
  return withTemporaryDirectory(context.services, async (directory) => {
    const path = `${directory}/${createBaseName(document.title)}.pdf`;
    await copyDocumentFile(context, document, path);
    return context.services.exportTarget.saveFile(path, 'application/pdf');
  });
}
