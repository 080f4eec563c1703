import type { PageRect, PageSize, PixelSize } from '@/lib/model/geometry';
import { FULL_PAGE_RECT } from '@/lib/model/geometry';
import {
  getPixelSizeAtDpi,
  limitLongSide,
  limitPixelCount,
  POINTS_PER_INCH,
  roundRectOutwards,
} from '@/lib/model/pixelSize';
import type { PdfEngine } from '@/lib/services/pdfEngine';

/** A whole-page bitmap takes at most 16 MB, and fits every GPU's texture size. */
const MAX_PAGE_PIXEL_COUNT = 4_000_000;
const MAX_PAGE_SIDE_PX = 4096;
const JPG_QUALITY = 92;

export interface PageImageRequest {
  pageIndex: number;
  /** The displayed width of the whole page. */
  widthPx: number;
  /** Defaults to the whole page, at a bounded resolution. */
  region?: PageRect;
}

export interface PageImage {
  path: string;
  /** The part of the page that the image covers: the requested region, grown to whole pixels. */
  rect: PageRect;
  pixelCount: number;
}

function getPixelSizeAtWidth(pageSize: PageSize, widthPx: number): PixelSize {
  return getPixelSizeAtDpi(pageSize, (widthPx / pageSize.widthPt) * POINTS_PER_INCH);
}

/** Returns the size of the whole-page image for a displayed width of `widthPx`. */
export function getPageImageSize(pageSize: PageSize, widthPx: number): PixelSize {
  const size = limitLongSide(getPixelSizeAtWidth(pageSize, widthPx), MAX_PAGE_SIDE_PX);
  return limitPixelCount(size, MAX_PAGE_PIXEL_COUNT);
}

export async function renderPageImage(
  pdfEngine: PdfEngine,
  handle: number,
  request: PageImageRequest,
  pageSize: PageSize,
  outputPath: string,
): Promise<PageImage> {
  const size = request.region
    ? getPixelSizeAtWidth(pageSize, request.widthPx)
    : getPageImageSize(pageSize, request.widthPx);
  const region = roundRectOutwards(request.region ?? FULL_PAGE_RECT, size);
  await pdfEngine.renderPage(handle, request.pageIndex, {
    outputPath,
    encoding: { format: 'jpg', quality: JPG_QUALITY },
    pageWidthPx: size.widthPx,
    pageHeightPx: size.heightPx,
    region,
  });
  return {
    path: outputPath,
    rect: {
      x: region.leftPx / size.widthPx,
      y: region.topPx / size.heightPx,
      w: region.widthPx / size.widthPx,
      h: region.heightPx / size.heightPx,
    },
    pixelCount: region.widthPx * region.heightPx,
  };
}
