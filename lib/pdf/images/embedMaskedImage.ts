import type { MaskedImage } from '@/lib/graphics/maskedImage';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { concatenateChunks } from '@/lib/pdf/streams/concatenateChunks';
import { embedJpeg, type PdfImage } from './embedJpeg';

const PNG_SIGNATURE_LENGTH = 8;
/** A chunk is its length and type, then its data, then a checksum. */
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CHECKSUM_LENGTH = 4;
const IDAT_CHUNK_TYPE = 0x49444154;
/** Each row names its own PNG filter. */
const PNG_PREDICTOR = 15;

/** The joined IDAT chunks of a PNG are a valid FlateDecode stream, so nothing is recompressed. */
function extractPngData(pngBytes: Uint8Array): Uint8Array {
  const view = new DataView(pngBytes.buffer, pngBytes.byteOffset, pngBytes.byteLength);
  const chunks: Uint8Array[] = [];
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset < pngBytes.length) {
    const dataStart = offset + CHUNK_HEADER_LENGTH;
    const dataEnd = dataStart + view.getUint32(offset);
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      chunks.push(pngBytes.subarray(dataStart, dataEnd));
    }
    offset = dataEnd + CHUNK_CHECKSUM_LENGTH;
  }
  return concatenateChunks(chunks);
}

export function embedMaskedImage(pdf: PdfFile, image: MaskedImage): PdfImage {
  const softMask = pdf.context.stream(extractPngData(image.alphaPng), {
    Type: 'XObject',
    Subtype: 'Image',
    Width: image.widthPx,
    Height: image.heightPx,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 8,
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: PNG_PREDICTOR, Columns: image.widthPx },
  });
  return embedJpeg(pdf, image.colorJpeg, { SMask: pdf.context.register(softMask) });
}
