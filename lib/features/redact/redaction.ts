import type { Document } from '@/lib/model/document';
import type { PageRect } from '@/lib/model/geometry';

export interface RedactionMark {
  pageIndex: number;
  /** Empty for text outside the visible page: the page is rasterised, and nothing is painted. */
  rect: PageRect;
}

export interface RedactionTerm {
  text: string;
  /** The pages on which the user deleted a mark of the term. Verification accepts the term there. */
  exemptPageIndexes: number[];
}

export interface Redaction {
  marks: RedactionMark[];
  terms: RedactionTerm[];
}

export interface RedactionResult {
  document: Document;
  rasterizedPageCount: number;
  /** Counts the app's own annotations, not those of the PDF. */
  removedAnnotationCount: number;
  isTitleChanged: boolean;
}

/** Returns the rectangles of each marked page, in ascending order of page index. */
export function groupRectsByPage(marks: RedactionMark[]): Map<number, PageRect[]> {
  const rectsByPage = new Map<number, PageRect[]>();
  for (const mark of [...marks].sort((first, second) => first.pageIndex - second.pageIndex)) {
    const rects = rectsByPage.get(mark.pageIndex) ?? [];
    rects.push(mark.rect);
    rectsByPage.set(mark.pageIndex, rects);
  }
  return rectsByPage;
}
