import { PDFStream } from 'pdf-lib';

import type { PageRect } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import { getContentStreams } from '@/lib/pdf/content/readContent';
import { intersectBoxes, type Box } from '@/lib/pdf/matrix';
import { getDict } from '@/lib/pdf/objects';
import { getPageGeometry, toUserSpaceBox } from '@/lib/pdf/pageGeometry';
import { getPage, type PdfFile, type PdfPage } from '@/lib/pdf/pdfFile';
import { getValues } from '@/lib/pdf/sanitize/dictEntries';

/**
 * Streams are identified by their size, because tools that rewrite a file duplicate them. A
 * coincidence only rasterises one more page.
 */
interface PageContent {
  streamSizes: Set<number>;
  largestSize: number;
}

interface MarkedPage {
  content: PageContent;
  box: Box;
  markBoxes: Box[];
}

function hasSameOrigin(first: Box, second: Box): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Describes the page's content streams, images and form XObjects, at every depth. */
function describeContent(page: PdfPage): PageContent {
  const streams = new Set(getContentStreams(page));
  // The loop also visits the dictionaries that are added while it runs.
  const xObjectDicts = new Set([getDict(getDict(page.node, 'Resources'), 'XObject')]);
  for (const xObjects of xObjectDicts) {
    for (const xObject of getValues(xObjects).filter((value) => value instanceof PDFStream)) {
      streams.add(xObject);
      xObjectDicts.add(getDict(getDict(xObject.dict, 'Resources'), 'XObject'));
    }
  }
  const sizes = [...streams].map((stream) => stream.getContentsSize());
  return {
    streamSizes: new Set(sizes),
    largestSize: sizes.reduce((first, second) => Math.max(first, second), 0),
  };
}

/** A signature on one of the pages may be larger than what they share. */
function hasSharedContent(first: PageContent, second: PageContent): boolean {
  return first.streamSizes.has(second.largestSize) || second.streamSizes.has(first.largestSize);
}

/**
 * Returns the unmarked pages that hold a marked area outside their visible box. Tools that split a
 * two-page spread produce them: both halves have the whole content, and differ only in their box.
 */
export async function findPagesSharingContent(
  pdf: PdfFile,
  rectsByPage: Map<number, PageRect[]>,
  control: JobControl,
): Promise<number[]> {
  const boxes: Box[] = [];
  for (const page of pdf.pages) {
    await control.yieldControl();
    boxes.push(getPageGeometry(page).box);
  }
  if (new Set(boxes.map(([left, bottom]) => `${left} ${bottom}`)).size === 1) return [];

  const markedPages: MarkedPage[] = [];
  for (const [pageIndex, rects] of rectsByPage) {
    await control.yieldControl();
    const page = getPage(pdf, pageIndex);
    const geometry = getPageGeometry(page);
    const markBoxes = rects.map((rect) => toUserSpaceBox(geometry, rect));
    markedPages.push({ content: describeContent(page), box: geometry.box, markBoxes });
  }

  const pageIndexes: number[] = [];
  for (const [pageIndex, box] of boxes.entries()) {
    if (rectsByPage.has(pageIndex)) continue;
    await control.yieldControl();
    const content = describeContent(getPage(pdf, pageIndex));
    const hidesMarkOf = (markedPage: MarkedPage): boolean =>
      hasSharedContent(markedPage.content, content) &&
      !hasSameOrigin(markedPage.box, box) &&
      markedPage.markBoxes.some((markBox) => !intersectBoxes(markBox, box));
    if (markedPages.some(hidesMarkOf)) pageIndexes.push(pageIndex);
  }
  return pageIndexes;
}
