import { PDFStream } from 'pdf-lib';

import type { PageRect } from '@/lib/model/geometry';
import type { JobControl } from '@/lib/model/job';
import { getContentStreams } from '@/lib/pdf/content/readContent';
import { intersectBoxes, type Box } from '@/lib/pdf/matrix';
import { getDict } from '@/lib/pdf/objects';
import { getPageGeometry, toUserSpaceBox } from '@/lib/pdf/pageGeometry';
import { getPage, type PdfFile, type PdfPage } from '@/lib/pdf/pdfFile';
import { getValues } from '@/lib/pdf/sanitize/dictEntries';

interface MarkedArea {
  pageBox: Box;
  markBox: Box;
}

function hasSameOrigin(first: Box, second: Box): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Returns the stream that holds most of the page: a content stream, an image or a form XObject. */
function getLargestStream(page: PdfPage): PDFStream | undefined {
  const xObjects = getValues(getDict(getDict(page.node, 'Resources'), 'XObject'));
  return [...getContentStreams(page), ...xObjects]
    .filter((stream) => stream instanceof PDFStream)
    .sort((first, second) => second.getContentsSize() - first.getContentsSize())[0];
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

  const areasByStream = new Map<PDFStream, MarkedArea[]>();
  for (const [pageIndex, rects] of rectsByPage) {
    await control.yieldControl();
    const page = getPage(pdf, pageIndex);
    const stream = getLargestStream(page);
    if (!stream) continue;
    const geometry = getPageGeometry(page);
    const areas = areasByStream.get(stream) ?? [];
    for (const rect of rects) {
      areas.push({ pageBox: geometry.box, markBox: toUserSpaceBox(geometry, rect) });
    }
    areasByStream.set(stream, areas);
  }

  const pageIndexes: number[] = [];
  for (const [pageIndex, box] of boxes.entries()) {
    await control.yieldControl();
    const stream = rectsByPage.has(pageIndex) ? null : getLargestStream(getPage(pdf, pageIndex));
    const areas = (stream && areasByStream.get(stream)) ?? [];
    const isCroppedAway = ({ pageBox, markBox }: MarkedArea): boolean =>
      !hasSameOrigin(pageBox, box) && !intersectBoxes(markBox, box);
    if (areas.some(isCroppedAway)) pageIndexes.push(pageIndex);
  }
  return pageIndexes;
}
