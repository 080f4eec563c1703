import type { JobContext } from '@/lib/documents/context';
import { createDerivedDocument } from '@/lib/documents/createDerivedDocument';
import type { OpenDocument } from '@/lib/documents/openDocument';
import type { Document } from '@/lib/model/document';
import type { PdfFile } from '@/lib/pdf/pdfFile';

import { createLevelSizes } from './createLevelSizes';
import { findBestLevel } from './findBestLevel';
import { findLargeImages, sumImageSizes } from './findLargeImages';
import { withImageEncoder } from './imageEncoder';
import { measureOverhead } from './measureOverhead';
import { SizeLimitError } from './sizeLimitError';

/** The size of an encrypted file varies a little from one run to the next. */
const SIZE_MARGIN_BYTES = 1000;

/**
 * Creates a copy of at most `targetBytes`, with its large images at the best quality that fits.
 * Rejects with `SizeLimitError` when there is none.
 */
export async function compressDocument(
  context: JobContext,
  source: OpenDocument,
  targetBytes: number,
): Promise<Document> {
  if (!(targetBytes > 0)) throw new RangeError(`targetBytes ${targetBytes} is not positive`);
  if (source.document.sizeBytes <= targetBytes) {
    return createDerivedDocument(context, source, 'compress', null);
  }
  return createDerivedDocument(context, source, 'compress', (pdf, directory) =>
    compressImages(context, source, pdf, directory, targetBytes),
  );
}

async function compressImages(
  context: JobContext,
  source: OpenDocument,
  pdf: PdfFile,
  directory: string,
  targetBytes: number,
): Promise<void> {
  // The trial files are not the user's copy, so writing them is not reported as progress.
  const trialContext: JobContext = { ...context, reportProgress: () => undefined };
  const images = await findLargeImages(pdf, context);
  const overheadBytes = await measureOverhead(trialContext, pdf, images, source.password);
  const budgetBytes = targetBytes - overheadBytes - SIZE_MARGIN_BYTES;
  if (sumImageSizes(images) <= budgetBytes) return;

  function createError(imagesSizeBytes: number): SizeLimitError {
    const reachableBytes = overheadBytes + imagesSizeBytes + 2 * SIZE_MARGIN_BYTES;
    return new SizeLimitError(targetBytes, Math.min(reachableBytes, source.document.sizeBytes));
  }

  if (images.length === 0) throw createError(0);
  await withImageEncoder(trialContext, pdf, images, directory, async (encoder) => {
    const sizes = createLevelSizes(encoder, images, pdf.pages.length, context);
    const { level, sizeBytes } = await findBestLevel(sizes, budgetBytes);
    if (sizeBytes > budgetBytes) throw createError(sizeBytes);
    for (const image of images) {
      await context.yieldControl();
      encoder.replaceImage(image, level);
    }
  });
}
