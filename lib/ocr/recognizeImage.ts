import type { SkImage } from '@shopify/react-native-skia';

import { getRasterSize, withRaster } from '@/lib/graphics/raster';
import type { JobControl } from '@/lib/model/job';
import type { OcrStatus } from '@/lib/model/ocrResult';
import type { Services } from '@/lib/services/services';

import { detectLines } from './detectLines';
import { findPrintedRegions } from './findPrintedRegions';
import { rateImageQuality } from './imageQuality';
import { type LineBox, transformBox } from './lineBox';
import { measureTiles } from './measureTiles';
import type { OcrModels } from './models';
import { reducePageRaster } from './pageRaster';
import { createPageTextLine, type PageTextLine } from './pageTextLine';
import { sortInReadingOrder } from './readingOrder';
import { recognizeLine } from './recognizeLine';
import { recognizeUpright } from './recognizeUpright';
import { isLegible, rateScript } from './scriptGate';

export interface OcrContext extends JobControl {
  readonly services: Services;
}

export interface ImageRecognition {
  status: OcrStatus;
  confidence: number;
  latinRatio: number;
  /** In reading order. Empty unless `status` is `searchable`. */
  lines: PageTextLine[];
}

export function createUnreadRecognition(status: OcrStatus): ImageRecognition {
  return { status, confidence: 0, latinRatio: 0, lines: [] };
}

/** Returns the lines in pixels of `page`, or none when the page fails the quality gate. */
function findReadableLines(
  context: OcrContext,
  models: OcrModels,
  page: SkImage,
): Promise<LineBox[]> {
  const { graphics } = context.services;
  return withRaster(reducePageRaster(graphics, page), async (reducedPage) => {
    const tiles = await measureTiles(graphics, models.qualityTiles, reducedPage);
    if (rateImageQuality(tiles, true).quality === 'low') return [];
    await context.yieldControl();
    const regions = findPrintedRegions(tiles, getRasterSize(reducedPage));
    const boxes = await detectLines(graphics, models.detector, reducedPage, regions);
    const scaleX = page.width() / reducedPage.width();
    const scaleY = page.height() / reducedPage.height();
    return boxes.map((box) => transformBox(box, ({ x, y }) => ({ x: x * scaleX, y: y * scaleY })));
  });
}

/** Runs both gates and the recognition on a page image that has enough pixels. */
export async function recognizeImage(
  context: OcrContext,
  models: OcrModels,
  page: SkImage,
): Promise<ImageRecognition> {
  await context.yieldControl();
  const boxes = await findReadableLines(context, models, page);
  if (boxes.length === 0) return createUnreadRecognition('skipped_quality');

  const lines = await recognizeUpright(boxes, async (box) => {
    await context.yieldControl();
    return recognizeLine(context.services.graphics, models.recognizer, page, box);
  });
  const { confidence, latinRatio, isLatin } = rateScript(lines);
  if (!isLatin) return { status: 'skipped_script', confidence, latinRatio, lines: [] };

  const pageLines = sortInReadingOrder(lines.filter(isLegible)).map((line) =>
    createPageTextLine(line, getRasterSize(page)),
  );
  return { status: 'searchable', confidence, latinRatio, lines: pageLines };
}
