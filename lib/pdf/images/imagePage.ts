import type { PageSize, Rotation } from '@/lib/model/geometry';
import { getLongSidePx } from '@/lib/model/pixelSize';
import { formatNumbers } from '@/lib/pdf/matrix';
import { createPage, type PdfFile, type PdfPage } from '@/lib/pdf/pdfFile';

import type { PdfImage } from './embedJpeg';

const A4_LONG_SIDE_PT = 841.89;

/** Creates a page that `image` fills. `pageSize` is the size before `rotation`. */
export function createImagePage(
  pdf: PdfFile,
  image: PdfImage,
  { widthPt, heightPt }: PageSize,
  rotation: Rotation = 0,
): PdfPage {
  const content = `q ${formatNumbers([widthPt, 0, 0, heightPt, 0, 0])} cm /Image Do Q`;
  return createPage(pdf, {
    MediaBox: [0, 0, widthPt, heightPt],
    Rotate: rotation,
    Resources: { XObject: { Image: image.ref } },
    Contents: pdf.context.register(pdf.context.stream(content)),
  });
}

/** Appends a page with the aspect ratio of `image` and the long side of A4. */
export function appendImagePage(pdf: PdfFile, image: PdfImage, rotation: Rotation = 0): void {
  const scale = A4_LONG_SIDE_PT / getLongSidePx(image);
  const pageSize = { widthPt: image.widthPx * scale, heightPt: image.heightPx * scale };
  pdf.pages.push(createImagePage(pdf, image, pageSize, rotation));
}
