import { PDFRawStream, type PDFDict, type PDFRef } from 'pdf-lib';

import type { PixelSize } from '@/lib/model/geometry';
import { createFileReader, createFileStream } from '@/lib/pdf/fileStream';
import type { DictLiteral } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import type { FileStore } from '@/lib/services/fileStore';

import { readJpegHeader, type JpegHeader } from './readJpegHeader';

export interface PdfImage extends PixelSize {
  ref: PDFRef;
}

const COLOR_ENTRIES_BY_COMPONENT_COUNT: Record<number, DictLiteral> = {
  1: { ColorSpace: 'DeviceGray' },
  3: { ColorSpace: 'DeviceRGB' },
  // CMYK JPEG files store inverted values.
  4: { ColorSpace: 'DeviceCMYK', Decode: [1, 0, 1, 0, 1, 0, 1, 0] },
};

/** Embeds `bytes` unchanged, metadata included. `entries` extends the image dictionary. */
export function embedJpeg(pdf: PdfFile, bytes: Uint8Array, entries: DictLiteral = {}): PdfImage {
  const header = readJpegHeader((offset, length) => bytes.subarray(offset, offset + length));
  const stream = PDFRawStream.of(createImageDict(pdf, header, entries), bytes);
  return { ref: pdf.context.register(stream), widthPx: header.widthPx, heightPx: header.heightPx };
}

/** Like `embedJpeg`, but the data stays in the file, which must exist until `pdf` is written. */
export function embedJpegFile(
  pdf: PdfFile,
  fileStore: FileStore,
  path: string,
  entries: DictLiteral = {},
): PdfImage {
  const header = readJpegHeader(createFileReader(fileStore, path));
  const stream = createFileStream(createImageDict(pdf, header, entries), fileStore, path);
  return { ref: pdf.context.register(stream), widthPx: header.widthPx, heightPx: header.heightPx };
}

function createImageDict({ context }: PdfFile, header: JpegHeader, entries: DictLiteral): PDFDict {
  return context.obj({
    Type: 'XObject',
    Subtype: 'Image',
    Width: header.widthPx,
    Height: header.heightPx,
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
    ...COLOR_ENTRIES_BY_COMPONENT_COUNT[header.componentCount],
    ...entries,
  });
}
