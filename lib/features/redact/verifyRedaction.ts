import type { SkImage } from '@shopify/react-native-skia';

import type { JobContext } from '@/lib/documents/context';
import type { OpenPdfFile } from '@/lib/documents/openPdfFile';
import { readPageText } from '@/lib/documents/readPageText';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import { decodeRasterEagerly, withRaster } from '@/lib/graphics/raster';
import { AppError } from '@/lib/model/errors';
import { uniteRects, type PixelRect } from '@/lib/model/geometry';

import { startPage } from '@/lib/model/job';
import { roundRectOutwards } from '@/lib/model/pixelSize';
import type { PageRaster } from './rasterizePage';
import type { RedactionTerm } from './redaction';
import { containsAnyTerm } from './termSearch';

/** Leaves room for JPEG noise beside an edge. */
const MAX_BLACK_LUMA = 64;
const PIXELS_PER_YIELD = 100_000;

/** The messages never quote a term: errors can reach a log. */
function createVerificationError(pageIndex: number, fault: string): AppError {
  return new AppError('RedactionUnverified', `pageIndex ${pageIndex} of the output ${fault}`);
}

function isBlack(rgba: Uint8Array | Float32Array): boolean {
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const red = rgba[offset] ?? 0;
    const green = rgba[offset + 1] ?? 0;
    const blue = rgba[offset + 2] ?? 0;
    if (0.3 * red + 0.59 * green + 0.11 * blue > MAX_BLACK_LUMA) return false;
  }
  return true;
}

async function isAreaBlack(context: JobContext, image: SkImage, area: PixelRect): Promise<boolean> {
  const { AlphaType, ColorType } = context.services.graphics;
  const bandHeightPx = Math.ceil(PIXELS_PER_YIELD / area.widthPx);
  for (let rowIndex = 0; rowIndex < area.heightPx; rowIndex += bandHeightPx) {
    await context.yieldControl();
    const rgba = image.readPixels(area.leftPx, area.topPx + rowIndex, {
      width: area.widthPx,
      height: Math.min(bandHeightPx, area.heightPx - rowIndex),
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    if (!rgba || !isBlack(rgba)) return false;
  }
  return true;
}

/** Renders the part of the output page that has marks, and reads every pixel under them. */
async function verifyMarks(
  context: JobContext,
  handle: number,
  { pageIndex, size, rects }: PageRaster,
  outputPath: string,
): Promise<void> {
  if (rects.length === 0) return;
  const { fileStore, graphics, pdfEngine } = context.services;
  // The margin is for floating-point error, by which the union can end a pixel before a mark.
  const region = roundRectOutwards(rects.reduce(uniteRects), size, 1);
  await pdfEngine.renderPage(handle, pageIndex, {
    outputPath,
    encoding: { format: 'png' },
    pageWidthPx: size.widthPx,
    pageHeightPx: size.heightPx,
    region,
  });
  const pixels = await decodeRasterEagerly(graphics, await fileStore.readFile(outputPath));
  await withRaster(pixels, async (image) => {
    for (const rect of rects) {
      const area = roundRectOutwards(rect, size);
      area.leftPx -= region.leftPx;
      area.topPx -= region.topPx;
      if (!(await isAreaBlack(context, image, area))) {
        throw createVerificationError(pageIndex, 'has a mark that is not black');
      }
    }
  });
}

/**
 * Reads the output back with the rendering engine, which shares no code with the writer. Rejects
 * with `RedactionUnverified` when a rasterised page has text, a mark is not black, or a page that
 * is not exempt has a term.
 */
export function verifyRedaction(
  context: JobContext,
  { handle, pageCount }: OpenPdfFile,
  rasters: PageRaster[],
  terms: RedactionTerm[],
): Promise<void> {
  const { pdfEngine } = context.services;
  const rasterByPage = new Map(rasters.map((raster) => [raster.pageIndex, raster]));
  return withTemporaryDirectory(context.services, async (directory) => {
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const raster = rasterByPage.get(pageIndex);
      const forbiddenTerms = terms
        .filter((term) => !term.exemptPageIndexes.includes(pageIndex))
        .map((term) => term.text);
      if (!raster && forbiddenTerms.length === 0) continue;

      await startPage(context, pageIndex, pageCount, 'verifying');
      const text = await readPageText(pdfEngine, handle, pageIndex);
      if (containsAnyTerm(text, forbiddenTerms)) {
        throw createVerificationError(pageIndex, 'contains a searched term');
      }
      if (!raster) continue;
      if (text.trim() !== '') throw createVerificationError(pageIndex, 'still has text');
      await verifyMarks(context, handle, raster, `${directory}/marks.png`);
    }
  });
}
