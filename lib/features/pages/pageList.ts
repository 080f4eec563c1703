import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Rotation } from '@/lib/model/geometry';

export type PagesOperation = 'edit_pages' | 'extract_pages' | 'merge';

/** One page of the output. A list of these describes any reorder, rotation, deletion or merge. */
export interface PageListItem {
  source: OpenDocument;
  pageIndex: number;
  /** Added to the page's own rotation. */
  rotation: Rotation;
}

/** Returns the indexes of the pages of `source` that `pageList` uses. */
export function getUsedPageIndexes(pageList: PageListItem[], source: OpenDocument): Set<number> {
  return new Set(pageList.filter((item) => item.source === source).map((item) => item.pageIndex));
}

/** Returns every page of `source`, in order and not rotated. */
export function listSourcePages(source: OpenDocument): PageListItem[] {
  return Array.from({ length: source.pageCount }, (_, pageIndex) => ({
    source,
    pageIndex,
    rotation: 0,
  }));
}
