import type { PageSize, PixelSize } from '@/lib/model/geometry';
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

/**
 * Returns the size of a redacted or exported page's image: 200 dpi, within the engine's limits.
 * `pageSize` is the physical size, that is, multiplied by the page's `UserUnit`.
 */
export function getPageRasterSize(pageSize: PageSize): PixelSize {
  const size = getPixelSizeAtDpi(pageSize, RASTER_DPI);
  return getLongSidePx(size) < MIN_RASTER_LONG_SIDE_PX
    ? getPixelSizeAtLongSide(pageSize, MIN_RASTER_LONG_SIDE_PX)
    : limitPixelCount(limitLongSide(size, MAX_RASTER_SIDE_PX), MAX_RENDER_PIXEL_COUNT);
}
