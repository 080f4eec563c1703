import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { readPageText } from '@/lib/documents/readPageText';
import { startPage } from '@/lib/model/job';
import { findMatches, type TextRange } from '@/lib/text/findMatches';

export interface SearchHit {
  pageIndex: number;
  /**
   * In the page's text. `getLineRects` locates it. Character boxes cost several times as much as the
   * text, so only a page on screen loads them.
   */
  range: TextRange;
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
    const text = await readPageText(context.services.pdfEngine, handle, pageIndex);
    const hits = findMatches(text, query).map((range) => ({ pageIndex, range }));
    hitsByPageIndex[pageIndex] = hits;
    if (hits.length > 0) onPageHits?.(hits);
  }
  return hitsByPageIndex.flat();
}
