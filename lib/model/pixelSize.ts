import {
  clampNumber,
  type PageRect,
  type PageSize,
  type PixelRect,
  type PixelSize,
} from './geometry';

export const POINTS_PER_INCH = 72;

/** Multiplies both sides by `scale`. Each side is a whole number of pixels, at least 1. */
export function scalePixelSize(size: PixelSize, scale: number): PixelSize {
  return {
    widthPx: Math.max(1, Math.round(size.widthPx * scale)),
    heightPx: Math.max(1, Math.round(size.heightPx * scale)),
  };
}

export function getLongSidePx(size: PixelSize): number {
  return Math.max(size.widthPx, size.heightPx);
}

/** Reduces `size` until its long side is at most `maxSidePx`. It never enlarges. */
export function limitLongSide(size: PixelSize, maxSidePx: number): PixelSize {
  return scalePixelSize(size, Math.min(1, maxSidePx / getLongSidePx(size)));
}

/** Reduces `size` until it has at most `maxPixelCount` pixels. It never enlarges. */
export function limitPixelCount(size: PixelSize, maxPixelCount: number): PixelSize {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (size.widthPx * size.heightPx)));
  return {
    widthPx: Math.max(1, Math.floor(size.widthPx * scale)),
    heightPx: Math.max(1, Math.floor(size.heightPx * scale)),
  };
}

export function getPixelSizeAtDpi(pageSize: PageSize, dpi: number): PixelSize {
  const size = { widthPx: pageSize.widthPt, heightPx: pageSize.heightPt };
  return scalePixelSize(size, dpi / POINTS_PER_INCH);
}

export function getPixelSizeAtLongSide(pageSize: PageSize, longSidePx: number): PixelSize {
  const longSidePt = Math.max(pageSize.widthPt, pageSize.heightPt);
  return getPixelSizeAtDpi(pageSize, (longSidePx / longSidePt) * POINTS_PER_INCH);
}

/** Returns every pixel that `rect` touches, and `marginPx` more on each side, within the raster. */
export function roundRectOutwards(rect: PageRect, size: PixelSize, marginPx = 0): PixelRect {
  const { widthPx, heightPx } = size;
  const leftPx = clampNumber(Math.floor(rect.x * widthPx) - marginPx, 0, widthPx);
  const topPx = clampNumber(Math.floor(rect.y * heightPx) - marginPx, 0, heightPx);
  const rightPx = clampNumber(Math.ceil((rect.x + rect.w) * widthPx) + marginPx, 0, widthPx);
  const bottomPx = clampNumber(Math.ceil((rect.y + rect.h) * heightPx) + marginPx, 0, heightPx);
  return { leftPx, topPx, widthPx: rightPx - leftPx, heightPx: bottomPx - topPx };
}
