import { PDFName, PDFStream, type PDFDict } from 'pdf-lib';

import type { JobContext } from '@/lib/documents/context';
import { withVerifiedOutput } from '@/lib/documents/outputFile';
import type { JobControl } from '@/lib/model/job';
import { copyStream } from '@/lib/pdf/fileStream';
import { embedJpegFile } from '@/lib/pdf/images/embedJpeg';
import { createImagePage } from '@/lib/pdf/images/imagePage';
import { getStream, type DictLiteral } from '@/lib/pdf/objects';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import { writePdf } from '@/lib/pdf/writer/writePdf';

import { getCompressedSize, type CompressionLevel } from './compressionLevels';
import type { LargeImage } from './findLargeImages';

export interface ImageEncoder {
  /** Returns the size of the image at `level`, encoding it on the first call. */
  measureImage(image: LargeImage, level: CompressionLevel): Promise<number>;
  /** Puts the image, as `measureImage` encoded it, into the PDF. */
  replaceImage(image: LargeImage, level: CompressionLevel): void;
}

/** These say how an image is shown, not what its samples are. They pass to the new image. */
const DISPLAY_KEYS = ['SMask', 'Mask', 'OC', 'Interpolate', 'Intent', 'StructParent'];
/** A smaller saving is not worth the loss of quality. */
const MAX_SIZE_RATIO = 0.95;
/**
 * A render stretches the page to the image's pixels. With a power of two the scale is exact;
 * otherwise the engine can round the image up by a pixel, which blurs it.
 */
const IMAGE_PAGE_SIZE = { widthPt: 1024, heightPt: 1024 };

/**
 * Encodes images by rendering each from a page of its own. So the engine, off the JavaScript
 * thread, decodes every filter and converts every colour space as it does for display.
 */
export async function withImageEncoder<Result>(
  context: JobContext,
  pdf: PdfFile,
  images: LargeImage[],
  directory: string,
  callback: (encoder: ImageEncoder) => Promise<Result>,
): Promise<Result> {
  const { fileStore, pdfEngine } = context.services;
  const path = `${directory}/images.pdf`;
  await writePdf(await createImagesPdf(context, pdf, images), fileStore, path, context);
  const indexByImage = new Map(images.map((image, index) => [image, index]));

  function getJpegPath(image: LargeImage, level: CompressionLevel): string {
    return `${directory}/${indexByImage.get(image)}-${level.dpi}.jpg`;
  }

  function isSmallerThanOriginal(image: LargeImage, jpegPath: string): boolean {
    return fileStore.getFileSize(jpegPath) < image.stream.getContentsSize() * MAX_SIZE_RATIO;
  }

  return withVerifiedOutput(context, { path, password: null, pageCount: images.length }, (file) =>
    callback({
      async measureImage(image, level) {
        const outputPath = getJpegPath(image, level);
        if (!fileStore.hasFile(outputPath)) {
          const { widthPx, heightPx } = image.isResizable ? getCompressedSize(image, level) : image;
          await pdfEngine.renderPage(file.handle, indexByImage.get(image) ?? -1, {
            outputPath,
            encoding: { format: 'jpg', quality: level.jpgQuality },
            pageWidthPx: widthPx,
            pageHeightPx: heightPx,
          });
        }
        return isSmallerThanOriginal(image, outputPath)
          ? fileStore.getFileSize(outputPath)
          : image.stream.getContentsSize();
      },
      replaceImage(image, level) {
        const jpegPath = getJpegPath(image, level);
        if (!isSmallerThanOriginal(image, jpegPath)) return;
        const { ref } = embedJpegFile(
          pdf,
          fileStore,
          jpegPath,
          getDisplayEntries(image.stream.dict),
        );
        pdf.context.assign(image.ref, pdf.context.lookup(ref, PDFStream));
      },
    }),
  );
}

async function createImagesPdf(
  control: JobControl,
  pdf: PdfFile,
  images: LargeImage[],
): Promise<PdfFile> {
  const imagesPdf: PdfFile = { ...pdf, catalog: pdf.context.obj({ Type: 'Catalog' }), pages: [] };
  for (const image of images) {
    await control.yieldControl();
    const dict = image.stream.dict.clone();
    for (const key of DISPLAY_KEYS) dict.delete(PDFName.of(key));
    const ref = pdf.context.register(copyStream(image.stream, dict));
    imagesPdf.pages.push(createImagePage(imagesPdf, { ...image, ref }, IMAGE_PAGE_SIZE));
  }
  return imagesPdf;
}

function getDisplayEntries(dict: PDFDict): DictLiteral {
  // A Mask beside an SMask has no effect, and may be a colour key for the old colour space.
  const keys = DISPLAY_KEYS.filter((key) => key !== 'Mask' || !getStream(dict, 'SMask'));
  return Object.fromEntries(keys.map((key) => [key, dict.get(PDFName.of(key))]));
}
