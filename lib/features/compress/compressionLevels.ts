import type { PixelSize } from '@/lib/model/geometry';
import { limitLongSide, limitPixelCount, scalePixelSize } from '@/lib/model/pixelSize';
import { MAX_RENDER_PIXEL_COUNT } from '@/lib/services/pdfEngine';

export interface CompressionLevel {
  /** The resolution of an image that fills an A4 page. */
  dpi: number;
  jpgQuality: number;
}

const A4_WIDTH_INCHES = 8.27;
const MAX_JPEG_SIDE_PX = 65_500;
/** A wider image is a strip of a page, not a page on its side. */
const MAX_LANDSCAPE_RATIO = 2;

/** From the best to the smallest, at which body text is still legible. Each saves about a fifth. */
export const COMPRESSION_LEVELS: CompressionLevel[] = [
  { dpi: 400, jpgQuality: 92 },
  { dpi: 350, jpgQuality: 88 },
  { dpi: 300, jpgQuality: 84 },
  { dpi: 280, jpgQuality: 79 },
  { dpi: 255, jpgQuality: 74 },
  { dpi: 230, jpgQuality: 68 },
  { dpi: 210, jpgQuality: 62 },
  { dpi: 190, jpgQuality: 57 },
  { dpi: 170, jpgQuality: 53 },
  { dpi: 150, jpgQuality: 50 },
  { dpi: 135, jpgQuality: 46 },
  { dpi: 120, jpgQuality: 42 },
  { dpi: 108, jpgQuality: 38 },
  { dpi: 96, jpgQuality: 34 },
  { dpi: 85, jpgQuality: 30 },
  { dpi: 75, jpgQuality: 26 },
];

/** Returns the size at which `level` stores an image. It never enlarges. */
export function getCompressedSize(size: PixelSize, level: CompressionLevel): PixelSize {
  const { widthPx, heightPx } = size;
  const isStrip = widthPx > heightPx * MAX_LANDSCAPE_RATIO;
  const pageWidthPx = isStrip ? widthPx : Math.min(widthPx, heightPx);
  const scaledSize = scalePixelSize(size, Math.min(1, (level.dpi * A4_WIDTH_INCHES) / pageWidthPx));
  return limitPixelCount(limitLongSide(scaledSize, MAX_JPEG_SIDE_PX), MAX_RENDER_PIXEL_COUNT);
}
