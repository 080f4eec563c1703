import type { PDFRef } from 'pdf-lib';

import type { PageTextLine } from '@/lib/ocr/pageTextLine';
import type { OcrContext } from '@/lib/ocr/recognizeImage';
import { createFileStream } from '@/lib/pdf/fileStream';
import { IDENTITY_MATRIX } from '@/lib/pdf/matrix';
import { PageOverlay } from '@/lib/pdf/overlay/pageOverlay';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { FONT_RESOURCE_NAME, formatTextLayer } from './formatTextLayer';
import { embedGlyphlessFont } from './glyphlessFont';

/** Lays invisible text over the pages of one file, which share one font. */
export class TextLayerWriter {
  private readonly overlay: PageOverlay;
  private fontRef: PDFRef | undefined;

  /** `temporaryDirectory` holds the layers, and must exist until `pdf` is written. */
  constructor(
    private readonly context: OcrContext,
    private readonly pdf: PdfFile,
    private readonly temporaryDirectory: string,
  ) {
    this.overlay = new PageOverlay(pdf, context);
  }

  addLayer(pageIndex: number, lines: PageTextLine[]): Promise<void> {
    const { fileStore } = this.context.services;
    const page = getPage(this.pdf, pageIndex);
    const pageSize = getPageGeometry(page);
    const path = `${this.temporaryDirectory}/text-layer-${pageIndex}`;
    fileStore.writeFile(path, new TextEncoder().encode(formatTextLayer(lines, pageSize)));

    this.fontRef ??= embedGlyphlessFont(this.pdf);
    const formDict = this.pdf.context.obj({
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, pageSize.widthPt, pageSize.heightPt],
      Resources: { Font: { [FONT_RESOURCE_NAME]: this.fontRef } },
    });
    const formRef = this.pdf.context.register(createFileStream(formDict, fileStore, path));
    return this.overlay.draw(page, formRef, IDENTITY_MATRIX);
  }
}
