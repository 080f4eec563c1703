import type { JobContext } from '@/lib/documents/context';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { uniteRects, type PageRect } from '@/lib/model/geometry';
import { startPage } from '@/lib/model/job';

import type { DocumentText, PageText } from './documentText';
import { findTermAnnotations } from './findTermAnnotations';
import { findTermFragments, type TermFragment } from './findTermFragments';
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
  documentFragments: TermFragment[],
): Promise<PageRect[]> {
  const { recognizedCharacters } = page;
  const fragments = documentFragments.filter((fragment) => fragment.pageIndex === pageIndex);
  const textRanges = fragments
    .filter(({ isRecognized }) => !isRecognized)
    .map(({ range }) => range);
  const pixelRanges = fragments
    .filter(({ isRecognized }) => isRecognized)
    .map(({ range }) => range);
  const isInText = textRanges.length > 0 || findRecognizedMatches(page.text, term).length > 0;
  const isInPixels =
    pixelRanges.length > 0 ||
    findRecognizedMatches(recognizedCharacters?.text ?? '', term).length > 0;
  const annotations = findTermAnnotations(page.annotations, term);
  if (!isInText && !isInPixels && annotations.length === 0) return [];

  const pageSize = await pdfEngine.getPageSize(handle, pageIndex);
  const rects = annotations.map(({ rect }) => padRect(rect, pageSize, ANNOTATION_PADDING_RATIO));
  if (isInText) {
    const characters = await pdfEngine.extractPageCharacters(handle, pageIndex);
    const findRects = page.isTextLayer ? findRecognizedRects : findExactRects;
    rects.push(...findRects(characters, term, pageSize, textRanges));
  }
  if (!recognizedCharacters) return rects;
  // OCR also reads the page's own text, which already has its marks.
  for (const pixelRect of findRecognizedRects(recognizedCharacters, term, pageSize, pixelRanges)) {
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
  const fragmentsByTerm = new Map<string, TermFragment[]>();
  for (const term of terms) {
    fragmentsByTerm.set(term, await findTermFragments(pages, term, context));
  }
  for (const [pageIndex, page] of pages.entries()) {
    for (const search of searches) {
      await startPage(context, pageIndex, pages.length);
      const fragments = fragmentsByTerm.get(search.text) ?? [];
      const rects = await findPageRects(context, handle, pageIndex, page, search.text, fragments);
      for (const rect of rects) search.marks.push({ pageIndex, rect });
    }
  }
  return searches;
}
