import type { PDFRef } from 'pdf-lib';

import { type JobControl, startPage } from '@/lib/model/job';
import { embedMaskedImage } from '@/lib/pdf/images/embedMaskedImage';
import { PageOverlay } from '@/lib/pdf/overlay/pageOverlay';
import { revealUnderFields } from '@/lib/pdf/overlay/revealUnderFields';
import { getPageGeometry, getRectMatrix } from '@/lib/pdf/pageGeometry';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { embedStrokes } from './embedStrokes';
import { fitMarkRect } from './layOutMark';
import {
  type DrawnMark,
  type ImageMark,
  isPlacedOnPage,
  type SignaturePlacement,
} from './signatureMark';

/** A placement whose text, if it had any, has been drawn as an image. */
export interface RenderedPlacement extends SignaturePlacement {
  mark: DrawnMark | ImageMark;
}

/** Embeds each mark once, however many placements and pages show it. */
export async function drawPlacements(
  pdf: PdfFile,
  control: JobControl,
  placements: RenderedPlacement[],
): Promise<void> {
  const refByMark = new Map<RenderedPlacement['mark'], PDFRef>();

  function embedMark(mark: RenderedPlacement['mark']): PDFRef {
    const ref =
      refByMark.get(mark) ??
      (mark.kind === 'drawn'
        ? embedStrokes(pdf, mark.strokes, mark.color)
        : embedMaskedImage(pdf, mark.image).ref);
    refByMark.set(mark, ref);
    return ref;
  }

  const overlay = new PageOverlay(pdf, control);
  for (const [pageIndex, page] of pdf.pages.entries()) {
    const pagePlacements = placements.filter((placement) => isPlacedOnPage(placement, pageIndex));
    if (pagePlacements.length === 0) continue;

    await startPage(control, pageIndex, pdf.pages.length);
    const rects = pagePlacements.map(({ rect }) => rect);
    await revealUnderFields(pdf, overlay, page, rects);
    const geometry = getPageGeometry(page);
    for (const { mark, rect } of pagePlacements) {
      const markRect = fitMarkRect(mark.preview, rect, geometry);
      await overlay.draw(page, embedMark(mark), getRectMatrix(geometry, markRect));
    }
  }
}
