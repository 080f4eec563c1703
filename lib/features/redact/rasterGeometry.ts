import {
  clampNumber,
  type PageRect,
  type PageSize,
  type PixelRect,
  type PixelSize,
} from '@/lib/model/geometry';
import {
  getLongSidePx,
  getPixelSizeAtDpi,
  getPixelSizeAtLongSide,
  limitLongSide,
  limitPixelCount,
} from '@/lib/model/pixelSize';
import { MAX_RENDER_PIXEL_COUNT } from '@/lib/services/pdfEngine';

const RASTER_DPI = 200;
const MIN_RASTER_LONG_SIDE_PX = 1000;
/** Skia cannot allocate a surface with a longer side. */
const MAX_RASTER_SIDE_PX = 32_767;

/** `pageSize` is the physical size, that is, multiplied by the page's `UserUnit`. */
export function getRedactionRasterSize(pageSize: PageSize): PixelSize {
  const size = getPixelSizeAtDpi(pageSize, RASTER_DPI);
  return getLongSidePx(size) < MIN_RASTER_LONG_SIDE_PX
    ? getPixelSizeAtLongSide(pageSize, MIN_RASTER_LONG_SIDE_PX)
    : limitPixelCount(limitLongSide(size, MAX_RASTER_SIDE_PX), MAX_RENDER_PIXEL_COUNT);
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
