import { decodeRasterEagerly, withRaster } from '@/lib/graphics/raster';
import { type ErrorCode, hasErrorCode } from '@/lib/model/errors';
import type { PixelSize } from '@/lib/model/geometry';
import type { PageOcrResult } from '@/lib/model/ocrResult';
import { inspectPage } from '@/lib/pdf/inspectPage';
import { MalformedPdfError } from '@/lib/pdf/malformedPdfError';
import { getPageGeometry } from '@/lib/pdf/pageGeometry';
import { getPage, type PdfFile } from '@/lib/pdf/pdfFile';

import { findPageJpeg } from './findPageJpeg';
import { getRenderSize } from './getRenderSize';
import { type OcrModels, withOcrModels } from './models';
import type { PageTextLine } from './pageTextLine';
import {
  createUnreadRecognition,
  type ImageRecognition,
  type OcrContext,
  recognizeImage,
} from './recognizeImage';

export interface PageRecognition {
  result: PageOcrResult;
  /** In reading order. Empty unless the status is `searchable`. */
  lines: PageTextLine[];
}

export type RecognizePage = (pageIndex: number) => Promise<PageRecognition>;

const RENDER_JPG_QUALITY = 92;
const JOB_ERROR_CODES: ErrorCode[] = ['Cancelled', 'LowStorage', 'OcrUnavailable'];

/** Returns true for a failure that ends the job. Any other concerns only its page. */
export function isJobError(error: unknown): boolean {
  return (
    error instanceof MalformedPdfError || JOB_ERROR_CODES.some((code) => hasErrorCode(error, code))
  );
}

/**
 * Passes `callback` a function that reads the pixels of a page, one page at a time. `handle` is the
 * engine's handle of a file with the pages of `pdf`.
 */
export function withPageRecognizer<Result>(
  context: OcrContext,
  pdf: PdfFile,
  handle: number,
  temporaryDirectory: string,
  callback: (recognizePage: RecognizePage) => Promise<Result>,
): Promise<Result> {
  const { services } = context;
  const outputPath = `${temporaryDirectory}/ocr-page.jpg`;

  async function renderPage(pageIndex: number, size: PixelSize): Promise<Uint8Array> {
    await services.pdfEngine.renderPage(handle, pageIndex, {
      outputPath,
      encoding: { format: 'jpg', quality: RENDER_JPG_QUALITY },
      pageWidthPx: size.widthPx,
      pageHeightPx: size.heightPx,
    });
    return services.fileStore.readFile(outputPath);
  }

  async function recognizePixels(
    pageIndex: number,
    getModels: () => Promise<OcrModels>,
  ): Promise<ImageRecognition> {
    const page = getPage(pdf, pageIndex);
    const size = getRenderSize(getPageGeometry(page), await inspectPage(page, context));
    if (!size) return createUnreadRecognition('skipped_quality');
    const models = await getModels();
    const pageJpeg = await findPageJpeg(page, size, context);
    const bytes = pageJpeg?.getContents() ?? (await renderPage(pageIndex, size));
    return withRaster(await decodeRasterEagerly(services.graphics, bytes), (image) =>
      recognizeImage(context, models, image),
    );
  }

  return withOcrModels(services.inferenceRuntime, (getModels) =>
    callback(async (pageIndex) => {
      const { lines, ...result } = await recognizePixels(pageIndex, getModels).catch((error) => {
        if (isJobError(error)) throw error;
        return createUnreadRecognition('failed');
      });
      return { result: { pageIndex, ...result }, lines };
    }),
  );
}
