import { AppError, type ErrorCode } from '@/lib/model/errors';
import { startPage } from '@/lib/model/job';
import { inspectPage } from '@/lib/pdf/inspectPage';

import type { JobContext } from './context';
import type { OpenPdfFile } from './openPdfFile';
import { readPageText } from './readPageText';
import { withSourcePdf } from './withSourcePdf';

const UNREADABLE_OBJECTS_CODES: ErrorCode[] = [
  'Corrupt',
  'TooComplex',
  'DecryptionFailed',
  'LowStorage',
  'OutOfMemory',
];

async function findPageWithText(
  context: JobContext,
  file: OpenPdfFile,
  firstPageIndex: number,
): Promise<number | null> {
  for (let pageIndex = firstPageIndex; pageIndex < file.pageCount; pageIndex++) {
    await startPage(context, pageIndex, file.pageCount, 'verifying');
    const text = await readPageText(context.services.pdfEngine, file.handle, pageIndex);
    if (text.trim() !== '') return pageIndex;
  }
  return null;
}

/** Returns true when some page has text and is not a scan with only a footer or a stamp. */
export async function hasSearchableText(context: JobContext, file: OpenPdfFile): Promise<boolean> {
  const firstPageIndex = await findPageWithText(context, file, 0);
  if (firstPageIndex === null) return false;
  try {
    return await withSourcePdf(context, file, async (pdf) => {
      let pageIndex: number | null = firstPageIndex;
      while (pageIndex !== null) {
        const page = pdf.pages[pageIndex];
        if (page && !(await inspectPage(page, context)).isScanned) return true;
        pageIndex = await findPageWithText(context, file, pageIndex + 1);
      }
      return false;
    });
  } catch (error) {
    // A file that displays but cannot be edited still belongs in the library, and it has text.
    if (error instanceof AppError && UNREADABLE_OBJECTS_CODES.includes(error.code)) return true;
    throw error;
  }
}
