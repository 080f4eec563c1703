import { degrees, PDFDocument, StandardFonts } from 'pdf-lib';

import { encryptWithQpdf } from './qpdf';

const A4_SIZE_PT: [number, number] = [595, 842];
const TEXT_MARGIN_PT = 72;
const FONT_SIZE_PT = 18;

interface PageOptions {
  /** Latin-1 text. Its first baseline starts 72 pt inside the unrotated CropBox's top-left corner. */
  text?: string;
  sizePt?: [width: number, height: number];
  rotation?: number;
  cropBox?: [x: number, y: number, width: number, height: number];
}

interface TextPdfOptions {
  /** A string is a page's text. Defaults to `pageCount` pages that read "Page 1", "Page 2"... */
  pages?: (string | PageOptions)[];
  pageCount?: number;
  /** Encrypts with AES-256. An empty string gives a file that has only an owner password. */
  password?: string;
  /** Adds anything else with pdf-lib: metadata, form fields, annotations. */
  customize?: (pdf: PDFDocument) => unknown;
}

export async function createTextPdf({
  pageCount = 1,
  pages = Array.from({ length: pageCount }, (_, pageIndex) => `Page ${pageIndex + 1}`),
  password,
  customize,
}: TextPdfOptions = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const entry of pages) {
    const options = typeof entry === 'string' ? { text: entry } : entry;
    const page = pdf.addPage(options.sizePt ?? A4_SIZE_PT);
    if (options.rotation) page.setRotation(degrees(options.rotation));
    if (options.cropBox) page.setCropBox(...options.cropBox);
    const { x, y, height } = page.getCropBox();
    page.drawText(options.text ?? '', {
      font,
      size: FONT_SIZE_PT,
      x: x + TEXT_MARGIN_PT,
      y: y + height - TEXT_MARGIN_PT,
    });
  }
  await customize?.(pdf);
  const bytes = await pdf.save({ objectsPerTick: Infinity });
  return password === undefined ? bytes : encryptWithQpdf(bytes, password);
}
