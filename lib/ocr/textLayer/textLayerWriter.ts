import type { PDFRef } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import type { PageTextLine } from '@/lib/ocr/pageTextLine';
import { createFormXObject } from '@/lib/pdf/formXObject';
import { IDENTITY_MATRIX } from '@/lib/pdf/matrix';
import { PageOverlay } from '@/lib/pdf/overlay/pageOverlay';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';

import { FONT_RESOURCE_NAME, formatTextLayer } from './formatTextLayer';
import { embedGlyphlessFont } from './glyphlessFont';

/** Lays invisible text over the pages of one file, which share one font. */
export class TextLayerWriter {
  private readonly overlay: PageOverlay;
  private fontRef: PDFRef | undefined;

  constructor(
    private readonly pdf: PdfFile,
    control: JobControl,
  ) {
    this.overlay = new PageOverlay(pdf, control);
  }

  addLayer(page: PdfPage, lines: PageTextLine[]): Promise<void> {
    this.fontRef ??= embedGlyphlessFont(this.pdf);
    const pageSize = getPageGeometry(page);
    const formRef = createFormXObject(
      this.pdf,
      formatTextLayer(lines, pageSize),
      [0, 0, pageSize.widthPt, pageSize.heightPt],
      { Font: { [FONT_RESOURCE_NAME]: this.fontRef } },
    );
    return this.overlay.draw(page, formRef, IDENTITY_MATRIX);
  }
}
