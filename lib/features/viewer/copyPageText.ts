import type { OpenDocument } from '@/lib/documents/openDocument';
import { readPageText } from '@/lib/documents/readPageText';
import type { Services } from '@/lib/services/services';
import { removeHyphenation } from '@/lib/text/removeHyphenation';

/** Returns false, and leaves the clipboard as it is, when the page has no text. */
export async function copyPageText(
  services: Services,
  source: OpenDocument,
  pageIndex: number,
): Promise<boolean> {
  const pageText = await readPageText(services.pdfEngine, source.handle, pageIndex);
  const text = removeHyphenation(pageText).replaceAll('\r\n', '\n').trim();
  if (text === '') return false;
  await services.copyToClipboard(text);
  return true;
}
