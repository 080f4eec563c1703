import { AppError } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { ReadBytes } from '@/lib/pdf/fileStream';

export interface JpegHeader extends PixelSize {
  componentCount: number;
  /** Image decoders apply an EXIF orientation, whereas PDF viewers ignore it. */
  hasExif: boolean;
}

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const APP1_MARKER = 0xe1;
/** Baseline, extended and progressive: the frame types that PDF allows. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const FRAME_HEADER_SIZE_BYTES = 10;

/** Skips from segment to segment, so that the image data is never read. */
export function readJpegHeader(readBytes: ReadBytes): JpegHeader {
  const [prefix, firstMarker] = readBytes(0, 2);
  let hasExif = false;
  for (let offset = 2; prefix === MARKER_PREFIX && firstMarker === START_OF_IMAGE;) {
    const bytes = readBytes(offset, FRAME_HEADER_SIZE_BYTES);
    if (bytes.length < FRAME_HEADER_SIZE_BYTES || bytes[0] !== MARKER_PREFIX) break;
    const segment = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const marker = segment.getUint8(1);
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      return {
        heightPx: segment.getUint16(5),
        widthPx: segment.getUint16(7),
        componentCount: segment.getUint8(9),
        hasExif,
      };
    }
    hasExif ||= marker === APP1_MARKER;
    offset += marker === MARKER_PREFIX ? 1 : 2 + segment.getUint16(2);
  }
  throw new AppError('Corrupt', 'The data has no JPEG frame header');
}
