import type { SkImage } from '@shopify/react-native-skia';

import { decodeRaster, drawRaster, encodeRaster, withRaster } from '@/lib/graphics/raster';
import type { PageRect, PixelSize } from '@/lib/model/geometry';
import { roundRectOutwards } from '@/lib/model/pixelSize';
import type { Graphics } from '@/lib/services/graphics';
import type { JobContext } from '@/lib/documents/context';

const JPG_QUALITY = 90;
/** JPEG blurs an edge over a few pixels. The margin keeps that blur outside the marked area. */
const PAINT_MARGIN_PX = 2;

export interface PageRaster {
  pageIndex: number;
  size: PixelSize;
  /** The areas that are black. */
  rects: PageRect[];
}

function paintRects(graphics: Graphics, page: SkImage, { size, rects }: PageRaster): SkImage {
  const { Skia } = graphics;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('black'));
  paint.setAntiAlias(false);
  return drawRaster(graphics, size, (canvas) => {
    canvas.drawImage(page, 0, 0);
    for (const rect of rects) {
      const { leftPx, topPx, widthPx, heightPx } = roundRectOutwards(rect, size, PAINT_MARGIN_PX);
      canvas.drawRect(Skia.XYWHRect(leftPx, topPx, widthPx, heightPx), paint);
    }
  });
}

/**
 * Writes the page as a JPEG file with its marks painted, and returns the path. The render is
 * lossless: a JPEG block that straddles an edge would carry covered pixels to the outside.
 */
export async function rasterizePage(
  context: JobContext,
  handle: number,
  raster: PageRaster,
  directory: string,
): Promise<string> {
  const { fileStore, graphics, pdfEngine } = context.services;
  const renderPath = `${directory}/unredacted.png`;
  await pdfEngine.renderPage(handle, raster.pageIndex, {
    outputPath: renderPath,
    encoding: { format: 'png' },
    pageWidthPx: raster.size.widthPx,
    pageHeightPx: raster.size.heightPx,
  });
  const renderBytes = await fileStore.readFile(renderPath);
  fileStore.deletePath(renderPath);

  const paintedPage = await withRaster(decodeRaster(graphics, renderBytes), (page) =>
    paintRects(graphics, page, raster),
  );
  const outputPath = `${directory}/page-${raster.pageIndex}.jpg`;
  await withRaster(paintedPage, async (image) => {
    await context.yieldControl();
    const encoding = { format: 'jpg', quality: JPG_QUALITY } as const;
    fileStore.writeFile(outputPath, encodeRaster(graphics, image, encoding));
  });
  return outputPath;
}
