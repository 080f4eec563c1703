import { hasErrorCode } from '@/lib/model/errors';
import type { PdfEngine } from '@/lib/services/pdfEngine';

/** Returns the page's text. A page that the engine cannot load has none. */
export async function readPageText(
  pdfEngine: PdfEngine,
  handle: number,
  pageIndex: number,
): Promise<string> {
  try {
    return await pdfEngine.extractPageText(handle, pageIndex);
  } catch (error) {
    if (hasErrorCode(error, 'Corrupt')) return '';
    throw error;
  }
}
