import { assertPageCountWithinLimit } from '@/lib/documents/assertLimits';
import type { JobContext } from '@/lib/documents/context';
import { hasSearchableText } from '@/lib/documents/hasSearchableText';
import { openPdfFile, withOpenPdfFile, type OpenPdfFile } from '@/lib/documents/openPdfFile';
import { storeDocument } from '@/lib/documents/storeDocument';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import type { Document } from '@/lib/model/document';
import { AppError, hasErrorCode } from '@/lib/model/errors';
import { startStage } from '@/lib/model/job';
import type { ExternalFile } from '@/lib/services/fileStore';

import { copyExternalFile } from './copyExternalFile';

/** Asks the user for the password. Resolves with null when they cancel. */
export type RequestPassword = (request: { wasIncorrect: boolean }) => Promise<string | null>;

async function unlockFile(
  context: JobContext,
  path: string,
  requestPassword: RequestPassword,
): Promise<OpenPdfFile> {
  let password: string | null = null;
  for (;;) {
    try {
      return await openPdfFile(context.services.pdfEngine, path, password);
    } catch (error) {
      if (!hasErrorCode(error, 'WrongPassword')) throw error;
    }
    password = await requestPassword({ wasIncorrect: password !== null });
    if (password === null) throw new AppError('Cancelled', 'requestPassword resolved with null');
  }
}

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
    return withOpenPdfFile(
      context.services.pdfEngine,
      await unlockFile(context, path, requestPassword),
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
