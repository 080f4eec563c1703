import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { uniteRects, type PageRect } from '@/lib/model/geometry';
import { startPage } from '@/lib/model/job';

import type { DocumentText, PageText } from './documentText';
import { findTermAnnotations } from './findTermAnnotations';
import {
  findExactRects,
  findRecognizedMatches,
  findRecognizedRects,
  padRect,
} from './findTermRects';
import { containsAnyTerm, type TermSearch } from './termSearch';

const ANNOTATION_PADDING_RATIO = 0.05;

/** Returns true when each rectangle contains the other's centre. */
function isSameOccurrence(first: PageRect, second: PageRect): boolean {
  const distanceX = Math.abs(first.x + first.w / 2 - (second.x + second.w / 2));
  const distanceY = Math.abs(first.y + first.h / 2 - (second.y + second.h / 2));
  return distanceX < Math.min(first.w, second.w) / 2 && distanceY < Math.min(first.h, second.h) / 2;
}

async function findPageRects(
  { services: { pdfEngine } }: JobContext,
  handle: number,
  pageIndex: number,
  page: PageText,
  term: string,
): Promise<PageRect[]> {
  const { recognizedCharacters } = page;
  const isInText = findRecognizedMatches(page.text, term).length > 0;
  const isInPixels = findRecognizedMatches(recognizedCharacters?.text ?? '', term).length > 0;
  const annotations = findTermAnnotations(page.annotations, term);
  if (!isInText && !isInPixels && annotations.length === 0) return [];

  const pageSize = await pdfEngine.getPageSize(handle, pageIndex);
  const rects = annotations.map(({ rect }) => padRect(rect, pageSize, ANNOTATION_PADDING_RATIO));
  if (isInText) {
    const characters = await pdfEngine.extractPageCharacters(handle, pageIndex);
    const findRects = page.isTextLayer ? findRecognizedRects : findExactRects;
    rects.push(...findRects(characters, term, pageSize));
  }
  if (!recognizedCharacters) return rects;
  // OCR also reads the page's own text, which already has its marks.
  for (const pixelRect of findRecognizedRects(recognizedCharacters, term, pageSize)) {
    const index = rects.findIndex((rect) => isSameOccurrence(rect, pixelRect));
    const rect = rects[index];
    if (rect) rects[index] = uniteRects(rect, pixelRect);
    else rects.push(pixelRect);
  }
  return rects;
}

/** Returns, for each of `terms`, a mark over every occurrence in the document. */
export async function searchTerms(
  context: JobContext,
  { document, handle }: OpenDocument,
  { pages }: DocumentText,
  terms: string[],
): Promise<TermSearch[]> {
  const annotations = await context.repo.annotations.listAnnotations(document.id);
  const searches = terms.map<TermSearch>((text) => ({
    text,
    marks: [],
    noteCount: annotations.filter((note) => containsAnyTerm(note.text ?? '', [text])).length,
    isInTitle: containsAnyTerm(document.title, [text]),
  }));
  for (const [pageIndex, page] of pages.entries()) {
    for (const search of searches) {
      await startPage(context, pageIndex, pages.length);
      const rects = await findPageRects(context, handle, pageIndex, page, search.text);
      for (const rect of rects) search.marks.push({ pageIndex, rect });
    }
  }
  return searches;
}
