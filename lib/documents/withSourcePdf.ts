import { AppError } from '@/lib/model/errors';
import { MalformedPdfError } from '@/lib/pdf/malformedPdfError';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import { readPdf } from '@/lib/pdf/reader/readPdf';

import type { JobContext } from './context';
import { decryptSource, type PdfSource } from './decryptSource';
import { withTemporaryDirectory } from './temporaryFiles';

type PdfCallback<Result> = (pdf: PdfFile, temporaryDirectory: string) => Promise<Result>;

function isMalformedFileError(error: unknown, path: string): boolean {
  return error instanceof MalformedPdfError && error.path === path;
}

async function withPdf<Result>(
  context: JobContext,
  path: string,
  directory: string,
  callback: PdfCallback<Result>,
): Promise<Result> {
  const pdf = await readPdf(context.services.fileStore, path, context);
  try {
    return await callback(pdf, directory);
  } finally {
    pdf.close();
  }
}

/**
 * Passes the source's objects to `callback`, from a decrypted or repaired copy when the file cannot
 * be read directly. Objects are parsed on first use, so damage can surface inside `callback`, which
 * then runs again on the repaired copy.
 */
export async function withSourcePdf<Result>(
  context: JobContext,
  source: PdfSource & { pageCount: number },
  callback: PdfCallback<Result>,
): Promise<Result> {
  const runCallback = (path: string, directory: string): Promise<Result> =>
    withPdf(context, path, directory, (pdf) => {
      // Page indexes come from the renderer. A page tree that it reads differently would misplace edits.
      if (pdf.pages.length !== source.pageCount) {
        throw new MalformedPdfError(
          path,
          `${pdf.pages.length} pages, expected ${source.pageCount}`,
        );
      }
      return callback(pdf, directory);
    });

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
