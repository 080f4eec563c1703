import { createRectFromCorners, type PagePoint } from '@/lib/model/geometry';
import type { PageCharacters } from '@/lib/services/pdfEngine';

import { type PdfiumDocument, withPage } from './document';
import { type Pdfium, withMemory } from './memory';

/** PDFium maps to whole device pixels, so a large virtual device keeps the precision. */
const VIRTUAL_DEVICE_SIZE = 100_000;

function withTextPage<Result>(
  document: PdfiumDocument,
  pageIndex: number,
  callback: (textPageAddress: number, pageAddress: number) => Result,
): Result {
  return withPage(document, pageIndex, (pageAddress) => {
    const textPageAddress = document.module.FPDFText_LoadPage(pageAddress);
    try {
      return callback(textPageAddress, pageAddress);
    } finally {
      document.module.FPDFText_ClosePage(textPageAddress);
    }
  });
}

/** Each character becomes one UTF-16 code unit, as with the `Char` that pdfiumandroid returns. */
function readText(module: Pdfium, textPageAddress: number): string {
  const text = Array.from({ length: module.FPDFText_CountChars(textPageAddress) }, (_, index) =>
    String.fromCharCode(module.FPDFText_GetUnicode(textPageAddress, index)),
  ).join('');
  // As `replaceUnencodableCharacters` of the native module does.
  return text.replace(/[\0\p{Cs}]/gu, '\uFFFD');
}

function mapToPagePoint(module: Pdfium, pageAddress: number, x: number, y: number): PagePoint {
  return withMemory(module, 8, (address) => {
    const size = VIRTUAL_DEVICE_SIZE;
    module.FPDF_PageToDevice(pageAddress, 0, 0, size, size, 0, x, y, address, address + 4);
    return {
      x: module.pdfium.getValue(address, 'i32') / size,
      y: module.pdfium.getValue(address + 4, 'i32') / size,
    };
  });
}

function readBox(
  module: Pdfium,
  pageAddress: number,
  textPageAddress: number,
  index: number,
): number[] {
  return withMemory(module, 32, (address) => {
    const [left, right, bottom, top] = [address, address + 8, address + 16, address + 24];
    module.FPDFText_GetCharBox(textPageAddress, index, left, right, bottom, top);
    const readDouble = (valueAddress: number): number =>
      module.pdfium.getValue(valueAddress, 'double');
    const { x, y, w, h } = createRectFromCorners(
      mapToPagePoint(module, pageAddress, readDouble(left), readDouble(top)),
      mapToPagePoint(module, pageAddress, readDouble(right), readDouble(bottom)),
    );
    return [x, y, w, h];
  });
}

export function extractText(document: PdfiumDocument, pageIndex: number): string {
  return withTextPage(document, pageIndex, (address) => readText(document.module, address));
}

export function extractCharacters(document: PdfiumDocument, pageIndex: number): PageCharacters {
  return withTextPage(document, pageIndex, (textPageAddress, pageAddress) => {
    const text = readText(document.module, textPageAddress);
    const boxes = Array.from({ length: text.length }, (_, index) =>
      readBox(document.module, pageAddress, textPageAddress, index),
    );
    return { text, boxes: boxes.flat() };
  });
}
