import { assertPageCountWithinLimit } from '@/lib/documents/assertLimits';
import type { JobContext } from '@/lib/documents/context';
import { hasSearchableText } from '@/lib/documents/hasSearchableText';
import { openPdfFile, withOpenPdfFile } from '@/lib/documents/openPdfFile';
import { storeDocument } from '@/lib/documents/storeDocument';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import type { Document } from '@/lib/model/document';
import { AppError } from '@/lib/model/errors';
import { startStage } from '@/lib/model/job';
import type { ExternalFile } from '@/lib/services/fileStore';

import { copyExternalFile } from './copyExternalFile';
import { openWithPassword, type RequestPassword } from './openWithPassword';

/** Copies a PDF into the library, byte for byte. The source is only read. */
export async function importPdf(
  context: JobContext,
  source: ExternalFile,
  requestPassword: RequestPassword,
): Promise<Document> {
  await startStage(context, 'preparing');
  return withTemporaryDirectory(context.services, async (directory) => {
    const path = `${directory}/imported.pdf`;
    await copyExternalFile(context, source, path);
    const { pdfEngine } = context.services;
    return withOpenPdfFile(
      pdfEngine,
      await openWithPassword((password) => openPdfFile(pdfEngine, path, password), requestPassword),
      async (file) => {
        if (file.pageCount === 0) throw new AppError('Corrupt', 'pageCount is 0');
        assertPageCountWithinLimit(file.pageCount);
        return storeDocument(context, {
          file,
          title: source.name.replace(/\.pdf$/i, ''),
          operation: 'import_pdf',
          isSearchable: await hasSearchableText(context, file),
        });
      },
    );
  });
}
