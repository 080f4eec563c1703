import type { PageSize, PixelSize } from '@/lib/model/geometry';

import type { WatermarkSpec } from './watermarkSpec';

/** The watermark's size before rotation. It is centred on the page as displayed. */
export interface WatermarkLayout extends PageSize {
  /** Anticlockwise. */
  angleRadians: number;
}

const SPAN_FRACTION_BY_SIZE: Record<WatermarkSpec['size'], number> = { S: 0.4, M: 0.6, L: 0.8 };
const MAX_CROSS_FRACTION = 0.25;
/** Keeps the corners of a large diagonal watermark on the page. */
const MAX_BOUNDS_FRACTION = 0.96;

/** Returns the length of the line through the page's centre whose direction is (cosine, sine). */
function getChordLengthPt({ widthPt, heightPt }: PageSize, cosine: number, sine: number): number {
  return Math.min(widthPt / cosine, heightPt / sine);
}

export function layOutWatermark(
  pageSize: PageSize,
  textSize: PixelSize,
  { size, angle }: Pick<WatermarkSpec, 'size' | 'angle'>,
): WatermarkLayout {
  const angleRadians = angle === 'diagonal' ? Math.atan2(pageSize.heightPt, pageSize.widthPt) : 0;
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  const { widthPx, heightPx } = textSize;
  const scale = Math.min(
    (SPAN_FRACTION_BY_SIZE[size] * getChordLengthPt(pageSize, cosine, sine)) / widthPx,
    (MAX_CROSS_FRACTION * getChordLengthPt(pageSize, sine, cosine)) / heightPx,
    (MAX_BOUNDS_FRACTION * pageSize.widthPt) / (widthPx * cosine + heightPx * sine),
    (MAX_BOUNDS_FRACTION * pageSize.heightPt) / (widthPx * sine + heightPx * cosine),
  );
  return { widthPt: widthPx * scale, heightPt: heightPx * scale, angleRadians };
}
