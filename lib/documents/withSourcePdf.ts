import { AppError, hasErrorCode } from '@/lib/model/errors';
import { MalformedPdfError } from '@/lib/pdf/malformedPdfError';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import { readPdf } from '@/lib/pdf/reader/readPdf';

import type { JobContext } from './context';
import { decryptSource } from './decryptSource';
import type { OpenPdfFile } from './openPdfFile';
import { withTemporaryDirectory } from './temporaryFiles';

type PdfCallback<Result> = (pdf: PdfFile, temporaryDirectory: string) => Promise<Result>;

function isMalformedFileError(error: unknown, path: string): boolean {
  return error instanceof MalformedPdfError && error.path === path;
}

/**
 * Page indexes come from the renderer. A page tree that it reads differently would misplace edits,
 * or replace a page that it displays with a blank one.
 */
async function assertSamePages(
  { services }: JobContext,
  source: OpenPdfFile,
  { pages }: PdfFile,
  path: string,
): Promise<void> {
  if (pages.length !== source.pageCount) {
    throw new MalformedPdfError(path, `${pages.length} pages, expected ${source.pageCount}`);
  }
  for (const [pageIndex, page] of pages.entries()) {
    if (!page.isMissing) continue;
    try {
      await services.pdfEngine.getPageSize(source.handle, pageIndex);
    } catch (error) {
      if (hasErrorCode(error, 'Corrupt')) continue;
      throw error;
    }
    throw new MalformedPdfError(path, `pageIndex ${pageIndex} is missing, but the renderer has it`);
  }
}

/**
 * Passes the source's objects to `callback`, from a decrypted or repaired copy when the file cannot
 * be read directly. Objects are parsed on first use, so damage can surface inside `callback`, which
 * then runs again on the repaired copy.
 */
export async function withSourcePdf<Result>(
  context: JobContext,
  source: OpenPdfFile,
  callback: PdfCallback<Result>,
): Promise<Result> {
  async function runCallback(path: string, directory: string): Promise<Result> {
    const pdf = await readPdf(context.services.fileStore, path, context);
    try {
      await assertSamePages(context, source, pdf, path);
      return await callback(pdf, directory);
    } finally {
      pdf.close();
    }
  }

  if (source.password === null) {
    try {
      return await withTemporaryDirectory(context.services, (directory) =>
        runCallback(source.path, directory),
      );
    } catch (error) {
      if (!isMalformedFileError(error, source.path)) throw error;
    }
  }
  return withTemporaryDirectory(context.services, async (directory) => {
    const path = await decryptSource(context, source, directory);
    try {
      return await runCallback(path, directory);
    } catch (error) {
      if (!isMalformedFileError(error, path)) throw error;
      throw new AppError('Corrupt', 'The repaired copy is malformed', { cause: error });
    }
  });
}
