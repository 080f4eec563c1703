import { PDFRawStream } from 'pdf-lib';

import type { JobContext } from '@/lib/documents/context';
import { encryptOutput } from '@/lib/documents/outputFile';
import { withTemporaryDirectory } from '@/lib/documents/temporaryFiles';
import type { PdfFile } from '@/lib/pdf/pdfFile';
import { writePdf } from '@/lib/pdf/writer/writePdf';

import type { LargeImage } from './findLargeImages';

/** A new image's dictionary can be longer than the old one, and encryption pads its data. */
const ALLOWANCE_PER_IMAGE_BYTES = 160;

/** Returns the size of the output apart from the data of `images`, by writing it without that. */
export function measureOverhead(
  context: JobContext,
  pdf: PdfFile,
  images: LargeImage[],
  password: string | null,
): Promise<number> {
  const { fileStore } = context.services;
  return withTemporaryDirectory(context.services, async (directory) => {
    const plainOutput = {
      path: `${directory}/plain.pdf`,
      password: null,
      pageCount: pdf.pages.length,
    };
    for (const { ref, stream } of images) {
      pdf.context.assign(ref, PDFRawStream.of(stream.dict, new Uint8Array()));
    }
    await writePdf(pdf, fileStore, plainOutput.path, context);
    for (const { ref, stream } of images) pdf.context.assign(ref, stream);

    const output =
      password === null
        ? plainOutput
        : await encryptOutput(context, plainOutput, `${directory}/encrypted.pdf`, password);
    return fileStore.getFileSize(output.path) + images.length * ALLOWANCE_PER_IMAGE_BYTES;
  });
}
