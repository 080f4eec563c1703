import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import type { OpenDocument } from '@/lib/documents/openDocument';
import { createTextImage } from '@/lib/graphics/textImage';
import type { Document } from '@/lib/model/document';
import { getMaxPrintedWidth } from '@/lib/pdf/getMaxPrintedWidth';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { drawPlacements, type RenderedPlacement } from './drawPlacements';
import { fitMarkRect } from './layOutMark';
import type { ImageMark, SignaturePlacement, TypedMark } from './signatureMark';

/** Draws the text at the resolution that its largest placement needs. */
async function renderTypedMark(
  context: JobContext,
  pdf: PdfFile,
  mark: TypedMark,
  placements: SignaturePlacement[],
): Promise<ImageMark> {
  let maxWidthPt = 0;
  for (const { pageIndex, rect, isOnAllPages } of placements) {
    const widthPt = await getMaxPrintedWidth(
      isOnAllPages ? pdf.pages : [getPage(pdf, pageIndex)],
      context,
      (pageSize) => fitMarkRect(mark.preview, rect, pageSize).w * pageSize.widthPt,
    );
    maxWidthPt = Math.max(maxWidthPt, widthPt);
  }
  const image = await createTextImage(
    context.services.graphics,
    mark.measuredText,
    maxWidthPt,
    context,
  );
  return { kind: 'image', image, preview: mark.preview };
}

async function renderPlacements(
  context: JobContext,
  pdf: PdfFile,
  placements: SignaturePlacement[],
): Promise<RenderedPlacement[]> {
  const imageMarkByTypedMark = new Map<TypedMark, ImageMark>();

  async function getImageMark(mark: TypedMark): Promise<ImageMark> {
    const markPlacements = placements.filter((placement) => placement.mark === mark);
    const imageMark =
      imageMarkByTypedMark.get(mark) ?? (await renderTypedMark(context, pdf, mark, markPlacements));
    imageMarkByTypedMark.set(mark, imageMark);
    return imageMark;
  }

  const renderedPlacements: RenderedPlacement[] = [];
  for (const placement of placements) {
    const mark =
      placement.mark.kind === 'typed' ? await getImageMark(placement.mark) : placement.mark;
    renderedPlacements.push({ ...placement, mark });
  }
  return renderedPlacements;
}

function assertValidPlacements(placements: SignaturePlacement[], pageCount: number): void {
  if (placements.length === 0) throw new RangeError('placements is empty');
  for (const { pageIndex, rect } of placements) {
    if (!Number.isInteger(pageIndex) || pageIndex < 0 || pageIndex >= pageCount) {
      throw new RangeError(`pageIndex ${pageIndex} is outside 0..${pageCount - 1}`);
    }
    if (!(rect.w > 0 && rect.h > 0)) throw new RangeError(`rect is ${rect.w} x ${rect.h}`);
  }
}

export async function signDocument(
  context: JobContext,
  source: OpenDocument,
  placements: SignaturePlacement[],
): Promise<Document> {
  assertValidPlacements(placements, source.document.pageCount);
  return createDerivedDocument(context, source, 'sign', async (pdf) => {
    await drawPlacements(pdf, context, await renderPlacements(context, pdf, placements));
  });
}
