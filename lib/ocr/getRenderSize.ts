import type { PageSize, PixelSize } from '@/lib/model/geometry';
import { MAX_IMAGE_SIDE_PX } from '@/lib/model/limits';
import { getPixelSizeAtDpi, limitLongSide } from '@/lib/model/pixelSize';
import type { PageInspection } from '@/lib/pdf/inspectPage';

import { hasEnoughPixels } from './imageQuality';

const DEFAULT_DPI = 200;
/** An image that covers more of the page than this is the scan itself. */
const MIN_SCAN_COVERAGE = 0.5;

/**
 * Returns the size at which a page is read, or null when its scan has too few pixels. The size rule
 * applies to the scan's own pixels: an enlarged render would pass the rest of the quality gate.
 */
export function getRenderSize(
  pageSize: PageSize,
  { isScanned, largestImage }: PageInspection,
): PixelSize | null {
  const imageDpi = largestImage?.dpi ?? 0;
  const isSingleImage = largestImage !== null && largestImage.coverage > MIN_SCAN_COVERAGE;
  // Some scanners store a page as several strips of one resolution.
  const isScan = isSingleImage || isScanned;
  const size = getPixelSizeAtDpi(pageSize, isScan ? imageDpi : Math.max(imageDpi, DEFAULT_DPI));
  if (isScan && !hasEnoughPixels(isSingleImage ? largestImage : size)) return null;
  return limitLongSide(size, MAX_IMAGE_SIDE_PX);
}
