import type { PixelRect } from '@/lib/model/geometry';
import { MAX_RENDER_PIXEL_COUNT, type RenderRequest } from './pdfEngine';

/** Returns the area to render. Throws `RangeError` when its bitmap is empty or too large. */
export function getRenderRegion({ region, pageWidthPx, pageHeightPx }: RenderRequest): PixelRect {
  const wholePage = { leftPx: 0, topPx: 0, widthPx: pageWidthPx, heightPx: pageHeightPx };
  const { widthPx, heightPx } = region ?? wholePage;
  if (widthPx < 1 || heightPx < 1 || widthPx * heightPx > MAX_RENDER_PIXEL_COUNT) {
    throw new RangeError(
      `A ${widthPx} x ${heightPx} bitmap is outside 1..${MAX_RENDER_PIXEL_COUNT} pixels`,
    );
  }
  return region ?? wholePage;
}
