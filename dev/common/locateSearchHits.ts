import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { searchDocument } from '@/lib/features/viewer/searchDocument';
import type { PageRect } from '@/lib/model/geometry';
import { getLineRects } from '@/lib/text/getLineRects';

export interface LocatedHit {
  pageIndex: number;
  rects: PageRect[];
}

/** Returns what the Viewer highlights for `query`, on every page. */
export async function locateSearchHits(
  context: JobContext,
  source: OpenDocument,
  query: string,
): Promise<LocatedHit[]> {
  const locatedHits: LocatedHit[] = [];
  for (const { pageIndex, range } of await searchDocument(context, source, query)) {
    const characters = await context.services.pdfEngine.extractPageCharacters(
      source.handle,
      pageIndex,
    );
    locatedHits.push({ pageIndex, rects: getLineRects(characters, range) });
  }
  return locatedHits;
}
