import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';

import { parseColor } from '@/lib/pdf/parseColor';
import type { SamplePage } from './samplePage';

const A4_WIDTH_PT = 595;

export async function createSamplePdf(pages: SamplePage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const { widthPt, heightPt, boxes, texts } of pages) {
    const page = pdf.addPage([widthPt, heightPt]);
    for (const box of boxes) {
      page.drawRectangle({
        x: box.xPt,
        y: heightPt - box.yPt - box.heightPt,
        width: box.widthPt,
        height: box.heightPt,
        color: rgb(...parseColor(box.color)),
      });
    }
    for (const { text, xPt, yPt, sizePt, color, isBold, isRightAligned } of texts) {
      const font = isBold ? boldFont : regularFont;
      const x = isRightAligned ? xPt - font.widthOfTextAtSize(text, sizePt) : xPt;
      page.drawText(text, {
        x,
        y: heightPt - yPt,
        font,
        size: sizePt,
        color: rgb(...parseColor(color)),
      });
    }
  }
  return pdf.save({ objectsPerTick: Infinity });
}

/** Creates a PDF without text: each JPEG file covers one page that is as wide as A4. */
export async function createScannedPdf(images: Uint8Array[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  for (const bytes of images) {
    // pdf-lib reads the whole buffer behind a view.
    const image = await pdf.embedJpg(new Uint8Array(bytes));
    const size = image.scale(A4_WIDTH_PT / image.width);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return pdf.save({ objectsPerTick: Infinity });
}
