import type { MaskedImage } from '@/lib/graphics/maskedImage';
import type { PageSize } from '@/lib/model/geometry';
import { type JobControl, startPage } from '@/lib/model/job';
import { createFormXObject } from '@/lib/pdf/formXObject';
import { embedMaskedImage } from '@/lib/pdf/images/embedMaskedImage';
import { type Matrix, multiplyMatrices, transformBox } from '@/lib/pdf/matrix';
import { getDicts } from '@/lib/pdf/objects';
import { PageOverlay } from '@/lib/pdf/overlay/pageOverlay';
import { revealUnderFields } from '@/lib/pdf/overlay/revealUnderFields';
import { getPageGeometry, toPageRect } from '@/lib/pdf/pageGeometry';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { layOutWatermark, type WatermarkLayout } from './layOutWatermark';
import type { WatermarkSpec } from './watermarkSpec';

/** Maps the unit square to the watermark's rotated rectangle at the centre of the page. */
function getWatermarkMatrix(pageSize: PageSize, layout: WatermarkLayout): Matrix {
  const cosine = Math.cos(layout.angleRadians);
  const sine = Math.sin(layout.angleRadians);
  const [a, b] = [layout.widthPt * cosine, layout.widthPt * sine];
  const [c, d] = [-layout.heightPt * sine, layout.heightPt * cosine];
  return [a, b, c, d, (pageSize.widthPt - a - c) / 2, (pageSize.heightPt - b - d) / 2];
}

/** Draws `image` on every page, through one form XObject that they share. */
export async function drawWatermark(
  pdf: PdfFile,
  control: JobControl,
  image: MaskedImage,
  spec: Omit<WatermarkSpec, 'text'>,
): Promise<void> {
  const formRef = createFormXObject(pdf, '/Opacity gs /Text Do', [0, 0, 1, 1], {
    XObject: { Text: embedMaskedImage(pdf, image).ref },
    ExtGState: { Opacity: { ca: spec.opacity } },
  });
  const overlay = new PageOverlay(pdf, control);
  for (const [pageIndex, page] of pdf.pages.entries()) {
    await startPage(control, pageIndex, pdf.pages.length);
    const geometry = getPageGeometry(page);
    const layout = layOutWatermark(geometry, image, spec);
    const matrix = getWatermarkMatrix(geometry, layout);
    if (getDicts(page.node, 'Annots').length > 0) {
      const box = transformBox(multiplyMatrices(matrix, geometry.displayMatrix), [0, 0, 1, 1]);
      await revealUnderFields(pdf, overlay, page, [toPageRect(geometry, box)]);
    }
    await overlay.draw(page, formRef, matrix);
  }
}
