import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { readPageText } from '@/lib/documents/readPageText';
import type { PageRect } from '@/lib/model/geometry';
import { startPage } from '@/lib/model/job';
import type { PdfEngine } from '@/lib/services/pdfEngine';
import { findMatches } from '@/lib/text/findMatches';
import { getLineRects } from '@/lib/text/getLineRects';

export interface SearchHit {
  pageIndex: number;
  /** One rectangle for each line of the match. */
  rects: PageRect[];
}

async function searchPage(
  pdfEngine: PdfEngine,
  handle: number,
  pageIndex: number,
  query: string,
): Promise<SearchHit[]> {
  // Character boxes cost far more than text, so only a page with a match loads them.
  const matches = findMatches(await readPageText(pdfEngine, handle, pageIndex), query);
  if (matches.length === 0) return [];
  const characters = await pdfEngine.extractPageCharacters(handle, pageIndex);
  return matches.map((match) => ({ pageIndex, rects: getLineRects(characters, match) }));
}

/**
 * Returns every hit in page order, and passes each page's hits to `onPageHits` as they are found.
 * The search starts at `startPageIndex` and wraps around.
 */
export async function searchDocument(
  context: JobContext,
  { handle, pageCount }: OpenDocument,
  query: string,
  onPageHits?: (hits: SearchHit[]) => void,
  startPageIndex = 0,
): Promise<SearchHit[]> {
  const hitsByPageIndex: SearchHit[][] = [];
  for (let searchedCount = 0; searchedCount < pageCount; searchedCount++) {
    await startPage(context, searchedCount, pageCount);
    const pageIndex = (startPageIndex + searchedCount) % pageCount;
    const hits = await searchPage(context.services.pdfEngine, handle, pageIndex, query);
    hitsByPageIndex[pageIndex] = hits;
    if (hits.length > 0) onPageHits?.(hits);
  }
  return hitsByPageIndex.flat();
}
